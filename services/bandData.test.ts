import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { entryFromText, entryToRow } from '@/lib/library/entry';
import { openLibrary } from '@/lib/library/library';
import { bandKey } from '@/lib/storage/bandKey';

import { removeBandData, resetSyncState } from './bandData';
import { openRecordStore } from './recordStore';
import { syncLock } from './syncLock';
import { openTrackStore } from './trackStore';

const trackHash = 'ab'.repeat(32);
const syncedBandData = { recordCount: 2, pendingCount: 0, hasTrack: true, syncState: '{}' };
const emptyBandData = { recordCount: 0, pendingCount: 0, hasTrack: false, syncState: null };

async function seedSyncedBand(localId) {
  const store = openRecordStore(localId);
  const { changes } = sampleLibrary({ songs: [{ title: 'Low Tide', pages: ['One'] }] });
  await (await openLibrary(store)).save(changes);
  const entries = (await store.readAll()).map(([, text]) => entryFromText(text));
  await store.write(entries.map((entry) => entryToRow({ ...entry, syncedHash: entry.hash })));
  await AsyncStorage.setItem(bandKey(localId, 'sync'), '{}');

  const source = new File(Paths.cache, 'picked.mp3');
  source.write('track');
  await openTrackStore(localId).keep(trackHash, 'mp3', source.uri);
}

async function readBandData(localId) {
  const store = openRecordStore(localId);
  return {
    recordCount: (await store.readAll()).length,
    pendingCount: (await openLibrary(store)).pending().length,
    hasTrack: await openTrackStore(localId).has(trackHash),
    syncState: await AsyncStorage.getItem(bandKey(localId, 'sync')),
  };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await seedSyncedBand('band');
  await seedSyncedBand('band-2');
});

it('removeBandData deletes the records, tracks and sync state', async () => {
  await removeBandData('band');
  expect(await readBandData('band')).toEqual(emptyBandData);
});

it('removeBandData cancels a running sync and deletes its last writes', async () => {
  let cancelSync;
  const cancellation = new Promise((resolve) => (cancelSync = resolve));
  const writeAfterCancellation = () => cancellation.then(() => seedSyncedBand('band'));
  const sync = syncLock.tryRun('band', writeAfterCancellation, cancelSync);

  await Promise.all([removeBandData('band'), sync]);

  expect(await readBandData('band')).toEqual(emptyBandData);
});

it('no sync starts while removeBandData runs', async () => {
  const sync = jest.fn();
  await Promise.all([removeBandData('band'), syncLock.tryRun('band', sync, jest.fn())]);
  expect(sync).not.toHaveBeenCalled();
});

it('resetSyncState keeps the data and marks every record as pending', async () => {
  await resetSyncState('band');
  expect(await readBandData('band')).toEqual({
    ...syncedBandData,
    pendingCount: 2,
    syncState: null,
  });
});

it.each([removeBandData, resetSyncState])(
  '%p does not affect a band whose id has the same prefix',
  async (operation) => {
    await operation('band');
    expect(await readBandData('band-2')).toEqual(syncedBandData);
  },
);
