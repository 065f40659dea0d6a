import type { TrackTransport } from './trackTransport';

/** Transfers Blobs, which a browser streams from disk. Node runs it in tests. */
export function createBlobTransport(hashBytes: TrackTransport['hashBytes']): TrackTransport {
  return {
    hashBytes,

    async uploadFile(object, sourceUri) {
      const source = await (await fetch(sourceUri)).blob();
      await object.uploadBlob(source.slice(0, source.size, object.contentType));
    },

    async downloadFile(object) {
      const blob = await object.downloadBlob();
      const uri = URL.createObjectURL(blob);
      return {
        uri,
        readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
