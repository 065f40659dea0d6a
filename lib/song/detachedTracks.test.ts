import { randomUUID } from 'node:crypto';

import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { purgeExpiredTombstones } from '@/lib/library/purge';
import { restoreRecord } from '@/lib/library/restore';
import { DAY_MS } from '@/lib/library/retention';

import { attachmentOf, saveSong } from './saveSong';

let library, song, otherSong, audio, upload, storedHashes;

const trackStore = {
  has: async (hash) => storedHashes.has(hash),
  suspendCleanup: (task) => task(),
  remove: async (hash) => void storedHashes.delete(hash),
};
const linkTrack = (base, audioFileId, attachment) =>
  saveSong(library, trackStore, { id: base.id, base, edits: { audioFileId }, attachment });
const purgeAfterDays = (dayCount) =>
  purgeExpiredTombstones(library, trackStore, Date.now() + dayCount * DAY_MS);

beforeEach(async () => {
  ({ library } = await createTestLibrary({
    songs: [{ title: 'Anchor', track: 'tone-3s.mp3' }, { title: 'Beacon' }],
  }));
  [song, otherSong] = library.list('song');
  [audio] = library.list('audio');
  upload = { id: randomUUID(), fileName: 'upload.mp3', sizeBytes: 900, hash: 'ab'.repeat(32) };
  await library.save([{ kind: 'audio', record: upload }]);
  storedHashes = new Set([audio.hash, upload.hash]);
});

test('a removed track is freed after 30 days, and an unused upload is not', async () => {
  await linkTrack(song, undefined);
  await purgeAfterDays(31);
  expect([...storedHashes]).toEqual([upload.hash]);
});

test('a replaced track is freed after 30 days', async () => {
  await linkTrack(song, upload.id);
  await purgeAfterDays(31);
  expect([...storedHashes]).toEqual([upload.hash]);
});

test('a removed track keeps its file during the retention period', async () => {
  await linkTrack(song, undefined);
  await purgeAfterDays(29);
  expect(storedHashes).toContain(audio.hash);
});

test('a track that another song uses stays live', async () => {
  await linkTrack(otherSong, audio.id);
  await linkTrack(song, undefined);
  expect(library.get('audio', audio.id)).toBeDefined();
});

test('the track of a conflict copy stays live', async () => {
  await linkTrack(song, upload.id);
  await linkTrack(song, undefined);
  expect(library.get('audio', upload.id)).toBeDefined();
});

test('restoring a removed track links it to its song again', async () => {
  await linkTrack(song, undefined);
  await restoreRecord(library, 'audio', audio.id);
  expect(library.get('song', song.id).audioFileId).toBe(audio.id);
});

test('restoring a replaced track keeps the replacement linked', async () => {
  await linkTrack(song, upload.id);
  await restoreRecord(library, 'audio', audio.id);
  expect(library.get('audio', audio.id)).toBeDefined();
  expect(library.get('song', song.id).audioFileId).toBe(upload.id);
});

test('saving a link to a track that was detached meanwhile restores the track', async () => {
  await linkTrack(song, undefined);
  await linkTrack(otherSong, audio.id);
  expect(library.get('audio', audio.id)).toBeDefined();
});

test('attaching the file of a detached track reuses its record', async () => {
  await linkTrack(song, undefined);
  const attachment = attachmentOf(library, { facts: { hash: audio.hash } }, randomUUID());
  await linkTrack(otherSong, attachment.audio.id, attachment);
  expect(library.list('audio').map(({ id }) => id)).toEqual([audio.id, upload.id]);
});
