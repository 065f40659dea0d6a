import AsyncStorage from '@react-native-async-storage/async-storage';

import { openRecordStore } from './recordStore';

beforeEach(() => AsyncStorage.clear());

test('each band reads back its own rows and no other', async () => {
  await openRecordStore('ferries').write([['song/1', 'ours']]);
  await openRecordStore('kites').write([['song/1', 'theirs']]);
  expect(await openRecordStore('ferries').readAll()).toEqual([['song/1', 'ours']]);
});

test('a row that the device cannot read does not take the others with it', async () => {
  const store = openRecordStore('ferries');
  await store.write([
    ['song/1', 'too big'],
    ['song/2', 'fine'],
  ]);
  const failure = new Error('Row too big to fit into CursorWindow');
  AsyncStorage.multiGet.mockRejectedValueOnce(failure);
  AsyncStorage.getItem.mockRejectedValueOnce(failure);
  expect(await store.readAll()).toEqual([
    ['song/1', ''],
    ['song/2', 'fine'],
  ]);
});

test('remove deletes only the given keys', async () => {
  const store = openRecordStore('ferries');
  await store.write([
    ['song/1', 'purged'],
    ['song/2', 'kept'],
  ]);
  await store.remove(['song/1']);
  expect(await store.readAll()).toEqual([['song/2', 'kept']]);
});
