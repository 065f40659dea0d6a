import { createStore, getMany, promisifyRequest } from 'idb-keyval';

import type { SharedStorage, StorageWrite } from '@/lib/library/journaledRecordStore';
import type { BatchListener } from '@/lib/library/recordStore';

import { newId } from './newId';
import { requestPersistentStorage } from './persistentStorage';

const READ_BATCH_SIZE = 200;

async function readInBatches(objectStore: IDBObjectStore, onBatch: BatchListener): Promise<void> {
  async function readBatch(keys: readonly IDBValidKey[]): Promise<void> {
    const range = IDBKeyRange.bound(keys[0], keys.at(-1));
    const texts = await promisifyRequest<string[]>(objectStore.getAll(range));
    onBatch(texts.map((text, index) => [String(keys[index]), text]));
  }

  // Every request is queued at once, so the browser keeps reading while `onBatch` runs.
  const allKeys = await promisifyRequest(objectStore.getAllKeys());
  const reads: Promise<void>[] = [];
  for (let offset = 0; offset < allKeys.length; offset += READ_BATCH_SIZE) {
    reads.push(readBatch(allKeys.slice(offset, offset + READ_BATCH_SIZE)));
  }
  await Promise.all(reads);
}

function applyWrites(objectStore: IDBObjectStore, writes: readonly StorageWrite[]): Promise<void> {
  for (const [key, text] of writes) {
    if (text === undefined) objectStore.delete(key);
    else objectStore.put(text, key);
  }
  // An automatic commit would first wait for the main thread to handle every request's result.
  objectStore.transaction.commit();
  return promisifyRequest(objectStore.transaction);
}

/** An IndexedDB object store. `databaseName` also names its Web Lock and its BroadcastChannel. */
export function openIndexedDbStorage(databaseName: string, storeName: string): SharedStorage {
  const store = createStore(databaseName, storeName);
  // A message also reaches the sending tab's other channels, which need not read their own write.
  const writerId = newId();

  return {
    readInBatches: (onBatch) =>
      store('readonly', (objectStore) => readInBatches(objectStore, onBatch)),
    read: (keys) => getMany<string | undefined>([...keys], store),
    runExclusive: async (task) => navigator.locks.request(databaseName, task),

    async write(writes) {
      await store('readwrite', (objectStore) => applyWrites(objectStore, writes));
      const channel = new BroadcastChannel(databaseName);
      channel.postMessage(writerId);
      channel.close();
      requestPersistentStorage();
    },

    subscribeToWrites(listener) {
      const channel = new BroadcastChannel(databaseName);
      channel.addEventListener('message', ({ data }) => {
        if (data !== writerId) listener();
      });
      // A suspended tab receives no messages.
      document.addEventListener('visibilitychange', listener);
      return (): void => {
        channel.close();
        document.removeEventListener('visibilitychange', listener);
      };
    },
  };
}
