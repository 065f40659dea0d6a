import { randomUUID } from 'node:crypto';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';

import { createConflictCopy } from './conflictCopy';
import { openLibrary } from './library';
import { saveEdit } from './saveEdit';

/** Loads a song as an editor does, then applies `externalFields` as another tab would. */
async function openStaleEditor(externalFields) {
  const library = await openLibrary(memoryRecordStore());
  const id = randomUUID();
  await library.save([{ kind: 'song', record: { id, title: 'Low Tide', note: 'Capo 2' } }]);
  const base = library.get('song', id);
  await library.save([{ kind: 'song', record: { ...base, ...externalFields } }]);
  const save = (fields) => saveEdit(library, { kind: 'song', base, edited: { id, ...fields } });
  return { library, base, save };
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
