import { createTestLibrary } from '@/dev/testing/createTestLibrary';

import { listTracksByPriority } from './downloadOrder';

const today = '2027-01-15';
const songs = [
  { title: 'A', track: 'tone-3s.mp3' },
  { title: 'B', track: 'tone-3s.m4a' },
  { title: 'C', track: 'tone-8s.mp3' },
  { title: 'D', track: 'tone-8s.m4a' },
  { title: 'E', track: 'tone-25s.mp3' },
];

const listTitles = (library) =>
  listTracksByPriority(library, today)
    .map(({ fileName }) => songs.find(({ track }) => track === fileName).title)
    .join('');

test('orders setlists: today, later, undated, past', async () => {
  const setlists = [
    { name: 'Yesterday', gigDate: '2027-01-14', songs: ['B'] },
    { name: 'Rehearsal', songs: ['C'] },
    { name: 'March', gigDate: '2027-03-01', songs: ['D'] },
    { name: 'Tonight', gigDate: today, songs: ['E'] },
  ];
  expect(listTitles((await createTestLibrary({ songs, setlists })).library)).toBe('EDCBA');
});

test('follows the running order within a setlist', async () => {
  const setlists = [{ name: 'Tonight', gigDate: today, songs: ['D', 'B', 'D'] }];
  expect(listTitles((await createTestLibrary({ songs, setlists })).library)).toBe('DBACE');
});

test('puts a track that no song uses last', async () => {
  const { library, ids } = await createTestLibrary({ songs });
  await library.save([{ kind: 'song', record: { id: ids.songs.A, title: 'A' } }]);
  expect(listTitles(library)).toBe('BCDEA');
});

test('lists a file once when several records have its hash', async () => {
  const { library } = await createTestLibrary({ songs: [songs[0], { ...songs[0], title: 'F' }] });
  expect(listTitles(library)).toBe('A');
});
