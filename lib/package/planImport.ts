import { getRecordPath, type AccountManifest } from '@shared/packageLayout';

import { createChange, createEntry, entryForChange } from '@/lib/library/change';
import { createConflictCopy } from '@/lib/library/conflictCopy';
import { getRowKey, isPending, markSynced, type Entry } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { addLinkUpdates } from '@/lib/library/linkUpdates';
import { hasSameEdits } from '@/lib/sync/editableFields';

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
  /** Holds the unsynced edit that `entry` replaces. */
  conflictCopy?: Entry;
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

function hasUnsyncedEdit(local: Entry): boolean {
  const { kind, record, syncedRecord } = local;
  // Two versions of an audio record describe one file, so a copy would preserve nothing.
  if (kind === 'audio' || record.deleted) return false;
  if (!isPending(local) || local.hash === local.importedHash) return false;
  return !syncedRecord || !hasSameEdits(kind, syncedRecord, record);
}

/** Returns `local` as a conflict copy if writing `incoming` over it would lose an edit. */
function copyUnsyncedEdit(
  library: Library,
  local: Entry,
  incoming: Entry,
  nowMs: number,
): Entry | undefined {
  const { kind, record } = local;
  if (!hasUnsyncedEdit(local) || hasSameEdits(kind, record, incoming.record)) return undefined;
  return createEntry(kind, createConflictCopy(kind, record, library.entries), undefined, nowMs);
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
  const entry = accountVersion
    ? markSynced(incoming, accountVersion)
    : { ...incoming, importedHash: incoming.hash };
  const skipOutcome = local && getSkipOutcome(incoming, local, accountVersion);
  const isLiveLocally = local !== undefined && !local.record.deleted;

  if (record.deleted && !isLiveLocally) {
    const isStored = accountVersion && !skipOutcome;
    return { ...item, outcome: 'alreadyDeleted', entry: isStored ? entry : undefined };
  }
  if (skipOutcome) return { ...item, outcome: skipOutcome };
  const conflictCopy = local && copyUnsyncedEdit(library, local, incoming, nowMs);
  if (record.deleted) return { ...item, outcome: 'deleted', entry, conflictCopy };
  return { ...item, outcome: isLiveLocally ? 'updated' : 'added', entry, conflictCopy };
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
  const entries = decisions
    .flatMap(({ entry, conflictCopy }) => [entry, conflictCopy])
    .filter((entry) => entry !== undefined);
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
