import { createTestLibrary, markAllSynced } from '@/dev/testing/createTestLibrary';
import { createMemoryTrackStore } from '@/dev/testing/memoryTrackStore';

import { moveLibrary } from './moveLibrary';

let source;
let target;
let song;
let trackHash;

beforeEach(async () => {
  const { library } = await createTestLibrary({
    songs: [{ title: 'Low Tide', pages: ['One'], track: 'tone-3s.mp3' }],
  });
  await markAllSynced(library);
  [song] = library.list('song');
  trackHash = library.list('audio')[0].hash;
  source = { library, trackStore: createMemoryTrackStore(new Map([[trackHash, new Blob(['a'])]])) };
  target = { library: (await createTestLibrary({})).library, trackStore: createMemoryTrackStore() };
});

const saveTitle = ({ library }, title) =>
  library.save([{ kind: 'song', record: { ...song, title } }]);
const listTargetTitles = () => target.library.list('song').map(({ title }) => title);

it('adds every record as a pending change', async () => {
  await moveLibrary(source, target);
  expect(target.library.pending()).toHaveLength(3);
});

it('moves the track', async () => {
  await moveLibrary(source, target);
  expect(await target.trackStore.has(trackHash)).toBe(true);
  expect(await source.trackStore.has(trackHash)).toBe(false);
});

it('keeps the source track if the copy fails', async () => {
  target.trackStore.keep = () => Promise.reject(new Error('ENOSPC'));
  await expect(moveLibrary(source, target)).rejects.toThrow('storage is full');
  expect(await source.trackStore.has(trackHash)).toBe(true);
});

it('adds a differing unsynced version as one conflict copy, also when repeated', async () => {
  await saveTitle(source, 'Source');
  await saveTitle(target, 'Target');
  await moveLibrary(source, target);
  await moveLibrary(source, target);
  expect(listTargetTitles()).toEqual(['Source (conflict)', 'Target']);
});

it('does not apply a tombstone to a live record', async () => {
  await source.library.save([{ kind: 'song', record: { ...song, deleted: true } }]);
  await saveTitle(target, 'Target');
  await moveLibrary(source, target);
  expect(listTargetTitles()).toEqual(['Target']);
});
