import { prefsSchema } from '@/lib/prefs';

import { createStoredValue } from './storedValue';

function storageHolding(text) {
  return { getItem: async () => text, setItem: async (_key, next) => void (text = next) };
}

async function loaded(storage) {
  const prefs = createStoredValue(storage, 'prefs', prefsSchema);
  await prefs.load();
  return prefs;
}

test('one damaged field does not reset the others', async () => {
  const prefs = await loaded(storageHolding('{"fontScale":99,"autoTurnEnabled":false}'));
  expect(prefs.snapshot().value).toEqual({ ...prefsSchema.parse({}), autoTurnEnabled: false });
});

test('two tabs that change different fields keep both', async () => {
  const storage = storageHolding(null);
  const [first, second] = [await loaded(storage), await loaded(storage)];
  await first.update({ fontScale: 2.5 });
  await second.update({ autoTurnEnabled: false });
  expect((await loaded(storage)).snapshot().value).toMatchObject({
    fontScale: 2.5,
    autoTurnEnabled: false,
  });
});

test('a change that cannot be kept still applies, and says so', async () => {
  const storage = {
    ...storageHolding(null),
    setItem: () => Promise.reject(new Error('QuotaExceededError')),
  };
  const prefs = await loaded(storage);
  await expect(prefs.update({ fontScale: 3 })).rejects.toThrow('storage is full');
  expect(prefs.snapshot().value.fontScale).toBe(3);
});
