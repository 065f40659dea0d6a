import { computeSha256 } from '@/dev/testing/computeSha256';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { createPackageDevice } from '@/dev/testing/packageDevice';
import { fixtureIds, fixtureTrack, handWrittenPackage } from '@/dev/testing/packageFixtures';
import { openLibrary } from '@/lib/library/library';

import { removeOrphanedTracks } from './removeOrphanedTracks';

test('only a file that no record holds is removed', async () => {
  const { library, task, tracksByHash, importFiles } = await createPackageDevice();
  await importFiles(handWrittenPackage);
  tracksByHash.set('orphan', new Blob());
  await removeOrphanedTracks(library, task.trackStore);
  expect([...tracksByHash.keys()]).toEqual([computeSha256(fixtureTrack)]);
});

test('the file of a tombstone is kept', async () => {
  const { library, task, tracksByHash, importFiles } = await createPackageDevice();
  await importFiles(handWrittenPackage);
  const audio = library.get('audio', fixtureIds.ferryAudio);
  await library.save([{ kind: 'audio', record: { ...audio, deleted: true } }]);
  await removeOrphanedTracks(library, task.trackStore);
  expect(tracksByHash.size).toBe(1);
});

test('the file of an import in progress is kept', async () => {
  const { library, task, tracksByHash, importFiles } = await createPackageDevice();
  const { keep } = task.trackStore;
  jest.spyOn(task.trackStore, 'keep').mockImplementation(async (...parameters) => {
    await keep(...parameters);
    await removeOrphanedTracks(library, task.trackStore);
  });
  await importFiles(handWrittenPackage);
  expect(tracksByHash.size).toBe(1);
});

test('nothing is removed while a record is unreadable', async () => {
  const readAll = async () => [['audio/1', '{"format":99}']];
  const library = await openLibrary({ ...memoryRecordStore(), readAll });
  const { task, tracksByHash } = await createPackageDevice({ library });
  tracksByHash.set('unknown', new Blob());
  await removeOrphanedTracks(library, task.trackStore);
  expect(tracksByHash.size).toBe(1);
});
