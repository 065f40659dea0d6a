import { Directory, File, Paths } from 'expo-file-system';

import { trackFormats } from '@/lib/audio/trackFormat';
import type { TrackStore } from '@/lib/audio/trackStore';

const getTrackDirectory = (bandId: string): Directory =>
  new Directory(Paths.document, 'songs', bandId);

/** Tracks are `songs/<band>/<hash>.<format>`: iOS picks its decoder by the extension. */
export function openTrackStore(bandId: string): TrackStore {
  const directory = getTrackDirectory(bandId);
  const storedFile = (hash: string): File | undefined =>
    trackFormats
      .map((format) => new File(directory, `${hash}.${format}`))
      .find((file) => file.exists);
  let suspensionCount = 0;

  return {
    has: async (hash) => storedFile(hash) !== undefined,

    async locate(hash) {
      const file = storedFile(hash);
      return file ? { uri: file.uri } : null;
    },

    async keep(hash, format, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      // Named only once it is whole, so that a copy cut short never passes for the track.
      const partUri = new File(directory, `${hash}.part`).uri;
      try {
        await new File(sourceUri).copy(new File(partUri), { overwrite: true });
        await new File(partUri).move(new File(directory, `${hash}.${format}`), { overwrite: true });
      } catch (error) {
        const part = new File(partUri);
        if (part.exists) part.delete();
        throw error;
      }
    },

    remove: async (hash) => storedFile(hash)?.delete(),

    suspendCleanup(task) {
      suspensionCount += 1;
      return task().finally(() => {
        suspensionCount -= 1;
      });
    },

    async removeAllExcept(hashes) {
      if (suspensionCount > 0 || !directory.exists) return;
      for (const file of directory.list()) {
        const [hash = ''] = file.name.split('.');
        if (!hashes.has(hash)) file.delete();
      }
    },
  };
}

export async function removeTracks(bandId: string): Promise<void> {
  const directory = getTrackDirectory(bandId);
  if (directory.exists) directory.delete();
}
