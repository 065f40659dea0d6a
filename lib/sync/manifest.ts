import { findVersion, type Entry } from '@/lib/library/entry';

import type { ManifestEntry, ManifestPage, RecordServer } from './recordServer';

/** The server's entries after revision `since`. Absence is meaningful only when `since` is 0. */
export interface Manifest extends Omit<ManifestPage, 'entries' | 'more'> {
  since: number;
  /** By row key. */
  entries: ReadonlyMap<string, ManifestEntry>;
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

/** The server's `liveCount`, as implied by the last-synced versions and the changes since. */
function getExpectedLiveCount(localEntries: LocalEntries, changes: Manifest): number {
  let liveCount = [...changes.entries.values()].filter((entry) => !entry.deleted).length;
  for (const [key, local] of localEntries) {
    const syncedVersion = findVersion(local, local.syncedHash);
    if (syncedVersion?.deleted === false && !changes.entries.has(key)) liveCount += 1;
  }
  return liveCount;
}

/**
 * Reads the changes after `cursor`. Reads the complete manifest instead if the server was restored,
 * purged a tombstone that this device never saw, or holds records that this device has lost.
 */
export async function readManifest(
  server: RecordServer,
  localEntries: LocalEntries,
  cursor: number,
): Promise<Manifest> {
  let knownRevision = cursor;
  for (const { syncedRevision = 0 } of localEntries.values()) {
    knownRevision = Math.max(knownRevision, syncedRevision);
  }

  const changes = await readAllPages(server, cursor, knownRevision);
  const isSufficient =
    cursor === 0 ||
    (changes.restoredRevision === null &&
      changes.purgeRevision <= cursor &&
      changes.liveCount === getExpectedLiveCount(localEntries, changes));
  return isSufficient ? changes : readAllPages(server, 0, knownRevision);
}
