import { describeTrack } from './describeTrack';

const track = { sizeBytes: 4_404_019, songs: [], deletedSongs: [] };
const songs = [{ title: 'Low Tide' }];

test.each([
  ['4.2 MB · 3:42 · “Low Tide”', { audio: { durationMs: 222_000 }, songs }],
  ['4.2 MB · No song yet', {}],
  ['4.2 MB · Its song was deleted', { deletedSongs: songs }],
  ['4.2 MB · Removed from its song', { audio: { deleted: true, detachedFromSongId: 'song' } }],
])('describes a track as "%s"', (expected, fields) => {
  expect(describeTrack({ ...track, ...fields })).toBe(expected);
});
