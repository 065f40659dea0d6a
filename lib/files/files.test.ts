import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { deleteRecord } from '@/lib/library/deletion';
import { DAY_MS } from '@/lib/library/retention';

import { listDeletedItems } from './deletedItems';
import { describeDeletion } from './describeDeletion';
import { describeContents, describeUsage } from './describeItem';

const outline = {
  songs: [
    { title: 'A', artist: 'The Tides', pages: ['1', '2'], track: 'tone-3s.mp3', cuesMs: [900] },
    { title: 'B' },
  ],
  setlists: ['Fri', 'Sat', 'Sun'].map((name) => ({ name, songs: ['A', 'A'] })),
};

test.each([
  ['song', 'songs', 'A', 'The Tides · Track · Lyrics · Cues', 'In “Fri” and 2 more'],
  ['song', 'songs', 'B', 'No track or lyrics', 'Not in a setlist'],
  ['lyrics', 'lyrics', 'A', '2 pages', 'Used by “A”'],
  ['autoturn', 'autoTurns', 'A', '1 cue', 'Used by “A”'],
  ['setlist', 'setlists', 'Fri', '2 songs · 1 min', ''],
])('describes a row of kind %s', async (kind, group, name, ...expected) => {
  const { library, ids } = await createTestLibrary(outline);
  const item = { kind, id: ids[group][name], name };
  expect([describeContents(library, item), describeUsage(library, item)]).toEqual(expected);
});

describe('the confirmation for a song', () => {
  test('names its setlists and what is deleted with it', async () => {
    const { library, ids } = await createTestLibrary(outline);
    expect(describeDeletion(library, { kind: 'song', id: ids.songs.A })).toContain(
      'It will be removed from “Fri”, “Sat” and “Sun”. Its auto-turn and track go with it. Its lyrics stay.',
    );
  });

  test('says that a shared track stays', async () => {
    const { library, ids } = await createTestLibrary(outline);
    const record = { id: ids.songs.B, title: 'B', audioFileId: ids.audio.A };
    await library.save([{ kind: 'song', record }]);
    expect(describeDeletion(library, { kind: 'song', id: ids.songs.A })).toContain(
      'Its auto-turn goes with it. Its track stays, because another song uses it.',
    );
  });
});

describe('listDeletedItems', () => {
  /** Deletes song A on day 1 and setlist Fri on day 11, and lists them on `day`. */
  async function listOnDay(day) {
    let nowMs = 0;
    const { library, ids } = await createTestLibrary(outline, () => nowMs);
    nowMs = DAY_MS;
    await deleteRecord(library, 'song', ids.songs.A);
    nowMs = 11 * DAY_MS;
    await deleteRecord(library, 'setlist', ids.setlists.Fri);
    const kinds = ['song', 'lyrics', 'setlist', 'autoturn', 'audio'];
    const entries = kinds.map((kind) => [kind, library.listDeletedEntries(kind)]);
    return listDeletedItems(Object.fromEntries(entries), day * DAY_MS);
  }

  test('lists the newest first, without the cues or track of a deleted song', async () => {
    expect(await listOnDay(11)).toMatchObject([
      { kind: 'setlist', name: 'Fri', remainingDays: 30 },
      { kind: 'song', name: 'A', remainingDays: 20 },
    ]);
  });

  test('omits an expired tombstone', async () => {
    expect(await listOnDay(31)).toMatchObject([{ name: 'Fri', remainingDays: 10 }]);
  });
});
