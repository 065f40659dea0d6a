import { randomUUID } from 'node:crypto';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { openLibrary } from '@/lib/library/library';

import { attachmentOf, saveSong } from './saveSong';

const id = randomUUID();
const hash = 'ab'.repeat(32);
const diskFull = new Error('ENOSPC: no space left on device');
const newTrack = (fileName) => ({
  facts: { fileName, hash, sizeBytes: 900, durationMs: 3000 },
  format: 'mp3',
  uri: `cache/${fileName}`,
});

let records, library, files, trackStore;

beforeEach(async () => {
  records = memoryRecordStore();
  library = await openLibrary(records);
  files = new Map();
  trackStore = {
    has: async (key) => files.has(key),
    keep: jest.fn(async (key, _, uri) => void files.set(key, uri)),
    remove: async (key) => void files.delete(key),
    suspendCleanup: (task) => task(),
  };
});

function saveWithTrack(songId, fileName) {
  const attachment = attachmentOf(library, newTrack(fileName), randomUUID());
  const title = songId === id ? 'Low Tide' : 'Red Kite';
  const edits = { title, audioFileId: attachment.audio.id };
  return saveSong(library, trackStore, { id: songId, edits, attachment });
}

test('a new song is stored with its track, and both survive a restart', async () => {
  await saveWithTrack(id, 'tide.mp3');
  const restarted = await openLibrary(records);
  const audio = restarted.get('audio', restarted.get('song', id).audioFileId);
  expect(audio).toMatchObject(newTrack('tide.mp3').facts);
  expect(files.get(hash)).toBe('cache/tide.mp3');
});

test('edits leave the other fields as they are stored now, unknown ones too', async () => {
  const kept = { id, title: 'Low Tide', lyricsId: randomUUID(), tempo: 96 };
  await library.save([{ kind: 'song', record: { ...kept, artist: 'The Night Ferries' } }]);
  await saveSong(library, trackStore, { id, edits: { note: 'Capo 2', artist: undefined } });

  const song = (await openLibrary(records)).get('song', id);
  expect(song).toMatchObject({ ...kept, note: 'Capo 2' });
  expect(song).not.toHaveProperty('artist');
});

test('the same audio under another name shares one record and one file', async () => {
  await saveWithTrack(id, 'tide.mp3');
  await saveWithTrack(randomUUID(), 'tide copy.mp3');
  const [audio, ...others] = library.list('audio');
  expect(others).toEqual([]);
  expect(library.list('song').map((song) => song.audioFileId)).toEqual([audio.id, audio.id]);
  expect(trackStore.keep).toHaveBeenCalledTimes(1);
});

test('choosing a missing track again brings its file back', async () => {
  await saveWithTrack(id, 'tide.mp3');
  files.clear();
  await saveWithTrack(id, 'found.mp3');
  expect(files.get(hash)).toBe('cache/found.mp3');
});

test.each([
  ['file', () => trackStore.keep.mockRejectedValueOnce(diskFull)],
  ['records', () => jest.spyOn(records, 'write').mockRejectedValueOnce(diskFull)],
])('with no room for the %s nothing is stored, and the next save works', async (_, fillDisk) => {
  fillDisk();
  await expect(saveWithTrack(id, 'tide.mp3')).rejects.toThrow('storage is full');
  expect([...files, ...(await records.readAll())]).toEqual([]);

  await saveWithTrack(id, 'tide.mp3');
  expect([library.get('song', id).title, files.size]).toEqual(['Low Tide', 1]);
});

test('a failed save leaves a file that another song plays', async () => {
  await saveWithTrack(id, 'tide.mp3');
  jest.spyOn(records, 'write').mockRejectedValueOnce(diskFull);
  await expect(saveWithTrack(randomUUID(), 'tide.mp3')).rejects.toThrow('storage is full');
  expect(files.has(hash)).toBe(true);
});
