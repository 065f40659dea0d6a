import type { TrackStore } from './trackStore';

/** The hashes of those `tracks` whose file is on this device. */
export async function findStoredHashes(
  trackStore: Pick<TrackStore, 'has'>,
  tracks: readonly { hash: string }[],
): Promise<Set<string>> {
  const hashes = [...new Set(tracks.map(({ hash }) => hash))];
  const isStored = await Promise.all(hashes.map((hash) => trackStore.has(hash)));
  return new Set(hashes.filter((_, index) => isStored[index]));
}
