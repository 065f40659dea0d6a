import { clear, createStore } from 'idb-keyval';

import { createJournaledRecordStore } from '@/lib/library/journaledRecordStore';
import type { RecordStore } from '@/lib/library/recordStore';

import { openIndexedDbStorage } from './indexedDbStorage';

const STORE_NAME = 'records';

const getDatabaseName = (bandId: string): string => `footlines-records-${bandId}`;

/** IndexedDB, because AsyncStorage is localStorage here and fills up at a few hundred songs. */
export function openRecordStore(bandId: string): RecordStore {
  return createJournaledRecordStore(openIndexedDbStorage(getDatabaseName(bandId), STORE_NAME));
}

/** Clears the object store: `deleteDatabase` would block on connections open in other tabs. */
export function removeRecords(bandId: string): Promise<void> {
  return clear(createStore(getDatabaseName(bandId), STORE_NAME));
}
