import type { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import type { Library } from '@/lib/library/library';
import { recordHash } from '@/lib/library/recordHash';

function getLiveHashes(library: Library): Map<string, string> {
  const liveEntries = [...library.entries].filter(([, { record }]) => !record.deleted);
  return new Map(liveEntries.map(([key, { record }]) => [key, recordHash(record)]));
}

/** Compares the live records of `library` with the server's live hashes, by row key. */
export function findDivergence(library: Library, expected: ReadonlyMap<string, string>): string[] {
  const actual = getLiveHashes(library);
  return [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((key) => actual.get(key) !== expected.get(key))
    .map((key) => `${key} differs from the server.`);
}

export async function findBrokenLinks({ library, trackStore }: SyncTestDevice): Promise<string[]> {
  const errors: string[] = [];
  for (const { id, songIds } of library.list('setlist')) {
    if (songIds.some((songId) => library.getTombstone('song', songId))) {
      errors.push(`Setlist ${id} contains a deleted song.`);
    }
  }
  for (const { id, lyricsId, autoTurnId, audioFileId } of library.list('song')) {
    if (library.getTombstone('lyrics', lyricsId) ?? library.getTombstone('autoturn', autoTurnId)) {
      errors.push(`Song ${id} links to deleted lyrics or cues.`);
    }
    const audio = library.get('audio', audioFileId);
    if (audioFileId && !(audio && (await trackStore.has(audio.hash)))) {
      errors.push(`Song ${id} lacks its track.`);
    }
  }
  return errors;
}
