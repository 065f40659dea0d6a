import * as fc from 'fast-check';

import { createTestLibrary, markAllSynced } from '@/dev/testing/createTestLibrary';

import { deleteRecord } from './deletion';
import { purgeExpiredTombstones } from './purge';
import { restoreRecord } from './restore';
import { DAY_MS, isExpired } from './retention';

/** B has its own audio record for the file of A, C shares the record of A, and D shares nothing. */
async function createDevice() {
  const clock = { nowMs: Date.parse('2027-01-01T12:00:00Z') };
  const songs = [
    { title: 'A', track: 'tone-3s.mp3' },
    { title: 'B', track: 'tone-3s.mp3' },
    { title: 'C' },
    { title: 'D', track: 'tone-3s.m4a' },
  ];
  const { library, ids } = await createTestLibrary({ songs }, () => clock.nowMs);
  const songC = { ...library.get('song', ids.songs.C), audioFileId: ids.audio.A };
  await library.save([{ kind: 'song', record: songC }]);
  clock.nowMs += DAY_MS;

  const hashes = new Set(library.list('audio').map((audio) => audio.hash));
  const trackStore = {
    has: async (hash) => hashes.has(hash),
    remove: jest.fn(async (hash) => void hashes.delete(hash)),
  };
  function purgeAfter(elapsedMs) {
    clock.nowMs += elapsedMs;
    return purgeExpiredTombstones(library, trackStore, clock.nowMs);
  }
  return { library, ids, clock, hashes, trackStore, purgeAfter };
}

test.each([
  { elapsedMs: 30 * DAY_MS - 1, expected: { tombstoneCount: 1, fileCount: 2 } },
  { elapsedMs: 30 * DAY_MS, expected: { tombstoneCount: 0, fileCount: 1 } },
])('$elapsedMs ms after a synced deletion, $expected remain', async ({ elapsedMs, expected }) => {
  const { library, ids, hashes, purgeAfter } = await createDevice();
  await deleteRecord(library, 'song', ids.songs.D);
  await markAllSynced(library);
  await purgeAfter(elapsedMs);
  const tombstoneCount = library.listTombstones('song').length;
  expect({ tombstoneCount, fileCount: hashes.size }).toEqual(expected);
});

test('an unsent tombstone stays pending after its file is freed', async () => {
  const { library, ids, hashes, purgeAfter } = await createDevice();
  await deleteRecord(library, 'song', ids.songs.D);
  await purgeAfter(400 * DAY_MS);
  expect(hashes.size).toBe(1);
  expect(library.pending()).toContainEqual({ entityType: 'song', id: ids.songs.D, op: 'delete' });
});

test('keeps the file of an expired audio tombstone that a live song links to', async () => {
  const { library, ids, hashes, purgeAfter } = await createDevice();
  const audio = library.get('audio', ids.audio.D);
  await library.save([{ kind: 'audio', record: { ...audio, deleted: true } }]);
  await markAllSynced(library);
  await purgeAfter(31 * DAY_MS);
  expect(hashes).toContain(audio.hash);
});

test('the next purge frees a file whose removal failed', async () => {
  const { library, ids, hashes, trackStore, purgeAfter } = await createDevice();
  await deleteRecord(library, 'song', ids.songs.D);
  await markAllSynced(library);
  trackStore.remove.mockRejectedValueOnce(new Error('EBUSY'));
  await expect(purgeAfter(31 * DAY_MS)).rejects.toThrow('EBUSY');
  await purgeAfter(0);
  expect(hashes.size).toBe(1);
});

test('a tombstone stamped by a slow clock expires 30 days after this device stored it', () => {
  const deletedAtMs = Date.parse('2027-01-01T12:00:00Z');
  const entry = { record: { updatedAt: '2020-01-01T00:00:00Z' }, deletedAtMs };
  expect(isExpired(entry, deletedAtMs + 29 * DAY_MS)).toBe(false);
});

test('a file is kept exactly while a live or restorable song uses it', async () => {
  const step = fc.record({
    title: fc.constantFrom('A', 'B', 'C', 'D'),
    elapsedDays: fc.nat(20),
    isSynced: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
    const { library, ids, clock, hashes, purgeAfter } = await createDevice();
    const isRetained = (entry) => entry && !(entry.record.deleted && isExpired(entry, clock.nowMs));

    for (const { title, elapsedDays, isSynced } of steps) {
      const entry = library.getEntry('song', ids.songs[title]);
      const toggleDeletion = entry?.record.deleted ? restoreRecord : deleteRecord;
      if (isRetained(entry)) await toggleDeletion(library, 'song', entry.record.id);
      if (isSynced) await markAllSynced(library);
      await purgeAfter(elapsedDays * DAY_MS + 1000);
    }

    const expectedHashes = Object.values(ids.songs)
      .map((id) => library.getEntry('song', id))
      .filter(isRetained)
      .map(({ record }) => library.getEntry('audio', record.audioFileId).record.hash);
    expect(hashes).toEqual(new Set(expectedHashes));
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});
