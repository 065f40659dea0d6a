import { createStore, entries, setMany } from 'idb-keyval';

import type { RecordStore } from '@/lib/library/recordStore';

import { requestPersistentStorage } from './persistentStorage';

/** IndexedDB, because AsyncStorage is localStorage here and fills up at a few hundred songs. */
export function openRecordStore(bandId: string): RecordStore {
  const store = createStore(`footlines-records-${bandId}`, 'records');
  return {
    readAll: () => entries<string, string>(store),
    write: (rows) =>
      setMany(
        rows.map(([key, text]) => [key, text]),
        store,
      ).then(requestPersistentStorage),
  };
}
