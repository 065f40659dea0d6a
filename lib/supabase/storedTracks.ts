import { AccountError } from '@/lib/account/accountError';

import type { BandConnection } from './bandClient';
import { unwrapResponse } from './serverError';

const bucket = 'audio';
const pageSize = 100;

interface StoredTrack {
  /** `<sha256>.<format>`, relative to the band's directory. */
  name: string;
  sizeBytes: number;
}

// Depending on the Storage server, `name` is a full path or relative to the listed directory.
const getBaseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** Lists every track in the band's Storage directory, across all pages. */
export async function listStoredTracks({ client, bandId }: BandConnection): Promise<StoredTrack[]> {
  const tracks: StoredTrack[] = [];
  for (let offset = 0; offset === tracks.length; offset += pageSize) {
    const page = unwrapResponse(
      await client.storage.from(bucket).list(bandId, { limit: pageSize, offset }),
    );
    tracks.push(
      ...page.map(({ name, metadata }) => ({
        name: getBaseName(name),
        sizeBytes: metadata?.size ?? 0,
      })),
    );
  }
  // Storage returns an empty list for an ended session. This RPC fails with PT401 instead.
  unwrapResponse(await client.rpc('storage_usage'));
  return tracks;
}

/**
 * Resolves once none of `names` exists on the server. Names that are already absent are ignored.
 */
export async function removeStoredTracks(
  band: BandConnection,
  names: readonly string[],
): Promise<void> {
  const unconfirmed = new Set(names);
  for (let start = 0; start < names.length; start += pageSize) {
    const paths = names.slice(start, start + pageSize).map((name) => `${band.bandId}/${name}`);
    const removed = unwrapResponse(await band.client.storage.from(bucket).remove(paths));
    for (const { name } of removed) unconfirmed.delete(getBaseName(name));
  }
  // Storage reports no error for an object that it fails to remove, so verify by listing.
  if (unconfirmed.size === 0) return;
  const remaining = await listStoredTracks(band);
  if (remaining.some(({ name }) => unconfirmed.has(name))) throw new AccountError('tracksRemain');
}
