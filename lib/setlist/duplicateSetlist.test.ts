import { randomUUID } from 'node:crypto';

import { limits } from '@shared/limits';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { openLibrary } from '@/lib/library/library';

import { duplicateSetlist } from './duplicateSetlist';

const [firstId, secondId] = [randomUUID(), randomUUID()];
const friday = { name: 'Friday', gigDate: '2027-01-15', songIds: [firstId, secondId, firstId] };

async function createCopies(source, count) {
  const library = await openLibrary(memoryRecordStore(new Map()));
  const ids = Array.from({ length: count }, () => randomUUID());
  await Promise.all(ids.map((id) => duplicateSetlist(library, source, id)));
  return ids.map((id) => library.get('setlist', id));
}

test('a copy has the songs in order and no date', async () => {
  const [copy] = await createCopies(friday, 1);
  expect([copy.songIds, copy.gigDate]).toEqual([friday.songIds, undefined]);
});

test('concurrent copies get distinct names', async () => {
  const copies = await createCopies(friday, 2);
  expect(copies.map((copy) => copy.name)).toEqual(['Friday (copy)', 'Friday (copy) (2)']);
});

test('a name at the length limit is truncated to fit its suffix', async () => {
  const [copy] = await createCopies({ ...friday, name: 'x'.repeat(limits.setlistNameLength) }, 1);
  expect(copy.name).toBe(' (copy)'.padStart(limits.setlistNameLength, 'x'));
});
