import { TestDevice } from '@/dev/testing/testDevice';

import { checkAccount } from './accountActions';
import { accountKey, sessionKey } from './accountPlatform';

let device;

beforeEach(async () => {
  ({ device } = await TestDevice.createBand());
});

test('another tab never reads an account whose session a sign-out has removed', async () => {
  const { storage } = device;
  let storedAccount;
  jest.spyOn(storage, 'removeItem').mockImplementation(async () => {
    storedAccount = JSON.parse(await storage.getItem(accountKey)).account;
  });

  await device.store.signOut({ removeData: false });

  expect(storedAccount).toBeNull();
});

test('an account check that changes nothing cannot overwrite a sign-out', async () => {
  const setItem = jest.spyOn(device.storage, 'setItem');

  await checkAccount(device.store);

  expect(setItem).not.toHaveBeenCalled();
});

test('a sign-out removes the session even if the account record cannot be written', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('QuotaExceededError'));

  await expect(device.store.signOut({ removeData: false })).rejects.toThrow('storage is full');

  expect(await device.storage.getItem(sessionKey)).toBeNull();
});
