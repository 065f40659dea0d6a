import { newTestLogin } from '@/dev/logins';
import { clearFaults, dropRequest, dropResponse, injectFault } from '@/dev/testing/networkFaults';
import { createTestCredentials, TestDevice } from '@/dev/testing/testDevice';

import { checkAccount, deleteAccount } from './accountActions';
import { createAccount, recoverAccount, signIn } from './authentication';
import { recoverySchema } from './credentials';

const newPassword = createTestCredentials().password;

afterEach(clearFaults);

describe('signIn', () => {
  it.each(['The Night Ferries', 'AC/DC', 'Guns N’ Roses', 'Motörhead', 'Кино'])(
    'accepts %s in another case, spacing and Unicode form, and keeps the original spelling',
    async (name) => {
      const { username, password } = newTestLogin(name);
      await createAccount(new TestDevice().store, { bandName: username, password });
      const variant = username.toUpperCase().normalize('NFD').replace('’', "'").replace(' ', '  ');
      const device = await TestDevice.signIn({ bandName: ` ${variant} `, password });
      expect(device.store.record.account.bandName).toBe(username);
    },
  );
});

describe('createAccount', () => {
  it.each([
    [503, {}, 'cannot be reached'],
    [429, { error_code: 'over_request_rate_limit' }, 'Too many tries'],
    [540, {}, 'The server is paused'],
    [401, { message: 'Invalid API key' }, 'set up wrongly'],
    [422, { error_code: 'signup_disabled' }, 'not taking new accounts'],
    [422, { error_code: 'weak_password' }, 'too easy to guess'],
    [400, { error_code: 'email_address_invalid' }, 'Confirm email'],
    [200, { id: 'user-without-session' }, 'Confirm email'],
  ])('reports HTTP %d with %j as "%s"', async (status, body, expectedMessage) => {
    injectFault('/signup', async () => Response.json(body, { status }));
    await expect(TestDevice.createBand()).rejects.toThrow(expectedMessage);
  });

  it.each(['/signup', 'digest_password'])(
    'transfers the open library on retry if the response to %s is lost',
    async (urlPart) => {
      const { device } = await TestDevice.createBand();
      const originalLocalId = device.localId;
      const credentials = createTestCredentials();
      injectFault(urlPart, dropResponse);
      await expect(createAccount(device.store, credentials)).rejects.toThrow('cannot be reached');

      clearFaults();
      await createAccount(device.store, credentials);
      expect(device.store.record.account.bandName).toBe(credentials.bandName);
      expect(device.localId).toBe(originalLocalId);
    },
  );

  it('reports nameTaken on retry if the name belongs to another band', async () => {
    const { bandName } = (await TestDevice.createBand()).credentials;
    const { store } = new TestDevice();
    const submitSignUp = () => createAccount(store, { bandName, password: newPassword });
    injectFault('/signup', dropResponse);
    await expect(submitSignUp()).rejects.toThrow('cannot be reached');

    clearFaults();
    await expect(submitSignUp()).rejects.toMatchObject({ code: 'nameTaken' });
  });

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

  it.each([
    ['an unknown name', { bandName: createTestCredentials().bandName }],
    ['a wrong code', { code: '0'.repeat(20) }],
  ])('rejects %s with wrongCode, and still accepts the right code', async (_name, overrides) => {
    await expect(submitRecovery(overrides)).rejects.toMatchObject({ code: 'wrongCode' });
    await submitRecovery();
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
