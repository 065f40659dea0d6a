import { trackMimeTypes } from '@/lib/audio/trackFormat';
import type { TrackStore } from '@/lib/audio/trackStore';

/** A track store in memory. Like the browser's, it reads and returns `blob:` URLs. */
export function createMemoryTrackStore(blobsByHash = new Map<string, Blob>()): TrackStore {
  let suspensionCount = 0;
  return {
    has: async (hash) => blobsByHash.has(hash),

    async locate(hash) {
      const blob = blobsByHash.get(hash);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async keep(hash, format, sourceUri) {
      const bytes = await (await fetch(sourceUri)).arrayBuffer();
      blobsByHash.set(hash, new Blob([bytes], { type: trackMimeTypes[format] }));
    },

    remove: async (hash) => void blobsByHash.delete(hash),

    suspendCleanup(task) {
      suspensionCount += 1;
      return task().finally(() => {
        suspensionCount -= 1;
      });
    },

    async removeAllExcept(hashes) {
      if (suspensionCount > 0) return;
      for (const hash of blobsByHash.keys()) {
        if (!hashes.has(hash)) blobsByHash.delete(hash);
      }
    },
  };
}
