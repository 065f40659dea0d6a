import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordStore, StoredRow } from '@/lib/library/recordStore';
import { bandKey } from '@/lib/storage/bandKey';

import { listKeysWithPrefix } from './storageKeys';

type StoredPair = readonly [key: string, text: string | null];

const getKeyPrefix = (bandId: string): string => bandKey(bandId, 'records/');

// One row that cannot be read fails the whole `multiGet`, and must not take the others with it.
function readOneByOne(keys: readonly string[]): Promise<StoredPair[]> {
  return Promise.all(
    keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
  );
}

export function openRecordStore(bandId: string): RecordStore {
  const prefix = getKeyPrefix(bandId);
  return {
    async readAll() {
      const keys = await listKeysWithPrefix(prefix);
      const pairs = await AsyncStorage.multiGet(keys).catch(() => readOneByOne(keys));
      return pairs.map(([key, text]): StoredRow => [key.slice(prefix.length), text ?? '']);
    },
    write: (rows) => AsyncStorage.multiSet(rows.map(([key, text]) => [prefix + key, text])),
    remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
  };
}

export async function removeRecords(bandId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeysWithPrefix(getKeyPrefix(bandId)));
}
