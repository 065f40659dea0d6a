import { resolveSongName } from './songName';

test.each([
  ['03 - The Gulls - Low Tide.mp3', 'Low Tide', 'The Gulls'],
  ['The_Gulls_-_Low_Tide.txt', 'Low Tide', 'The Gulls'],
  ['12. Low Tide.mp3', 'Low Tide', undefined],
  ['1-03 Low Tide.m4a', 'Low Tide', undefined],
  ['Low Tide (Backing Track).mp3', 'Low Tide', undefined],
  ['Low Tide - instrumental.mp3', 'Low Tide', undefined],
  ['Low Tide lyrics.txt', 'Low Tide', undefined],
  ['Low Tide (in G).mp3', 'Low Tide (in G)', undefined],
  ['99 Steps.mp3', '99 Steps', undefined],
  ['5.15 to Hull.mp3', '5.15 to Hull', undefined],
  ['01.mp3', '01', undefined],
  ['Off the Beaten Track.mp3', 'Off the Beaten Track', undefined],
  ['Cafe\u0301.txt', 'Café', undefined],
])('%s is named after its file', (fileName, title, artist) => {
  expect(resolveSongName({}, fileName)).toEqual({ title, artist });
});

test('fields take priority over the file name', () => {
  const fields = { title: 'Red Kite', artist: 'Marsh Lane' };
  expect(resolveSongName(fields, 'The Gulls - Low Tide.mp3')).toEqual(fields);
});

test('placeholder tags are ignored', () => {
  const tags = { title: 'Track 03', artist: 'Unknown Artist' };
  expect(resolveSongName(tags, 'Low Tide.mp3')).toEqual({ title: 'Low Tide' });
});

test('a title field shows that the file name has the title first', () => {
  expect(resolveSongName({ title: 'Low Tide' }, 'Low Tide - The Gulls.cho').artist).toBe(
    'The Gulls',
  );
});
