import { clearFaults, dropRequest, injectFault } from '@/dev/testing/networkFaults';
import { createTestCredentials, TestDevice } from '@/dev/testing/testDevice';

import { changePassword, deleteAccount } from './accountActions';
import { createAccount, signIn } from './authentication';
import { claimOrphanedLibraries, hasOrphanedLibraryNotice } from './orphanedLibraries';

const otherPassword = createTestCredentials().password;

let device;
let credentials;
let originalLocalId;
let moveLibrary;

beforeEach(async () => {
  ({ device, credentials } = await TestDevice.createBand());
  originalLocalId = device.localId;
  moveLibrary = jest.fn().mockResolvedValue(undefined);
});
afterEach(clearFaults);

const submitClaim = (overrides?) =>
  claimOrphanedLibraries(device.store, { ...credentials, ...overrides }, moveLibrary);

async function deleteFromOtherDevice(login = credentials) {
  const otherDevice = await TestDevice.signIn(login);
  await deleteAccount(otherDevice.store, { password: login.password, removeData: true });
}

describe('on a signed-out device, after the account is deleted', () => {
  beforeEach(async () => {
    await device.store.signOut({ removeData: false });
    await deleteFromOtherDevice();
  });

  it('the same username and password open the library', async () => {
    await createAccount(device.store, credentials);
    expect(device.localId).toBe(originalLocalId);
  });

  it('signing in to the username with another password opens an empty library', async () => {
    const otherLogin = { ...credentials, password: otherPassword };
    await createAccount(new TestDevice().store, otherLogin);
    await signIn(device.store, otherLogin);
    expect(device.localId).not.toBe(originalLocalId);
  });

  it('another username gets no notice', async () => {
    await createAccount(device.store, createTestCredentials());
    expect(hasOrphanedLibraryNotice(device.store.record)).toBe(false);
  });

  it('another username can claim the library with the old credentials', async () => {
    await createAccount(device.store, createTestCredentials());
    await submitClaim();
    expect(moveLibrary.mock.calls).toEqual([[originalLocalId]]);
  });

  describe('a sign-up with the same username and another password', () => {
    beforeEach(() => createAccount(device.store, { ...credentials, password: otherPassword }));

    it('opens an empty library', () => {
      expect(device.localId).not.toBe(originalLocalId);
    });

    it('cannot claim the library with its own password', async () => {
      await expect(submitClaim({ password: otherPassword })).rejects.toMatchObject({
        code: 'noOrphanedLibrary',
      });
      expect(moveLibrary).not.toHaveBeenCalled();
    });

    it('claims the library with the old password', async () => {
      await submitClaim();
      expect(moveLibrary.mock.calls).toEqual([[originalLocalId]]);
      expect(hasOrphanedLibraryNotice(device.store.record)).toBe(false);
    });

    it('keeps the library if moving it fails', async () => {
      moveLibrary.mockRejectedValue(new Error('ENOSPC'));
      await expect(submitClaim()).rejects.toThrow('ENOSPC');
      expect(hasOrphanedLibraryNotice(device.store.record)).toBe(true);
    });

    it('does not remove the library together with its own data', async () => {
      await device.store.signOut({ removeData: true });
      expect(device.store.record.orphanedLibraries).toMatchObject([{ localId: originalLocalId }]);
    });
  });
});

it('the library of an existing account cannot be claimed', async () => {
  await device.store.signOut({ removeData: false });
  await createAccount(device.store, createTestCredentials());
  await expect(submitClaim()).rejects.toMatchObject({ code: 'noOrphanedLibrary' });
});

it('after a password change, the new password opens the library', async () => {
  const newLogin = { ...credentials, password: otherPassword };
  await changePassword(device.store, { currentPassword: credentials.password, ...newLogin });
  await device.store.signOut({ removeData: false });
  await deleteFromOtherDevice(newLogin);
  await createAccount(device.store, newLogin);
  expect(device.localId).toBe(originalLocalId);
});

it('an orphaned localId is not reused by the account that it was derived from', async () => {
  const secondLogin = createTestCredentials();
  await createAccount(device.store, secondLogin);
  await deleteAccount(device.store, { password: secondLogin.password, removeData: false });
  await createAccount(device.store, { ...secondLogin, password: otherPassword });
  await signIn(device.store, credentials);
  expect(device.localId).not.toBe(originalLocalId);
});

describe('if the digest request fails', () => {
  beforeEach(() => injectFault('digest_password', dropRequest));

  it('a first sign-in on a device rejects', async () => {
    await expect(TestDevice.signIn(credentials)).rejects.toMatchObject({
      code: 'signInUnreachable',
    });
  });

  it('a device that already has a digest signs in', async () => {
    await device.store.signOut({ removeData: false });
    await signIn(device.store, credentials);
    expect(device.localId).toBe(originalLocalId);
  });
});
