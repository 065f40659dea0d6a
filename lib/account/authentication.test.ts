import { clearFaults, dropRequest, dropResponse, injectFault } from '@/dev/testing/networkFaults';
import { createTestCredentials, TestDevice } from '@/dev/testing/testDevice';

import { checkAccount, deleteAccount } from './accountActions';
import { createAccount, recoverAccount, signIn } from './authentication';
import { recoverySchema } from './credentials';

const newPassword = createTestCredentials().password;

afterEach(clearFaults);

describe('createAccount', () => {
  it('sets isCreatedOnDevice on the creating device only', async () => {
    const { device, credentials } = await TestDevice.createBand();
    const otherDevice = await TestDevice.signIn(credentials);
    expect(Object.values(device.store.record.bands)).toMatchObject([{ isCreatedOnDevice: true }]);
    expect(Object.values(otherDevice.store.record.bands)).toMatchObject([
      { isCreatedOnDevice: false },
    ]);
  });

  it('signs in and requests a new code if issuing the first one fails', async () => {
    injectFault('issue_recovery_code', dropResponse);
    const { device } = await TestDevice.createBand();
    await checkAccount(device.store);
    expect(device.recovery.kind).toBe('needed');
  });

  it('requests a code at the next sign-in if the sign-up response is lost', async () => {
    const credentials = createTestCredentials();
    injectFault('/signup', dropResponse);
    await expect(createAccount(new TestDevice().store, credentials)).rejects.toThrow();

    const device = await TestDevice.signIn(credentials);
    await checkAccount(device.store);
    expect(device.recovery.kind).toBe('needed');
  });
});

describe('recoverAccount', () => {
  let bandName;
  let code;
  let device;

  beforeEach(async () => {
    const band = await TestDevice.createBand();
    bandName = band.credentials.bandName;
    code = band.device.recovery.code;
    device = new TestDevice();
  });

  const submitRecovery = (overrides?) =>
    recoverAccount(
      device.store,
      recoverySchema.parse({ bandName, code, password: newPassword, ...overrides }),
    );

  it.each([
    ['in lower case with spaces', () => ` ${code.toLowerCase().replaceAll('-', ' ')} `],
    ['with typographic dashes', () => code.replaceAll('-', '–')],
    ['inside the shared message', () => `Footlines recovery code for ${bandName}: ${code}`],
  ])('accepts the code %s', async (_name, formatCode) => {
    await submitRecovery({ code: formatCode() });
    expect(device.store.record.account.bandName).toBe(bandName);
  });

  it('rejects a code that was already used', async () => {
    await submitRecovery();
    await expect(submitRecovery()).rejects.toMatchObject({ code: 'wrongCode' });
  });

  it.each([
    ['the redemption response is lost', 'redeem_recovery_code', dropResponse],
    ['the sign-in after redemption fails', 'grant_type=password', dropRequest],
  ])('succeeds on retry with a valid new code if %s', async (_name, urlPart, fault) => {
    injectFault(urlPart, fault);
    await expect(submitRecovery()).rejects.toThrow('cannot be reached');

    clearFaults();
    await submitRecovery();
    await checkAccount(device.store);
    expect(device.recovery.kind).toBe('unsaved');
  });
});

describe('after another device deletes the account', () => {
  let device;
  let credentials;
  let originalLocalId;

  beforeEach(async () => {
    ({ device, credentials } = await TestDevice.createBand());
    originalLocalId = device.localId;
    const otherDevice = await TestDevice.signIn(credentials);
    await deleteAccount(otherDevice.store, { password: credentials.password, removeData: true });
  });

  it('signing in to an account with the same name opens the same library', async () => {
    await createAccount(new TestDevice().store, credentials);
    await signIn(device.store, credentials);
    expect(device.localId).toBe(originalLocalId);
  });

  it('creating an account with a new name transfers the library', async () => {
    await createAccount(device.store, createTestCredentials());
    expect(device.localId).toBe(originalLocalId);
  });

  it('signing in to a different band opens a separate library', async () => {
    await signIn(device.store, (await TestDevice.createBand()).credentials);
    expect(device.localId).not.toBe(originalLocalId);
  });

  it('a transfer cannot replace another band’s library on the device', async () => {
    await signIn(device.store, (await TestDevice.createBand()).credentials);
    await expect(createAccount(device.store, credentials)).rejects.toMatchObject({
      code: 'nameUsedLocally',
    });
  });
});
