import { trackMimeTypes } from '@/lib/audio/trackFormat';
import type { TrackStore } from '@/lib/audio/trackStore';

/** A track store in memory. Like the browser's, it reads and returns `blob:` URLs. */
export function createMemoryTrackStore(blobsByHash = new Map<string, Blob>()): TrackStore {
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
  };
}
