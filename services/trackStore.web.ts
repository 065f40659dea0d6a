import { clear, createStore, del, delMany, get, keys, set, type UseStore } from 'idb-keyval';

import { trackMimeTypes } from '@/lib/audio/trackFormat';
import type { TrackStore } from '@/lib/audio/trackStore';

import { requestPersistentStorage } from './persistentStorage';

const openObjectStore = (bandId: string): UseStore =>
  createStore(`footlines-tracks-${bandId}`, 'tracks');

/** Blobs in IndexedDB, which a browser plays from disk without reading them into memory. */
export function openTrackStore(bandId: string): TrackStore {
  const store = openObjectStore(bandId);
  const lockName = `footlines-track-cleanup-${bandId}`;

  return {
    has: async (hash) => (await get<Blob>(hash, store)) !== undefined,

    async locate(hash) {
      const blob = await get<Blob>(hash, store);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async keep(hash, format, sourceUri) {
      const source = await (await fetch(sourceUri)).blob();
      await set(hash, new Blob([source], { type: trackMimeTypes[format] }), store);
      requestPersistentStorage();
    },

    remove: (hash) => del(hash, store),

    suspendCleanup: async (task) => navigator.locks.request(lockName, { mode: 'shared' }, task),

    async removeAllExcept(hashes) {
      await navigator.locks.request(lockName, { ifAvailable: true }, async (lock) => {
        if (!lock) return;
        const orphanedHashes = (await keys<string>(store)).filter((hash) => !hashes.has(hash));
        if (orphanedHashes.length > 0) await delMany(orphanedHashes, store);
      });
    },
  };
}

export function removeTracks(bandId: string): Promise<void> {
  return clear(openObjectStore(bandId));
}
