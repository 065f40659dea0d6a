import { Directory, File, Paths } from 'expo-file-system';

import { openTrackStore } from './trackStore';

// expo-file-system's own classes run here, on the in-memory disk that it ships for tests.
const hash = 'ab'.repeat(32);
const namesIn = (band) =>
  new Directory(Paths.document, 'songs', band).list().map(({ name }) => name);

function cachedCopy() {
  const file = new File(Paths.cache, 'picked.mp3');
  file.write('the whole track');
  return file;
}

test('a kept track is found by its hash, under its true extension, once the cache is cleared', async () => {
  const source = cachedCopy();
  await openTrackStore('ferries').keep(hash, 'm4a', source.uri);
  source.delete();

  const { uri } = await openTrackStore('ferries').locate(hash);
  expect(uri).toBe(`${Paths.document.uri}songs/ferries/${hash}.m4a`);
  expect(await new File(uri).text()).toBe('the whole track');
  expect(namesIn('ferries')).toEqual([`${hash}.m4a`]);
});

test('a band neither finds nor removes the track of another', async () => {
  const [ours, theirs] = [openTrackStore('kites'), openTrackStore('herons')];
  await ours.keep(hash, 'mp3', cachedCopy().uri);
  expect(await theirs.locate(hash)).toBeNull();
  await theirs.remove(hash);
  expect(await ours.has(hash)).toBe(true);
  await ours.remove(hash);
  expect(await ours.has(hash)).toBe(false);
});

test('a copy that fills the disk leaves nothing behind, and can be tried again', async () => {
  const store = openTrackStore('gulls');
  const { uri } = cachedCopy();
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('the wh');
    throw new Error('ENOSPC');
  });
  await expect(store.keep(hash, 'mp3', uri)).rejects.toThrow('ENOSPC');
  expect(namesIn('gulls')).toEqual([]);

  await store.keep(hash, 'mp3', uri);
  expect(await store.has(hash)).toBe(true);
});

test('half a file left by a crash does not pass for the track, and is replaced', async () => {
  new File(Paths.document, 'songs', 'terns', `${hash}.part`).create({ intermediates: true });
  const store = openTrackStore('terns');
  expect(await store.has(hash)).toBe(false);
  await store.keep(hash, 'mp3', cachedCopy().uri);
  expect(namesIn('terns')).toEqual([`${hash}.mp3`]);
});

test('removeAllExcept removes whole and partial files of other hashes', async () => {
  const store = openTrackStore('swifts');
  await store.keep(hash, 'mp3', cachedCopy().uri);
  await store.keep('cd'.repeat(32), 'm4a', cachedCopy().uri);
  new File(Paths.document, 'songs', 'swifts', `${'ef'.repeat(32)}.part`).create();
  await store.removeAllExcept(new Set([hash]));
  expect(namesIn('swifts')).toEqual([`${hash}.mp3`]);
});

test('removeAllExcept removes nothing while cleanup is suspended', async () => {
  const store = openTrackStore('wrens');
  await store.suspendCleanup(async () => {
    await store.keep(hash, 'mp3', cachedCopy().uri);
    await store.removeAllExcept(new Set());
  });
  expect(await store.has(hash)).toBe(true);
});
