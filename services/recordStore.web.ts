import { clear, createStore, entries, setMany, type UseStore } from 'idb-keyval';

import type { RecordStore } from '@/lib/library/recordStore';

import { requestPersistentStorage } from './persistentStorage';

const openObjectStore = (bandId: string): UseStore =>
  createStore(`footlines-records-${bandId}`, 'records');

/** IndexedDB, because AsyncStorage is localStorage here and fills up at a few hundred songs. */
export function openRecordStore(bandId: string): RecordStore {
  const store = openObjectStore(bandId);
  return {
    readAll: () => entries<string, string>(store),
    write: (rows) =>
      setMany(
        rows.map(([key, text]) => [key, text]),
        store,
      ).then(requestPersistentStorage),
  };
}

/** Clears the object store: `deleteDatabase` would block on connections open in other tabs. */
export function removeRecords(bandId: string): Promise<void> {
  return clear(openObjectStore(bandId));
}
