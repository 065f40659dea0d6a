import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { createJournaledRecordStore, JOURNAL_LENGTH } from './journaledRecordStore';
import { openLibrary } from './library';

/** Two libraries on one storage. No message is delivered between them, as with a suspended tab. */
async function openTwoTabs() {
  const rows = new Map();
  let lockQueue = Promise.resolve();
  const storage = {
    readInBatches: jest.fn(async (onBatch) => [...rows].forEach((row) => onBatch([row]))),
    read: async (keys) => keys.map((key) => rows.get(key)),
    async write(writes) {
      for (const [key, text] of writes) {
        if (text === undefined) rows.delete(key);
        else rows.set(key, text);
      }
    },
    runExclusive: (task) => (lockQueue = lockQueue.then(task)),
    subscribeToWrites: () => () => undefined,
  };
  const openTab = () => openLibrary(createJournaledRecordStore(storage));
  return { first: await openTab(), second: await openTab(), openTab, storage, rows };
}

const loadExternalChanges = (library) => library.update(() => []);

async function addSong(library, title = 'Low Tide') {
  const id = randomUUID();
  await library.save([{ kind: 'song', record: { id, title } }]);
  return id;
}

const removeSong = (library, id) =>
  library.runExclusive((writer) => writer.remove([library.getEntry('song', id)]));

test('concurrent updates of one record from two tabs are all kept', async () => {
  const property = fc.asyncProperty(fc.array(fc.constantFrom('first', 'second')), async (order) => {
    const tabs = await openTwoTabs();
    const id = randomUUID();
    await tabs.first.save([{ kind: 'setlist', record: { id, name: 'Friday', songIds: [] } }]);
    const expectedSongIds = order.map(() => randomUUID());

    const updates = order.map((tabName, index) =>
      tabs[tabName].update(() => {
        const setlist = tabs[tabName].get('setlist', id);
        const songIds = [...setlist.songIds, expectedSongIds[index]];
        return [{ kind: 'setlist', record: { ...setlist, songIds } }];
      }),
    );
    await Promise.all(updates);

    const { songIds } = (await tabs.openTab()).get('setlist', id);
    expect(songIds.sort()).toEqual(expectedSongIds.sort());
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});

test('the pending list holds the changes of both tabs', async () => {
  const { first, second } = await openTwoTabs();
  const expectedIds = [await addSong(first), await addSong(second)];
  expect(second.pending().map(({ id }) => id)).toEqual(expectedIds);
});

test('an edit keeps the synced hash that the other tab stored', async () => {
  const { first, second } = await openTwoTabs();
  const id = await addSong(second);
  const entry = second.getEntry('song', id);
  await first.runExclusive((writer) => writer.write([{ ...entry, syncedHash: entry.hash }]));
  await second.save([{ kind: 'song', record: { id, title: 'High Tide' } }]);
  expect(second.getEntry('song', id).syncedHash).toBe(entry.hash);
});

test('a row that the other tab removed leaves the library and its pending list', async () => {
  const { first, second } = await openTwoTabs();
  await removeSong(first, await addSong(second));
  await loadExternalChanges(second);
  expect([second.list('song'), second.pending()]).toEqual([[], []]);
});

test.each([
  { missedCount: JOURNAL_LENGTH, expectedFullReadCount: 0 },
  { missedCount: JOURNAL_LENGTH + 1, expectedFullReadCount: 1 },
])('a tab catches up on $missedCount writes', async ({ missedCount, expectedFullReadCount }) => {
  const { first, second, storage } = await openTwoTabs();
  await removeSong(first, await addSong(second));
  for (let count = 1; count < missedCount; count += 1) await addSong(first, `Take ${count}`);
  storage.readInBatches.mockClear();

  await loadExternalChanges(second);

  expect(second.list('song')).toEqual(first.list('song'));
  expect(storage.readInBatches).toHaveBeenCalledTimes(expectedFullReadCount);
});

test('a tab drops its records after the storage was cleared', async () => {
  const { first, rows } = await openTwoTabs();
  await addSong(first);
  rows.clear();
  await loadExternalChanges(first);
  expect(first.list('song')).toEqual([]);
});

test('journal rows are not reported as unreadable records', async () => {
  const { first, openTab } = await openTwoTabs();
  await addSong(first);
  expect((await openTab()).unreadable).toEqual([]);
});
