import AsyncStorage from '@react-native-async-storage/async-storage';

import { openRecordStore, removeRecords } from './recordStore';

jest.mock('./newId', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));

const writePairs = AsyncStorage.multiSet.getMockImplementation();
const createLongText = (word) => word.repeat(1000);

async function readStoredValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => value);
}

/**
 * Follows RNCAsyncStorage.mm: each value over 1,024 characters is one file write, and the rest
 * share a final write of the manifest. The disk is full after `writeCount` file writes.
 */
function failAfterFileWrites(writeCount) {
  let remainingCount = writeCount;
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const valueFiles = pairs.filter(([, value]) => value.length > 1024).map((pair) => [pair]);
    const manifest = pairs.filter(([, value]) => value.length <= 1024);
    for (const file of [...valueFiles, manifest]) {
      if (remainingCount-- <= 0) throw new Error('No space left on device');
      await writePairs(file);
    }
  });
}

beforeEach(async () => {
  AsyncStorage.multiSet.mockImplementation(writePairs);
  await AsyncStorage.clear();
});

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

describe('a row of 12 MB', () => {
  // The leading letter puts a surrogate pair across each even offset.
  const text = `a${'🎸'.repeat(1_500_000)}${'歌'.repeat(2_000_000)}`;
  beforeEach(() => openRecordStore('ferries').write([['lyrics/1', text]]));

  test('is read back unchanged', async () => {
    const [[, storedText]] = await openRecordStore('ferries').readAll();
    expect(storedText === text).toBe(true);
  });

  test('is stored in values that fit Android’s 2 MB cursor window', async () => {
    const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  test('is never split inside a surrogate pair', async () => {
    expect((await readStoredValues()).every((value) => value.isWellFormed())).toBe(true);
  });
});

test.each([0, 1, 2, 3])('a write that fails after %i files changes no row', async (writeCount) => {
  const createRows = (word) => [
    ['lyrics/1', createLongText(word)],
    ['setlist/1', createLongText(word)],
    ['song/1', word],
  ];
  const store = openRecordStore('ferries');
  await store.write(createRows('old'));
  failAfterFileWrites(writeCount);
  await expect(store.write(createRows('new'))).rejects.toThrow('No space left');
  expect(await store.readAll()).toEqual(createRows('old'));
});

test('a read deletes the chunks of a replaced row', async () => {
  const store = openRecordStore('ferries');
  await store.write([['lyrics/1', createLongText('old')]]);
  await store.write([['lyrics/1', 'new']]);
  await store.readAll();
  expect(await readStoredValues()).toEqual(['new']);
});

test('a read keeps the chunks of a row that is temporarily unreadable', async () => {
  const rows = [['lyrics/1', createLongText('old')]];
  const store = openRecordStore('ferries');
  await store.write(rows);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Database is locked'));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  await store.readAll();
  expect(await store.readAll()).toEqual(rows);
});

test('a read waits for an unfinished write', async () => {
  const rows = [['lyrics/1', createLongText('new')]];
  void openRecordStore('ferries').write(rows);
  expect(await openRecordStore('ferries').readAll()).toEqual(rows);
});

test('a large library is read in batches', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => [`song/${index}`, 'text']);
  const store = openRecordStore('ferries');
  await store.write(rows);
  AsyncStorage.multiGet.mockClear();
  expect(await store.readAll()).toEqual(rows);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 100]);
});

test('removeRecords deletes rows and their chunks', async () => {
  await openRecordStore('ferries').write([['lyrics/1', createLongText('old')]]);
  await removeRecords('ferries');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
