import { getRecordPath, type AccountManifest } from '@shared/packageLayout';

import { createChange, createEntry, entryForChange } from '@/lib/library/change';
import { getRowKey, isPending, markSynced, type Entry } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { addLinkUpdates } from '@/lib/library/linkUpdates';

import { PackageFileError } from './packageError';
import type { PackageRecord } from './readRecords';

export type ImportOutcome =
  | 'added'
  | 'updated'
  | 'deleted'
  | 'identical'
  | 'notNewer'
  | 'deletedLocally'
  | 'editedLocally'
  /** A tombstone for a record that is not live on this device. */
  | 'alreadyDeleted';

export interface ImportDecision extends PackageRecord {
  outcome: ImportOutcome;
  /** The entry to write, if any. */
  entry?: Entry;
}

/** The versions that the package copied from the signed-in account, by record path. */
export type AccountVersions = AccountManifest['versionsByPath'];

type AccountVersion = AccountVersions[string];

function isNewer(incoming: Entry, local: Entry, accountVersion?: AccountVersion): boolean {
  // Revisions order the account's versions whatever the devices' clocks were.
  if (accountVersion) return accountVersion.revision > (local.syncedRevision ?? 0);
  return Date.parse(incoming.record.updatedAt) > Date.parse(local.record.updatedAt);
}

function getSkipOutcome(
  incoming: Entry,
  local: Entry,
  accountVersion?: AccountVersion,
): ImportOutcome | undefined {
  if (incoming.hash === local.hash) return 'identical';
  // Left to sync, which merges the two versions or keeps both.
  if (accountVersion && isPending(local))
    return local.record.deleted ? 'deletedLocally' : 'editedLocally';
  if (isNewer(incoming, local, accountVersion)) return undefined;
  return local.record.deleted ? 'deletedLocally' : 'notNewer';
}

/** Decides what importing `item` does. Its `updatedAt` is kept, so a repeated import is a no-op. */
export function decideImport(
  library: Library,
  item: PackageRecord,
  accountVersions: AccountVersions,
  nowMs: number,
): ImportDecision {
  const { kind, path, record } = item;
  if (library.getUnreadableReason(getRowKey(item)) === 'newerFormat') {
    throw new PackageFileError(path, 'A newer Footlines saved this item here. Update the app.');
  }

  const local = library.getEntry(kind, record.id);
  const incoming = createEntry(kind, record, local, nowMs);
  const listedVersion = accountVersions[getRecordPath(kind, record.id)];
  // The hashes differ if the file was edited after the download.
  const accountVersion = listedVersion?.hash === incoming.hash ? listedVersion : undefined;
  const entry = accountVersion ? markSynced(incoming, accountVersion) : incoming;
  const skipOutcome = local && getSkipOutcome(incoming, local, accountVersion);
  const isLiveLocally = local !== undefined && !local.record.deleted;

  if (record.deleted && !isLiveLocally) {
    const isStored = accountVersion && !skipOutcome;
    return { ...item, outcome: 'alreadyDeleted', entry: isStored ? entry : undefined };
  }
  if (skipOutcome) return { ...item, outcome: skipOutcome };
  if (record.deleted) return { ...item, outcome: 'deleted', entry };
  return { ...item, outcome: isLiveLocally ? 'updated' : 'added', entry };
}

/**
 * Returns the entries of `decisions`, plus the link updates that their deletions and restorations
 * cause. Records from the account need none, because the account holds the updated links too.
 */
export function collectEntries(
  library: Library,
  decisions: readonly ImportDecision[],
  nowMs: number,
): Entry[] {
  const entries = decisions.flatMap((decision) => decision.entry ?? []);
  const entriesByKey = new Map(entries.map((entry) => [getRowKey(entry), entry]));
  const stateChanges = entries
    .filter(isPending)
    .filter(
      ({ kind, record }) => library.getEntry(kind, record.id)?.record.deleted === !record.deleted,
    )
    .map(({ kind, record }) => createChange(kind, record));

  const linkUpdates = addLinkUpdates(library, stateChanges)
    .filter((change) => !entriesByKey.has(getRowKey(change)))
    .flatMap((change) => {
      const previous = library.getEntry(change.kind, change.record.id);
      const entry = entryForChange(change, previous, nowMs);
      return entry.hash === previous?.hash ? [] : [entry];
    });
  return [...entries, ...linkUpdates];
}
