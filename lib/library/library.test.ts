import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { openLibrary } from './library';
import { recordHash } from './recordHash';

const song = (title, more) => ({ kind: 'song', record: { id: randomUUID(), title, ...more } });
const titlesOf = (library) => library.list('song').map(({ title }) => title);

async function device(now) {
  const rows = new Map();
  const store = memoryRecordStore(rows);
  return { rows, store, library: await openLibrary(store, now), restart: () => openLibrary(store) };
}

test('starts empty, and every kind of record survives a restart', async () => {
  const { library, restart } = await device();
  expect([library.list('song'), library.pending()]).toEqual([[], []]);

  const ferry = song('Night Ferry');
  const songId = ferry.record.id;
  const changes = [
    ferry,
    { kind: 'lyrics', record: { id: randomUUID(), title: 'Words', body: bodyFromPlainText('la') } },
    { kind: 'setlist', record: { id: randomUUID(), name: 'Friday', songIds: [songId] } },
    { kind: 'autoturn', record: { id: randomUUID(), name: 'Cues', songId, cuesMs: [1, 2] } },
    {
      kind: 'audio',
      record: { id: randomUUID(), fileName: 'a.mp3', sizeBytes: 9, hash: 'a'.repeat(64) },
    },
  ];
  await library.save(changes);

  const reopened = await restart();
  for (const { kind, record } of changes)
    expect(reopened.get(kind, record.id)).toMatchObject(record);
  expect(reopened.pending()).toHaveLength(5);
});

test('storage format 1 opens, with the hash that it was stored under', async () => {
  const { rows, restart } = await device();
  const id = '0b0e6f0a-6c0e-4c53-9a55-0d4f6d1f7a01';
  const hash = 'fc24e2574bf70ae9b83684b21568faa779e4155a5c0c73d2c43d2f947dfdf9bd';
  rows.set(
    `song/${id}`,
    `{"format":1,"kind":"song","record":{"id":"${id}","updatedAt":"2027-01-07T10:00:00.000Z","deleted":false,"title":"Low Tide"},"hash":"${hash}","syncedHash":"${hash}"}`,
  );
  const library = await restart();
  const stored = library.get('song', id);
  expect([stored.title, recordHash(stored), library.pending()]).toEqual(['Low Tide', hash, []]);

  await library.save([{ kind: 'song', record: { ...stored, title: 'High Tide' } }]);
  expect(library.pending()).toEqual([{ entityType: 'song', id, op: 'upsert' }]);
  await library.save([{ kind: 'song', record: stored }]);
  expect(library.pending()).toEqual([]);
});

test('a deleted record is hidden, and stays as a pending tombstone', async () => {
  const { library, restart } = await device();
  const { record } = song('Red Kite');
  await library.save([{ kind: 'song', record }]);
  await library.save([{ kind: 'song', record: { ...record, deleted: true } }]);

  for (const opened of [library, await restart()]) {
    expect([opened.get('song', record.id), opened.list('song')]).toEqual([undefined, []]);
    expect(opened.pending()).toEqual([{ entityType: 'song', id: record.id, op: 'delete' }]);
  }
});

test.each([
  [song('  '), 'Enter a title.'],
  [song('x'.repeat(121)), 'Keep the title to 120 characters.'],
  [
    {
      kind: 'setlist',
      record: { id: randomUUID(), name: 'Gig', gigDate: '2027-02-30', songIds: [] },
    },
    'Enter a real date.',
  ],
  [
    {
      kind: 'autoturn',
      record: { id: randomUUID(), name: 'Cues', songId: randomUUID(), cuesMs: [2, 2] },
    },
    'Each cue must come after the one before it.',
  ],
])('one invalid change refuses the whole save (%#)', async (invalid, message) => {
  const { library, rows } = await device();
  await expect(library.save([song('Fine'), invalid])).rejects.toThrow(message);
  expect([rows.size, titlesOf(library)]).toEqual([0, []]);
});

test('text that the server could not store is cleaned on entry', async () => {
  const { library } = await device();
  await library.save([song(' Low\u0000Tide \ud83c🎸\n')]);
  expect(titlesOf(library)).toEqual(['Low Tide 🎸']);
});

test('a full disk is reported, changes nothing, and does not block the next save', async () => {
  const { library, store } = await device();
  jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('database or disk is full (code 13)'));
  await expect(library.save([song('Lost')])).rejects.toThrow('storage is full');
  await library.save([song('Kept')]);
  expect([titlesOf(library), library.pending().length]).toEqual([['Kept'], 1]);
});

test('unreadable rows are reported and left alone, and the others open', async () => {
  const { library, rows, restart } = await device();
  await library.save([song('Kept')]);
  rows.set('song/cut-short', '{"format":1,"ki');
  rows.set('song/no-title', '{"format":1,"kind":"song","record":{},"hash":""}');
  rows.set('song/from-the-future', '{"format":2}');

  const reopened = await restart();
  expect(titlesOf(reopened)).toEqual(['Kept']);
  expect(reopened.unreadable).toEqual(['damaged', 'damaged', 'newerFormat']);
  expect(rows.size).toBe(4);
});

test('fields from a newer app are carried along', async () => {
  const { library, restart } = await device();
  await library.save([song('Slow Signal', { tempo: 96 })]);
  expect((await restart()).list('song')[0].tempo).toBe(96);
});

test('an edit is stamped later than what it replaces, though the clock went back', async () => {
  const { library } = await device(jest.fn().mockReturnValueOnce(5000).mockReturnValue(1000));
  const { record } = song('First');
  await library.save([{ kind: 'song', record }]);
  await library.save([{ kind: 'song', record: { ...record, title: 'Second' } }]);
  expect(library.get('song', record.id).updatedAt).toBe('1970-01-01T00:00:05.001Z');
});

test('the 10,001st song is refused', async () => {
  const { library } = await device();
  await library.save(Array.from({ length: 10_000 }, (_, index) => song(`Song ${index}`)));
  await expect(library.save([song('One more')])).rejects.toThrow('at most 10,000 songs');
});

test('lists run A to Z, with numbers in numeric order', async () => {
  const { library } = await device();
  await library.save(
    ['Take 10', 'zephyr', 'Émile', 'Take 2', 'anchor'].map((title) => song(title)),
  );
  expect(titlesOf(library)).toEqual(['anchor', 'Émile', 'Take 2', 'Take 10', 'zephyr']);
});

test('after any edits, the list kept in memory is the list that a restart reads', async () => {
  const ids = Array.from({ length: 6 }, (_, n) => `00000000-0000-4000-8000-00000000000${n}`);
  const edit = fc.record({
    id: fc.constantFrom(...ids),
    title: fc.stringMatching(/^[abA1]{1,3}$/),
    deleted: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 30 }), async (edits) => {
      const { library, restart } = await device();
      for (const record of edits) {
        library.list('song');
        await library.save([{ kind: 'song', record }]);
      }
      expect(library.list('song')).toEqual((await restart()).list('song'));
    }),
    { seed: 11 },
  );
});
