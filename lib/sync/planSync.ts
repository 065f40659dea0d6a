import { createEntry } from '@/lib/library/change';
import { findVersion, isPending, markSynced, omitSyncState, type Entry } from '@/lib/library/entry';

import { hasSameEdits } from './editableFields';
import type { LocalEntries, Manifest } from './manifest';
import type { ManifestEntry } from './recordServer';

export interface SyncPlan {
  /** Entries whose sync state the manifest corrects. Their records are unchanged. */
  stateUpdates: Entry[];
  /** Tombstones for records that another device deleted and the server has since purged. */
  purged: Entry[];
  /** Changed only on the server. */
  downloads: ManifestEntry[];
  /** Changed on both sides. */
  merges: { local: Entry; remote: ManifestEntry }[];
  /** Changed only on this device. */
  uploads: Entry[];
}

/** Such a tombstone is not uploaded: an audio record on the server implies that its file was sent. */
export function isUnsentTrackDeletion({ kind, record, syncedHash, sentHash }: Entry): boolean {
  if (kind !== 'audio' || !record.deleted) return false;
  // A server restore clears the sync state, but `deletedUpload` still proves that the file was sent.
  const wasFileSent = 'deletedUpload' in record && record.deletedUpload !== undefined;
  return syncedHash === undefined && sentHash === undefined && !wasFileSent;
}

/** Returns `local` with what the manifest proves about its last-synced and sent versions. */
function reconcileSyncState(
  local: Entry,
  remote: ManifestEntry | undefined,
  { since, restoredRevision, purgeRevision }: Manifest,
): Entry {
  const { hash, syncedHash, sentHash, syncedRevision = 0 } = local;
  if (remote && (remote.hash === hash || remote.hash === sentHash)) {
    const isCurrent = !isPending(local) && syncedRevision === remote.revision;
    return isCurrent ? local : markSynced(local, remote);
  }
  if (restoredRevision !== null && syncedRevision > restoredRevision) {
    // The server lost the last-synced version. A version from the backup is its ancestor.
    const isAncestor = remote && remote.revision <= restoredRevision;
    return isAncestor ? markSynced(local, remote) : omitSyncState(local);
  }
  if (!remote && isUnsentTrackDeletion(local)) return { ...local, syncedHash: hash };
  // Only a purge after the last-synced revision makes absence a deletion.
  const isMissing = since === 0 && !remote && purgeRevision <= syncedRevision;
  return isMissing && syncedHash !== undefined && !local.record.deleted
    ? omitSyncState(local)
    : local;
}

/** Whether a live entry has a change that a user made, as opposed to a link update. */
function hasLocalEdits(entry: Entry): boolean {
  if (!isPending(entry)) return false;
  const base = findVersion(entry, entry.syncedHash);
  return !base || base.deleted || !hasSameEdits(entry.kind, base, entry.record);
}

/** The tombstone is not pending: the server has no record to apply it to. */
function createPurgedEntry(local: Entry, manifest: Manifest, nowMs: number): Entry {
  const { kind, record, syncedRevision } = local;
  const isSongPurged = 'songId' in record && !manifest.entries.has(`song/${record.songId}`);
  const tombstone = { ...record, deleted: true, deletedWithSong: isSongPurged || undefined };
  const entry = createEntry(kind, tombstone, undefined, nowMs);
  return { ...entry, syncedHash: entry.hash, syncedRevision };
}

/** Compares local, last-synced and remote hashes. `nowMs` only dates the `purged` tombstones. */
export function planSync(localEntries: LocalEntries, manifest: Manifest, nowMs: number): SyncPlan {
  const plan: SyncPlan = { stateUpdates: [], purged: [], downloads: [], merges: [], uploads: [] };

  for (const [key, stored] of localEntries) {
    const remote = manifest.entries.get(key);
    const local = reconcileSyncState(stored, remote, manifest);
    if (local !== stored) plan.stateUpdates.push(local);

    // After an unconfirmed upload, the last-synced hash at a new revision can be a later edit.
    const hasRemoteChange =
      remote &&
      (remote.hash !== local.syncedHash ||
        (local.sentHash !== undefined && remote.revision !== local.syncedRevision));
    const isAbsent = manifest.since === 0 && !remote;

    if (hasRemoteChange) {
      if (isPending(local)) plan.merges.push({ local, remote });
      else plan.downloads.push(remote);
    } else if (isAbsent && !local.record.deleted && !hasLocalEdits(local)) {
      plan.purged.push(createPurgedEntry(local, manifest, nowMs));
    } else if (isPending(local)) {
      plan.uploads.push(local);
    }
  }

  for (const [key, remote] of manifest.entries) {
    if (!localEntries.has(key)) plan.downloads.push(remote);
  }
  return plan;
}
