import { fetch as expoFetch } from 'expo/fetch';

import { newTestLogin } from '@/dev/logins';
import { signInBand } from '@/lib/supabase';

// The SDK and the JavaScript half of expo/fetch run unmodified, on a stub of its native module.
const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

const settings = { supabaseUrl: 'https://band.example', supabaseAnonKey: 'public-key' };
const credentials = { bandName: 'MOTÖRHEAD', password: newTestLogin().password };

function stubResponse(status, startStreaming) {
  Object.assign(NativeResponse.prototype, {
    status,
    _rawHeaders: [['content-type', 'application/json']],
    startStreaming,
    // Android's `text` never settles once the connection has failed.
    text: () => new Promise(() => undefined),
  });
}

const stubJsonResponse = (status, body) =>
  stubResponse(status, async () => new TextEncoder().encode(JSON.stringify(body)));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.spyOn(console, 'warn').mockImplementation();
  Object.assign(globalThis, { fetch: expoFetch, WebSocket: class {} });
});
afterEach(() => jest.useRealTimers());

it('decodes a UTF-8 sign-in response', async () => {
  stubJsonResponse(200, {
    access_token: 'access',
    refresh_token: 'refresh',
    expires_in: 3600,
    user: { id: 'band-id', user_metadata: { band_name: 'Motörhead' } },
  });
  expect((await signInBand(settings, credentials)).account.bandName).toBe('Motörhead');
});

it('maps an error response to its error code', async () => {
  stubJsonResponse(400, { error_code: 'invalid_credentials' });
  await expect(signInBand(settings, credentials)).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
});

it('rejects if the connection fails during the body', async () => {
  stubResponse(200, async function () {
    this.emit('didFailWithError', 'Connection reset');
  });
  await expect(signInBand(settings, credentials)).rejects.toMatchObject({
    code: 'signInUnreachable',
  });
});

it('cancels the native request and rejects if the body stalls', async () => {
  const cancelRequest = jest.spyOn(NativeRequest.prototype, 'cancel');
  stubResponse(200, async () => null);
  const errorCode = signInBand(settings, credentials).catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(9999);
  expect(await errorCode).toBe('signInUnreachable');
  expect(cancelRequest).toHaveBeenCalled();
});
