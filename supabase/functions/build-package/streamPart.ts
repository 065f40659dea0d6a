import { makeZip } from 'client-zip';

import type { AuthenticatedBand } from '../_shared/authenticateBand.ts';
import {
  type AccountManifest,
  accountManifestPath,
  packageDirectories,
  songsPlaceholderPath,
} from '../_shared/packageLayout.ts';
import { splitByWeight } from '../_shared/splitByWeight.ts';
import type { PackageItem } from './planParts.ts';

type ZipEntry =
  | { name: string }
  | { name: string; input: string }
  | { name: string; input: ReadableStream<Uint8Array> };

// The ids of a batch are sent in the URL, whose length is limited.
const maxBatchCount = 150;
const maxBatchBytes = 4_000_000;

/** The minimum weight keeps a batch of small items within `maxBatchCount`. */
function getItemWeight({ jsonBytes }: PackageItem): number {
  return Math.max(jsonBytes, Math.ceil(maxBatchBytes / maxBatchCount));
}

async function fetchLyricsEntries(
  { client }: AuthenticatedBand,
  items: readonly PackageItem[],
): Promise<ZipEntry[]> {
  const ids = items.map((item) => item.id);
  const { data } = await client.from('lyrics').select('hash, record').in('id', ids).throwOnError();
  const recordsByHash = new Map(data.map(({ hash, record }) => [hash, record]));
  return items.map(({ path, hash }) => {
    if (!recordsByHash.has(hash)) throw new Error(`${path} changed while it was being streamed.`);
    return { name: path, input: JSON.stringify(recordsByHash.get(hash)) };
  });
}

async function* generateEntries(
  band: AuthenticatedBand,
  items: readonly PackageItem[],
): AsyncGenerator<ZipEntry> {
  const manifest: AccountManifest = {
    accountId: band.bandId,
    createdAt: new Date().toISOString(),
    versionsByPath: Object.fromEntries(
      items.map(({ path, hash, revision }) => [path, { hash, revision }]),
    ),
  };
  yield { name: accountManifestPath, input: JSON.stringify(manifest) };
  for (const directory of Object.values(packageDirectories)) yield { name: directory };
  if (!items.some((item) => item.kind === 'song')) yield { name: songsPlaceholderPath, input: '' };

  for (const { path, json } of items) {
    if (json !== undefined) yield { name: path, input: json };
  }
  const lyricsItems = items.filter((item) => item.kind === 'lyrics');
  for (const batch of splitByWeight(lyricsItems, maxBatchBytes, getItemWeight)) {
    yield* await fetchLyricsEntries(band, batch);
  }
  for (const track of items.flatMap((item) => item.track ?? [])) {
    const { data, error } = await band.client.storage
      .from('audio')
      .download(`${band.bandId}/${track.objectName}`)
      .asStream();
    if (error) throw error;
    yield { name: track.path, input: data };
  }
}

/**
 * An uncompressed zip of `items`, fetched only as fast as it is read. On an error the stream ends
 * without a central directory, so a partial zip is never valid.
 */
export function streamPart(
  band: AuthenticatedBand,
  items: Iterable<PackageItem>,
): ReadableStream<Uint8Array> {
  return makeZip(generateEntries(band, [...items]));
}
