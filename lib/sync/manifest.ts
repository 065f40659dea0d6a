import { AccountError } from '@/lib/account/accountError';
import { findVersion, type Entry } from '@/lib/library/entry';

import type { ManifestEntry, ManifestPage, RecordServer } from './recordServer';

/** The server's entries after revision `since`. Absence is meaningful only when `since` is 0. */
export interface Manifest extends Omit<ManifestPage, 'entries' | 'more'> {
  since: number;
  /** By row key. */
  entries: ReadonlyMap<string, ManifestEntry>;
}

/** Passes the manifest that `countChanges` read to the next sync. */
export interface ManifestCache {
  manifest?: Manifest;
}

interface ReadOptions {
  requiredKeys?: readonly string[];
  cachedManifest?: Manifest;
}

export type LocalEntries = ReadonlyMap<string, Entry>;

export function getManifestKey({ kind, id }: Pick<ManifestEntry, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

async function readAllPages(
  server: RecordServer,
  since: number,
  knownRevision: number,
): Promise<Manifest> {
  const entries = new Map<string, ManifestEntry>();
  let page: ManifestPage | undefined;
  do {
    page = await server.readChanges(page?.revision ?? since, knownRevision);
    for (const entry of page.entries) entries.set(getManifestKey(entry), entry);
  } while (page.more);
  return { ...page, since, entries };
}

/** Reuses the entries of a complete `cachedManifest` if one request shows that they are current. */
async function readCompleteManifest(
  server: RecordServer,
  knownRevision: number,
  cachedManifest: Manifest | undefined,
): Promise<Manifest> {
  if (cachedManifest?.since === 0) {
    const { revision, purgeRevision, entries } = cachedManifest;
    const page = await server.readChanges(revision, knownRevision);
    const isCurrent = page.revision === revision && page.purgeRevision === purgeRevision;
    if (isCurrent) return { ...page, since: 0, entries };
  }
  return readAllPages(server, 0, knownRevision);
}

function countLiveEntries({ entries }: Manifest): number {
  return [...entries.values()].filter((entry) => !entry.deleted).length;
}

/** The server's `liveCount`, as implied by the last-synced versions and the changes since. */
function getExpectedLiveCount(localEntries: LocalEntries, changes: Manifest): number {
  let liveCount = countLiveEntries(changes);
  for (const [key, local] of localEntries) {
    const syncedVersion = findVersion(local, local.syncedHash);
    if (syncedVersion?.deleted === false && !changes.entries.has(key)) liveCount += 1;
  }
  return liveCount;
}

/** The highest server revision among `localEntries`; 0 if none has been synced. */
export function getHighestRevision(localEntries: LocalEntries): number {
  let highestRevision = 0;
  for (const { syncedRevision = 0 } of localEntries.values()) {
    highestRevision = Math.max(highestRevision, syncedRevision);
  }
  return highestRevision;
}

/**
 * Reads the changes after `cursor`. Reads the complete manifest instead if the server was restored,
 * purged a tombstone that this device never saw or holds records that this device has lost, or if
 * the changes omit one of `requiredKeys`.
 */
export async function readManifest(
  server: RecordServer,
  localEntries: LocalEntries,
  cursor: number,
  { requiredKeys = [], cachedManifest }: ReadOptions = {},
): Promise<Manifest> {
  const knownRevision = Math.max(cursor, getHighestRevision(localEntries));
  if (cursor > 0) {
    const changes = await readAllPages(server, cursor, knownRevision);
    const isSufficient =
      changes.restoredRevision === null &&
      changes.purgeRevision <= cursor &&
      changes.liveCount === getExpectedLiveCount(localEntries, changes) &&
      requiredKeys.every((key) => changes.entries.has(key));
    if (isSufficient) return changes;
  }

  const manifest = await readCompleteManifest(server, knownRevision, cachedManifest);
  // Absence from the complete manifest can delete a record, so a partial listing is a failed read.
  if (countLiveEntries(manifest) < manifest.liveCount) throw new AccountError('unreachable');
  return manifest;
}
