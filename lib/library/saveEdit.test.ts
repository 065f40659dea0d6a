import { randomUUID } from 'node:crypto';

import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';

import { createConflictCopy } from './conflictCopy';
import { deleteRecord } from './deletion';
import { openLibrary } from './library';
import { restoreRecord } from './restore';
import { saveEdit } from './saveEdit';

/** Loads a song as an editor does, then applies `externalFields` as another tab would. */
async function openStaleEditor(externalFields) {
  const library = await openLibrary(memoryRecordStore());
  const id = randomUUID();
  await library.save([{ kind: 'song', record: { id, title: 'Low Tide', note: 'Capo 2' } }]);
  const base = library.get('song', id);
  await library.save([{ kind: 'song', record: { ...base, ...externalFields } }]);
  const saveFields = (fields) =>
    saveEdit(library, { kind: 'song', base, edited: { id, ...fields } });
  return { library, base, save: saveFields };
}

test('keeps an external change to another field', async () => {
  const { library, save } = await openStaleEditor({ title: 'High Tide' });
  await save({ title: 'Low Tide', note: 'Capo 3' });
  expect(library.list('song')).toMatchObject([{ title: 'High Tide', note: 'Capo 3' }]);
});

test('clears a field that is undefined in the edit', async () => {
  const { library, save } = await openStaleEditor({});
  await save({ note: undefined });
  expect(library.list('song')[0].note).toBeUndefined();
});

test('keeps an external change to the same field as a conflict copy', async () => {
  const { library, base, save } = await openStaleEditor({ note: 'Capo 5' });
  const { conflictNotice } = await save({ note: 'Capo 3' });
  expect(library.list('song')).toMatchObject([
    { id: base.id, title: 'Low Tide', note: 'Capo 3' },
    { conflictOf: base.id, title: 'Low Tide (conflict)', note: 'Capo 5' },
  ]);
  expect(conflictNotice).toContain('“Low Tide (conflict)”');
});

test('gives the conflict copies of one version the same id', async () => {
  const { base } = await openStaleEditor({});
  const restamped = { ...base, updatedAt: '2030-01-01T00:00:00.000Z' };
  expect(createConflictCopy('song', restamped, new Map()).id).toBe(
    createConflictCopy('song', base, new Map()).id,
  );
});

test('restores a record that was deleted while its editor was open', async () => {
  const { library, save } = await openStaleEditor({ deleted: true });
  await save({ note: 'Capo 3' });
  expect(library.list('song')).toMatchObject([{ title: 'Low Tide', note: 'Capo 3' }]);
});

test('rejects a new record with a duplicate name', async () => {
  const { library } = await openStaleEditor({});
  const edit = { kind: 'song', base: undefined, edited: { id: randomUUID(), title: 'low tide' } };
  await expect(saveEdit(library, edit)).rejects.toThrow('You already have a song called');
  expect(library.list('song')).toHaveLength(1);
});

describe('when a linked record is deleted or restored while the editor is open', () => {
  let library, ids;

  beforeEach(async () => {
    ({ library, ids } = await createTestLibrary({
      songs: ['A', 'B', 'C'].map((title) => ({ title, pages: [title] })),
      setlists: [{ name: 'Friday', songs: ['A', 'B', 'C'] }],
    }));
  });

  const getSongIds = (titles) => titles.map((title) => ids.songs[title]);
  const saveOrder = (base, titles) =>
    saveEdit(library, {
      kind: 'setlist',
      base,
      edited: { id: base.id, songIds: getSongIds(titles) },
    });

  test('a reordered setlist omits the deleted song, without a conflict copy', async () => {
    const [base] = library.list('setlist');
    await deleteRecord(library, 'song', ids.songs.B);
    await saveOrder(base, ['C', 'B', 'A']);
    expect(library.list('setlist')).toMatchObject([{ songIds: getSongIds(['C', 'A']) }]);
  });

  test('a later restore puts the song at its edited index', async () => {
    const [base] = library.list('setlist');
    await deleteRecord(library, 'song', ids.songs.A);
    await saveOrder(base, ['C', 'A', 'B']);
    await restoreRecord(library, 'song', ids.songs.A);
    expect(library.list('setlist')).toMatchObject([{ songIds: getSongIds(['C', 'A', 'B']) }]);
  });

  test('a reordered setlist keeps the restored song', async () => {
    await deleteRecord(library, 'song', ids.songs.B);
    const [base] = library.list('setlist');
    await restoreRecord(library, 'song', ids.songs.B);
    await saveOrder(base, ['C', 'A']);
    expect(library.list('setlist')).toMatchObject([{ songIds: getSongIds(['C', 'B', 'A']) }]);
  });

  test('a new setlist omits the deleted song', async () => {
    await deleteRecord(library, 'song', ids.songs.B);
    const edited = { id: randomUUID(), name: 'Saturday', songIds: getSongIds(['A', 'B']) };
    await saveEdit(library, { kind: 'setlist', base: undefined, edited });
    expect(library.get('setlist', edited.id).songIds).toEqual(getSongIds(['A']));
  });

  test('a song takes other lyrics without a conflict copy', async () => {
    const base = library.get('song', ids.songs.A);
    await deleteRecord(library, 'lyrics', ids.lyrics.A);
    const edited = { id: base.id, lyricsId: ids.lyrics.B };
    await saveEdit(library, { kind: 'song', base, edited });
    expect(library.list('song')).toMatchObject([edited, { title: 'B' }, { title: 'C' }]);
  });
});
