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
  ['101 - The Gulls - Low Tide.mp3', 'Low Tide', 'The Gulls'],
  ['150. Low Tide.txt', 'Low Tide', undefined],
  ['The Gulls - Harbour - 03 - Low Tide.mp3', 'Low Tide', 'The Gulls'],
  ['Low Tide lyrics - Copy (2).txt', 'Low Tide', undefined],
  ['Low Tide copy.txt', 'Low Tide', undefined],
  ['Carbon Copy.txt', 'Carbon Copy', undefined],
  ['Low Tide.lrc.txt', 'Low Tide', undefined],
  ['Low Tide - Live.mp3', 'Low Tide - Live', undefined],
  ['Low Tide - F#m.txt', 'Low Tide - F#m', undefined],
  ['The Gulls - Low Tide - 2011 Remaster.mp3', 'Low Tide - 2011 Remaster', 'The Gulls'],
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
