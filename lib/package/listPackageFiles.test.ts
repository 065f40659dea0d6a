import { limits } from '@shared/limits';

import { listPackageFiles } from './listPackageFiles';

const createEntry = (path, sizeBytes = 1) => ({ path, sizeBytes });
const listWithSong = (entries) => listPackageFiles([createEntry('songs/a.json'), ...entries]);
const createTracks = (count, sizeBytes) =>
  Array.from({ length: count }, (_, index) => createEntry(`audio/${index}.mp3`, sizeBytes));

test.each([
  '../a.json',
  'songs/../../a.json',
  'songs\\..\\..\\a',
  '/a.json',
  '\\a',
  'C:\\a',
  '__MACOSX/../../a',
  'songs/..',
])('rejects the path %s', (path) => {
  expect(() => listWithSong([createEntry(path)])).toThrow(`${path}: This path leads outside`);
});

test.each(['audio/Wait.. what.mp3', 'audio/...and again.mp3', 'audio/.38 Special.mp3'])(
  'accepts the track path %s',
  (path) => {
    expect(listWithSong([createEntry(path)]).trackFiles).toMatchObject([{ path }]);
  },
);

test('accepts a track of exactly the size limit', () => {
  expect(listWithSong(createTracks(1, limits.trackBytes)).trackFiles).toHaveLength(1);
});

test.each([
  ['audio/0.mp3: This file is over the 50 MB limit', createTracks(1, limits.trackBytes + 1)],
  ['lyrics/a.json: This file is over the 8 MB limit', [createEntry('lyrics/a.json', 9e6)]],
  ['over the 2 GB limit', createTracks(41, limits.trackBytes)],
  ['the limit is 60,000 files', createTracks(limits.packageEntries, 1)],
])('rejects with "%s"', (expectedMessage, entries) => {
  expect(() => listWithSong(entries)).toThrow(expectedMessage);
});
