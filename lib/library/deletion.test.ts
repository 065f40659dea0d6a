import * as fc from 'fast-check';

import { createTestLibrary, markAllSynced } from '@/dev/testing/createTestLibrary';

import { createConflictCopy } from './conflictCopy';
import { deleteRecord } from './deletion';
import { restoreRecord } from './restore';
import { saveEdit } from './saveEdit';

const parts = { pages: ['One', 'Two'], track: 'tone-3s.mp3', cuesMs: [1000] };
const outline = {
  songs: [{ title: 'A', artist: 'The Tides', ...parts }, { title: 'B', ...parts }, { title: 'C' }],
  setlists: [
    { name: 'Friday', songs: ['A', 'B', 'C', 'A'] },
    { name: 'Saturday', songs: ['C', 'A'] },
  ],
};

const editRecord = (library, kind, edited) => saveEdit(library, { kind, base: undefined, edited });

const getSetlistTitles = (library, setlistId) =>
  library.get('setlist', setlistId).songIds.map((id) => library.getEntry('song', id).record.title);

describe('deleting a song', () => {
  test('removes it from every setlist', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.A);
    expect(getSetlistTitles(library, ids.setlists.Friday)).toEqual(['B', 'C']);
    expect(getSetlistTitles(library, ids.setlists.Saturday)).toEqual(['C']);
  });

  test('deletes its cues, even when they are unlinked', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await editRecord(library, 'song', { id: ids.songs.A, autoTurnId: undefined });
    await deleteRecord(library, 'song', ids.songs.A);
    expect(library.listTombstones('autoturn')).toMatchObject([{ id: ids.autoTurns.A }]);
  });

  test('deletes its track', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.A);
    expect(library.listTombstones('audio')).toMatchObject([{ id: ids.audio.A }]);
  });

  test('keeps a track that another song uses', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await editRecord(library, 'song', { id: ids.songs.C, audioFileId: ids.audio.A });
    await deleteRecord(library, 'song', ids.songs.A);
    expect(library.listTombstones('audio')).toEqual([]);
  });

  test('keeps its lyrics', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.A);
    expect(library.listTombstones('lyrics')).toEqual([]);
  });

  test('transfers its cues to a conflict copy that uses them', async () => {
    const { library, ids } = await createTestLibrary(outline);
    const copy = createConflictCopy('song', library.get('song', ids.songs.A), library.entries);
    await library.save([{ kind: 'song', record: copy }]);
    await deleteRecord(library, 'song', ids.songs.A);
    expect(library.get('autoturn', ids.autoTurns.A).songId).toBe(copy.id);
  });
});

test.each([
  { kind: 'lyrics', group: 'lyrics', field: 'lyricsId' },
  { kind: 'autoturn', group: 'autoTurns', field: 'autoTurnId' },
])('deleting $kind clears the $field of its song', async ({ kind, group, field }) => {
  const { library, ids } = await createTestLibrary(outline);
  await deleteRecord(library, kind, ids[group].A);
  expect(library.get('song', ids.songs.A)[field]).toBeUndefined();
});

describe('restoring', () => {
  test('adds the artist to a title that another song has taken', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.A);
    await editRecord(library, 'song', { id: ids.songs.C, title: 'a' });
    await restoreRecord(library, 'song', ids.songs.A);
    expect(library.get('song', ids.songs.A).title).toBe('A (The Tides)');
  });

  test('keeps lyrics that were linked after the deletion', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'lyrics', ids.lyrics.A);
    await editRecord(library, 'song', { id: ids.songs.A, lyricsId: ids.lyrics.B });
    await restoreRecord(library, 'lyrics', ids.lyrics.A);
    expect(library.get('song', ids.songs.A).lyricsId).toBe(ids.lyrics.B);
  });

  test('inserts a song at its old index in a setlist that was reordered', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.B);
    const songIds = [ids.songs.C, ids.songs.A];
    await editRecord(library, 'setlist', { id: ids.setlists.Friday, songIds });
    await restoreRecord(library, 'song', ids.songs.B);
    expect(getSetlistTitles(library, ids.setlists.Friday)).toEqual(['C', 'B', 'A']);
  });

  test('leaves a song out of a setlist that is now full', async () => {
    const { library, ids } = await createTestLibrary(outline);
    await deleteRecord(library, 'song', ids.songs.B);
    const songIds = Array(500).fill(ids.songs.C);
    await editRecord(library, 'setlist', { id: ids.setlists.Friday, songIds });
    await restoreRecord(library, 'song', ids.songs.B);
    expect(library.get('setlist', ids.setlists.Friday).songIds).toEqual(songIds);
  });

  test('by saving an open editor also brings back the cues', async () => {
    const { library, ids } = await createTestLibrary(outline);
    const base = library.get('song', ids.songs.A);
    await deleteRecord(library, 'song', base.id);
    await saveEdit(library, { kind: 'song', base, edited: { id: base.id, note: 'Capo 2' } });
    expect(library.listTombstones('autoturn')).toEqual([]);
  });
});

describe('any sequence of deletes and restores', () => {
  const RECORD_COUNT = 9;
  const recordIndexes = [...Array(RECORD_COUNT).keys()];
  const operations = fc.array(
    fc.tuple(fc.constantFrom(deleteRecord, restoreRecord), fc.nat(RECORD_COUNT - 1)),
    { maxLength: 30, size: 'max' },
  );

  /** Song C shares the track and lyrics of song A. */
  async function applyOperations(sequence) {
    const { library, ids } = await createTestLibrary(outline);
    const sharedLinks = { audioFileId: ids.audio.A, lyricsId: ids.lyrics.A };
    await editRecord(library, 'song', { id: ids.songs.C, ...sharedLinks });
    await markAllSynced(library);
    const records = ['song', 'lyrics', 'setlist', 'autoturn'].flatMap((kind) =>
      library.list(kind).map(({ id }) => [kind, id]),
    );
    for (const [operation, index] of sequence) await operation(library, ...records[index]);
    return { library, records };
  }

  test('leaves no live record linked to a tombstone', async () => {
    const property = fc.asyncProperty(operations, async (sequence) => {
      const { library } = await applyOperations(sequence);
      const links = [
        ...library.list('setlist').flatMap(({ songIds }) => songIds.map((id) => ['song', id])),
        ...library.list('song').flatMap((song) => [
          ['lyrics', song.lyricsId],
          ['autoturn', song.autoTurnId],
          ['audio', song.audioFileId],
        ]),
      ];
      expect(links.filter((link) => library.getTombstone(...link))).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });

  test('is undone exactly by restoring everything, in any order', async () => {
    const restoreOrder = fc.shuffledSubarray(recordIndexes, { minLength: RECORD_COUNT });
    const property = fc.asyncProperty(operations, restoreOrder, async (sequence, order) => {
      const { library, records } = await applyOperations(sequence);
      for (const index of order) await restoreRecord(library, ...records[index]);
      // Nothing is pending when every record has its original hash again.
      expect(library.pending()).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });
});
