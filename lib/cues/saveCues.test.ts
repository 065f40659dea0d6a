import { randomUUID } from 'node:crypto';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { deleteRecord } from '@/lib/library/deletion';
import { openLibrary } from '@/lib/library/library';

import { saveCues } from './saveCues';

let library, song, base;

const saveNewCues = () =>
  saveCues(library, { id: randomUUID(), song, base: undefined, cuesMs: [1000], pageCount: 2 });
const saveEditedCues = () =>
  saveCues(library, { id: base.id, song, base, cuesMs: [2000], pageCount: 4 });

beforeEach(async () => {
  library = await openLibrary(memoryRecordStore());
  await library.save(
    sampleLibrary({ songs: [{ title: 'Towpath', track: 'tone-3s.mp3' }] }).changes,
  );
  [song] = library.list('song');
  await saveNewCues();
  [song] = library.list('song');
  [base] = library.list('autoturn');
});

test('new cues are named after their song and linked to it', () => {
  expect(base).toMatchObject({ id: song.autoTurnId, name: 'Towpath', songId: song.id });
});

test('new cues get an unused name', async () => {
  await saveNewCues();
  expect(library.list('autoturn').map(({ name }) => name)).toEqual(['Towpath', 'Towpath (2)']);
});

test('a concurrent rename and page count merge without a conflict copy', async () => {
  await library.save([{ kind: 'autoturn', record: { ...base, name: 'Weir', pageCount: 3 } }]);
  await saveEditedCues();
  expect(library.list('autoturn')).toMatchObject([{ name: 'Weir', cuesMs: [2000], pageCount: 4 }]);
});

test('concurrently changed times are kept as a conflict copy', async () => {
  await library.save([{ kind: 'autoturn', record: { ...base, cuesMs: [1500] } }]);
  await saveEditedCues();
  expect(library.list('autoturn')).toMatchObject([
    { name: 'Towpath', cuesMs: [2000] },
    { name: 'Towpath (conflict)', cuesMs: [1500] },
  ]);
});

test('cues that were deleted meanwhile are restored and linked again', async () => {
  await deleteRecord(library, 'autoturn', base.id);
  await saveEditedCues();
  expect(library.get('autoturn', library.get('song', song.id).autoTurnId).cuesMs).toEqual([2000]);
});

test('a song that was deleted meanwhile is restored with its track and the edited cues', async () => {
  await deleteRecord(library, 'song', song.id);
  await saveEditedCues();
  const { audioFileId, autoTurnId } = library.get('song', song.id);
  expect(library.get('audio', audioFileId)).toBeDefined();
  expect(library.get('autoturn', autoTurnId).cuesMs).toEqual([2000]);
});
