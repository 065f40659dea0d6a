import { searchMediaTracks } from './searchMediaTracks';

const tracks = [
  { id: 'attached', audio: { fileName: 'Café mix.mp3' }, songs: [{ title: 'Low Tide' }] },
  { id: 'unnamed', songs: [] },
];

test.each([
  [' ', ['attached', 'unnamed']],
  ['cafe', ['attached']],
  ['low tide', ['attached']],
  ['kite', []],
])('the query "%s" matches %j', (query, expectedIds) => {
  expect(searchMediaTracks(tracks, query).map(({ id }) => id)).toEqual(expectedIds);
});
