import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { describeDifferences } from '@/lib/files/describeDifferences';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { adoptConflictCopy } from './adoptConflictCopy';
import { createConflictCopy } from './conflictCopy';
import { deleteRecord } from './deletion';

const longTitle = 'Low Tide'.padEnd(120, 'e');
let library, ids, songId;

async function saveCopy(kind, id, fields) {
  const record = createConflictCopy(kind, { ...library.get(kind, id), ...fields }, library.entries);
  await library.save([{ kind, record }]);
  return record.id;
}

beforeEach(async () => {
  ({ library, ids } = await createTestLibrary({
    songs: [{ title: longTitle, artist: 'Winner', pages: ['Same\nWinner'] }],
    setlists: [{ name: 'Friday', songs: [longTitle] }],
  }));
  songId = ids.songs[longTitle];
});

test('the original takes the copy’s contents and keeps its untruncated name', async () => {
  await adoptConflictCopy(library, 'song', await saveCopy('song', songId, { artist: 'Loser' }));
  expect(library.list('song')).toMatchObject([
    { id: songId, title: longTitle, artist: 'Loser', conflictOf: undefined },
  ]);
});

test('the original takes the copy’s name when the names conflicted', async () => {
  await adoptConflictCopy(library, 'song', await saveCopy('song', songId, { title: 'Ebb' }));
  expect(library.get('song', songId).title).toBe('Ebb');
});

test('the replaced version becomes a tombstone', async () => {
  await adoptConflictCopy(library, 'song', await saveCopy('song', songId, { artist: 'Loser' }));
  expect(library.listTombstones('song')).toMatchObject([{ artist: 'Winner', conflictOf: songId }]);
});

test('a deleted original returns to its setlists', async () => {
  const copyId = await saveCopy('song', songId, { artist: 'Loser' });
  await deleteRecord(library, 'song', songId);
  await adoptConflictCopy(library, 'song', copyId);
  expect(library.get('setlist', ids.setlists.Friday).songIds).toEqual([songId]);
});

test('a link to the copy moves to the original', async () => {
  const copyId = await saveCopy('lyrics', ids.lyrics[longTitle], { body: bodyFromPlainText('B') });
  await library.save([
    { kind: 'song', record: { ...library.get('song', songId), lyricsId: copyId } },
  ]);
  await adoptConflictCopy(library, 'lyrics', copyId);
  expect(library.get('song', songId).lyricsId).toBe(ids.lyrics[longTitle]);
});

test('the comparison lists only the lines that differ', async () => {
  const body = bodyFromPlainText('Same\nLoser');
  const copyId = await saveCopy('lyrics', ids.lyrics[longTitle], { body });
  expect(describeDifferences(library, 'lyrics', copyId)).toMatchObject({
    original: { fields: [{ label: 'Words', lines: ['Winner'] }] },
    copy: { fields: [{ label: 'Words', lines: ['Loser'] }] },
  });
});
