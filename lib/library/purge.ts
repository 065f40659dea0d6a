import { recordKinds } from '@shared/records';

import type { TrackStore } from '@/lib/audio/trackStore';

import { isPending, type Entry } from './entry';
import type { Library } from './library';
import { isExpired } from './retention';

/** The expired audio tombstones that no live or restorable song links to. */
function findUnusedAudio(library: Library, nowMs: number): Set<Entry> {
  const restorableSongs = library
    .listDeletedEntries('song')
    .filter((entry) => !isExpired(entry, nowMs))
    .map((entry) => entry.record);
  const linkedIds = new Set(
    [...library.list('song'), ...restorableSongs].map((song) => song.audioFileId),
  );
  return new Set(
    library
      .listDeletedEntries('audio')
      .filter((entry) => isExpired(entry, nowMs) && !linkedIds.has(entry.record.id)),
  );
}

/** Several audio records can share a file, which is unused only when all of them are. */
function findUnusedHashes(library: Library, unusedAudio: ReadonlySet<Entry>): Set<string> {
  const hashes = new Set(library.listTombstones('audio').map((audio) => audio.hash));
  for (const audio of library.list('audio')) hashes.delete(audio.hash);
  for (const entry of library.listDeletedEntries('audio')) {
    if (!unusedAudio.has(entry)) hashes.delete(entry.record.hash);
  }
  return hashes;
}

/**
 * Frees the track files that only expired tombstones hold, then removes those tombstones. One that
 * has not been synced stays, or the next sync would bring the record back.
 */
export function purgeExpiredTombstones(
  library: Library,
  trackStore: Pick<TrackStore, 'has' | 'remove'>,
  nowMs: number,
): Promise<void> {
  return library.runExclusive(async (writer) => {
    const expiredEntries = recordKinds
      .flatMap((kind) => library.listDeletedEntries(kind))
      .filter((entry) => isExpired(entry, nowMs));
    if (expiredEntries.length === 0) return;

    // Files first: after an interruption, the tombstone is what leads the next purge to the file.
    const unusedAudio = findUnusedAudio(library, nowMs);
    for (const hash of findUnusedHashes(library, unusedAudio)) {
      if (await trackStore.has(hash)) await trackStore.remove(hash);
    }
    await writer.remove(
      expiredEntries
        .filter((entry) => !isPending(entry))
        .filter((entry) => entry.kind !== 'audio' || unusedAudio.has(entry)),
    );
  });
}
