import {
  clearFaults,
  dropRequest,
  dropResponse,
  holdNextResponse,
  injectFault,
} from '@/dev/testing/networkFaults';
import { createTestCredentials, TestDevice } from '@/dev/testing/testDevice';
import { unwrapResponse } from '@/lib/supabase/serverError';
import { listStoredTracks } from '@/lib/supabase/storedTracks';

import { signOutOtherDevices } from './accountActions';
import { accountKey, sessionKey } from './accountPlatform';
import { createAccount, signIn } from './authentication';

const refreshUrl = 'grant_type=refresh_token';

const requestTrackCount = async ({ client }) =>
  unwrapResponse(await client.rpc('storage_usage')).trackCount;
const fetchTrackCount = (device, signal?) => device.store.callServer(requestTrackCount, signal);

const respondWithJson = (status) => async () => Response.json({ message: 'Error' }, { status });
const respondWithHtml = (status) => async () =>
  new Response('<h1>Pub Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });

let device;
let credentials;

beforeEach(async () => {
  // The SDK logs every failed refresh.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  ({ device, credentials } = await TestDevice.createBand());
});
afterEach(clearFaults);

async function endSessionFromOtherDevice() {
  await signOutOtherDevices((await TestDevice.signIn(credentials)).store);
}

describe.each([
  ['no network', dropRequest, 'unreachable'],
  ['a lost response', dropResponse, 'unreachable'],
  ['a captive portal', respondWithHtml(200), 'unreachable'],
  ['a proxy’s 403 page', respondWithHtml(403), 'unreachable'],
  ['HTTP 401', respondWithJson(401), 'misconfigured'],
  ['HTTP 402', respondWithJson(402), 'paused'],
  ['HTTP 403', respondWithJson(403), 'misconfigured'],
  ['HTTP 429', respondWithJson(429), 'rateLimited'],
  ['HTTP 503', respondWithJson(503), 'unreachable'],
  ['HTTP 540', respondWithHtml(540), 'paused'],
])('when a token refresh fails with %s', (_name, fault, expectedCode) => {
  it(`rejects with ${expectedCode}, keeps the session, and succeeds on the next call`, async () => {
    await device.patchSession({ expires_at: 1 });
    injectFault(refreshUrl, fault);
    await expect(fetchTrackCount(device)).rejects.toMatchObject({ code: expectedCode });
    expect(device.store.record.hasSessionEnded).toBe(false);

    clearFaults();
    expect(await fetchTrackCount(device)).toBe(0);
  });
});

describe('token refresh', () => {
  it('retries when the server rejects a token that has not expired by the device clock', async () => {
    injectFault('storage_usage', async () => {
      clearFaults();
      return Response.json({ code: 'PGRST303', message: 'JWT expired' }, { status: 401 });
    });
    expect(await fetchTrackCount(device)).toBe(0);
  });

  it('supports concurrent calls with an expired token', async () => {
    await device.patchSession({ expires_at: 1 });
    const calls = Array.from({ length: 5 }, () => fetchTrackCount(device));
    expect(await Promise.all(calls)).toEqual([0, 0, 0, 0, 0]);
  });

  it('refreshes a token that expires during a call', async () => {
    await device.store.callServer(async (connection) => {
      await device.patchSession({ expires_at: 1 });
      await requestTrackCount(connection);
    });
    expect(JSON.parse(await device.storage.getItem(sessionKey)).expires_at).toBeGreaterThan(1);
  });
});

describe('cancellation', () => {
  it('aborts the request in flight', async () => {
    const controller = new AbortController();
    let requestSignal;
    injectFault('storage_usage', (forward, init) => {
      requestSignal = init.signal;
      controller.abort();
      return forward();
    });
    await expect(fetchTrackCount(device, controller.signal)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(requestSignal.aborted).toBe(true);
  });

  it('rejects without waiting for a pending token refresh', async () => {
    await device.patchSession({ expires_at: 1 });
    const controller = new AbortController();
    const heldResponse = holdNextResponse(refreshUrl);
    const call = fetchTrackCount(device, controller.signal);
    const deliverResponse = await heldResponse;
    controller.abort();
    await expect(call).rejects.toMatchObject({ code: 'cancelled' });
    deliverResponse();
  });
});

describe('an ended session', () => {
  beforeEach(endSessionFromOtherDevice);

  it.each([
    ['valid', {}],
    ['expired', { expires_at: 1 }],
  ])('sets hasSessionEnded and keeps the account when the token is %s', async (_name, fields) => {
    await device.patchSession(fields);
    await expect(fetchTrackCount(device)).rejects.toMatchObject({ code: 'sessionEnded' });
    expect(device.store.record).toMatchObject({
      account: { bandName: credentials.bandName },
      hasSessionEnded: true,
    });
  });

  it('deletes an unsaved recovery code from storage', async () => {
    const { code } = device.recovery;
    await expect(fetchTrackCount(device)).rejects.toThrow();
    expect(await device.storage.getItem(accountKey)).not.toContain(code);
  });

  it('is not mistaken for an empty track list', async () => {
    await expect(device.store.callServer(listStoredTracks)).rejects.toMatchObject({
      code: 'sessionEnded',
    });
  });

  it('is reported by an upload', async () => {
    await expect(device.uploadTracks(1)).rejects.toMatchObject({ code: 'sessionEnded' });
  });

  it('is ignored if its error arrives after a new sign-in', async () => {
    const heldResponse = holdNextResponse(refreshUrl);
    const call = fetchTrackCount(device);
    const deliverResponse = await heldResponse;
    await signIn(device.store, credentials);
    deliverResponse();
    expect(await call).toBe(0);
    expect(device.store.record.hasSessionEnded).toBe(false);
  });
});

describe('when another band signs in during a call', () => {
  const switchBandDuringCall = () =>
    device.store.callServer(async (connection) => {
      await device.store.signOut({ removeData: false });
      await createAccount(device.store, createTestCredentials());
      return requestTrackCount(connection);
    });

  it('sends no further request', async () => {
    const onRequest = jest.fn((forward) => forward());
    injectFault('storage_usage', onRequest);
    await expect(switchBandDuringCall()).rejects.toMatchObject({ code: 'sessionEnded' });
    expect(onRequest).not.toHaveBeenCalled();
  });

  it('does not mark the new session as ended', async () => {
    await expect(switchBandDuringCall()).rejects.toThrow();
    expect(device.store.record.hasSessionEnded).toBe(false);
  });
});

describe('signOut', () => {
  it('deletes an unsaved recovery code from storage', async () => {
    const { code } = device.recovery;
    await device.store.signOut({ removeData: false });
    expect(await device.storage.getItem(accountKey)).not.toContain(code);
  });

  it('keeps the next session if the logout response arrives after a new sign-in', async () => {
    const heldResponse = holdNextResponse('/logout');
    await device.store.signOut({ removeData: false });
    const deliverResponse = await heldResponse;
    await signIn(device.store, credentials);
    deliverResponse();
    await fetchTrackCount(device);
    expect(await device.storage.getItem(sessionKey)).toContain('refresh_token');
  });

  it('is not undone by a token refresh in flight', async () => {
    await device.patchSession({ expires_at: 1 });
    const heldResponse = holdNextResponse(refreshUrl);
    const call = fetchTrackCount(device);
    const deliverResponse = await heldResponse;
    await device.store.signOut({ removeData: false });
    deliverResponse();
    await expect(call).rejects.toMatchObject({ code: 'sessionEnded' });
    expect(await device.storage.getItem(sessionKey)).toBeNull();
  });
});
