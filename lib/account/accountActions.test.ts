import {
  clearFaults,
  dropRequest,
  dropResponse,
  holdNextResponse,
  injectFault,
} from '@/dev/testing/networkFaults';
import { createTestCredentials, TestDevice } from '@/dev/testing/testDevice';
import { listStoredTracks } from '@/lib/supabase/storedTracks';

import { changePassword, checkAccount, deleteAccount, replaceRecoveryCode } from './accountActions';
import { signIn } from './authentication';

let device;
let credentials;

beforeEach(async () => {
  ({ device, credentials } = await TestDevice.createBand());
});
afterEach(clearFaults);

describe('checkAccount', () => {
  it('detects that another device replaced the displayed code', async () => {
    const otherDevice = await TestDevice.signIn(credentials);
    await replaceRecoveryCode(otherDevice.store, credentials.password);
    await checkAccount(device.store);
    expect(device.recovery).toEqual({ kind: 'replaced' });
  });

  it('ignores a response that predates a code issued by this device', async () => {
    const heldResponse = holdNextResponse('recovery_code_status');
    const check = checkAccount(device.store);
    const deliverResponse = await heldResponse;
    await replaceRecoveryCode(device.store, credentials.password);
    deliverResponse();
    await check;
    expect(device.recovery.kind).toBe('unsaved');
  });

  it('requests a new code if the device signed out before saving the current one', async () => {
    await device.store.signOut({ removeData: false });
    await signIn(device.store, credentials);
    await checkAccount(device.store);
    expect(device.recovery.kind).toBe('needed');
  });
});

describe('replaceRecoveryCode', () => {
  it('stops displaying the old code if the response is lost', async () => {
    injectFault('issue_recovery_code', dropResponse);
    await expect(replaceRecoveryCode(device.store, credentials.password)).rejects.toThrow();
    expect(device.recovery).toEqual({ kind: 'needed' });
  });
});

describe('changePassword', () => {
  const submitChange = (password = createTestCredentials().password) =>
    changePassword(device.store, { currentPassword: credentials.password, password });

  it('rejects an unchanged password', async () => {
    await expect(submitChange(credentials.password)).rejects.toMatchObject({
      code: 'samePassword',
    });
  });

  it('completes if the update response is lost', async () => {
    injectFault('/auth/v1/user', dropResponse);
    expect(await submitChange()).toEqual({ areOthersSignedOut: true });
  });

  it('rejects if the update never reaches the server', async () => {
    injectFault('/auth/v1/user', dropRequest);
    await expect(submitChange()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports a failure to sign out the other devices', async () => {
    injectFault('sign_out_other_devices', dropRequest);
    expect(await submitChange()).toEqual({ areOthersSignedOut: false });
  });

  it('stops displaying the old code if issuing the new one fails', async () => {
    injectFault('issue_recovery_code', dropRequest);
    await submitChange();
    expect(device.recovery).toEqual({ kind: 'needed' });
  });
});

describe('deleteAccount', () => {
  const submitDeletion = (password = credentials.password) =>
    deleteAccount(device.store, { password, removeData: false });
  // `delete_account` fails while any track remains, so a deleted login implies no tracks.
  const expectAccountDeleted = () =>
    expect(TestDevice.signIn(credentials)).rejects.toMatchObject({ code: 'wrongCredentials' });

  it('removes more tracks than one listing page holds', async () => {
    await device.uploadTracks(205);
    expect(await device.store.callServer(listStoredTracks)).toHaveLength(205);
    await submitDeletion();
    await expectAccountDeleted();
  });

  it('removes a track that is uploaded after the listing', async () => {
    injectFault('delete_account', async (forward) => {
      clearFaults();
      await device.uploadTracks(1);
      return forward();
    });
    await submitDeletion();
    await expectAccountDeleted();
  });

  it('removes nothing if the password is wrong', async () => {
    await device.uploadTracks(1);
    await expect(submitDeletion(createTestCredentials().password)).rejects.toMatchObject({
      code: 'wrongPassword',
    });
    expect(await device.store.callServer(listStoredTracks)).toHaveLength(1);
  });

  it('rejects if Storage silently keeps a track', async () => {
    await device.uploadTracks(1);
    injectFault('/storage/v1/object/audio', async () => Response.json([]));
    await expect(submitDeletion()).rejects.toMatchObject({ code: 'tracksRemain' });
  });

  it('reports an ended session, not a wrong password, on retry after a lost response', async () => {
    injectFault('delete_account', dropResponse);
    await expect(submitDeletion()).rejects.toThrow('may already be deleted');

    clearFaults();
    await expect(submitDeletion()).rejects.toMatchObject({ code: 'sessionEnded' });
  });

  it('succeeds on retry after an interruption', async () => {
    await device.uploadTracks(1);
    injectFault('delete_account', dropRequest);
    await expect(submitDeletion()).rejects.toThrow('may already be deleted');

    clearFaults();
    await submitDeletion();
    await expectAccountDeleted();
  });
});
