import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearSyncedHashes } from '@/lib/library/clearSyncedHashes';
import { Refusal } from '@/lib/refusal';
import { bandKey } from '@/lib/storage/bandKey';
import { writeFailure } from '@/lib/storage/writeFailure';

import { clearPackageCache } from './packageCache';
import { listKeysWithPrefix } from './storageKeys';
import { openRecordStore, removeRecords } from './recordStore';
import { syncLock } from './syncLock';
import { removeTracks } from './trackStore';

export async function resetSyncState(localId: string): Promise<void> {
  try {
    await syncLock.preempt(localId, async () => {
      await AsyncStorage.removeItem(bandKey(localId, 'sync'));
      await clearSyncedHashes(openRecordStore(localId));
    });
  } catch (error) {
    throw writeFailure(error);
  }
}

/** Deletes the sync state first, so the next sync restores the records after a partial removal. */
export async function removeBandData(localId: string): Promise<void> {
  try {
    await syncLock.preempt(localId, async () => {
      await AsyncStorage.multiRemove(await listKeysWithPrefix(bandKey(localId, '')));
      await removeRecords(localId);
      await removeTracks(localId);
    });
    clearPackageCache();
  } catch (cause) {
    throw new Refusal('Some of the band’s data could not be removed from this device. Try again.', {
      cause,
    });
  }
}
