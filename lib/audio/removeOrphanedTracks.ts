import type { Library } from '@/lib/library/library';

import type { TrackStore } from './trackStore';

/** The hashes that live audio records and audio tombstones hold. */
export function findReferencedHashes(library: Library): Set<string> {
  const records = [...library.list('audio'), ...library.listTombstones('audio')];
  return new Set(records.map((audio) => audio.hash));
}

/** Removes the files that an import stored before the app was killed and that no record holds. */
export function removeOrphanedTracks(library: Library, trackStore: TrackStore): Promise<void> {
  return library.runExclusive(async () => {
    // An unreadable row may be the only record of a file.
    if (library.unreadable.length > 0) return;
    await trackStore.removeAllExcept(findReferencedHashes(library));
  });
}
