import { createEntry } from '@/lib/library/change';
import { createConflictCopy } from '@/lib/library/conflictCopy';
import { findVersion, getRowKey, isPending, type Entry } from '@/lib/library/entry';
import { serializeContent } from '@/lib/library/recordHash';

import type { LocalEntries } from './manifest';
import { mergeVersions } from './mergeVersions';
import type { RemoteVersion } from './remoteVersions';
import { createResult, type SyncResult } from './syncResult';

/** The length at which the server truncates a record's history. */
const maxHistoryLength = 10;

export interface Resolution {
  /** To be written atomically. */
  entries: Entry[];
  /** Undefined if the change is not visible to the user. */
  result?: SyncResult;
}

/** The hash of the newest local version that `remote` derives from; undefined if unknown. */
function findBaseHash(local: Entry, { history }: RemoteVersion): string | undefined {
  const { syncedHash, syncedRevision = 0, sentHash } = local;
  if (sentHash === undefined) return syncedHash;
  const laterVersions = history.filter(({ revision }) => revision > syncedRevision);
  if (laterVersions.some(({ hash }) => hash === sentHash)) return sentHash;
  return laterVersions.length < maxHistoryLength ? syncedHash : undefined;
}

function describeDownload(local: Entry | undefined, remote: RemoteVersion): SyncResult | undefined {
  if (!remote.record.deleted) {
    // A track is reported when its file has been downloaded.
    if (remote.kind === 'audio') return undefined;
    return createResult(remote, remote.record.conflictOf && !local ? 'conflict' : 'downloaded');
  }
  return local && !local.record.deleted ? createResult(remote, 'deletedLocally') : undefined;
}

/** Returns the entries that apply `remote` to `localEntries` without losing a local edit. */
export function resolveVersion(
  localEntries: LocalEntries,
  remote: RemoteVersion,
  nowMs: number,
): Resolution {
  const { kind, record, hash, revision } = remote;
  const local = localEntries.get(getRowKey(remote));
  const downloaded: Entry = {
    kind,
    record,
    hash,
    syncedHash: hash,
    syncedRevision: revision,
    deletedAtMs: record.deleted ? nowMs : undefined,
  };
  const download = { entries: [downloaded], result: describeDownload(local, remote) };
  if (!local || !isPending(local)) return download;
  const baseHash = findBaseHash(local, remote);
  if (baseHash === local.hash) return download;

  const { merged, losingVersion } = mergeVersions(kind, {
    base: findVersion(local, baseHash),
    local: local.record,
    remote: record,
  });
  const isRemoteKept = serializeContent(merged) === serializeContent(record);
  const entry = isRemoteKept ? downloaded : createEntry(kind, merged, downloaded, nowMs);
  if (!losingVersion) {
    if (isRemoteKept) return download;
    // A local deletion that stands is reported when it is uploaded.
    return { entries: [entry], result: merged.deleted ? undefined : createResult(entry, 'merged') };
  }

  const copyRecord = createConflictCopy(kind, losingVersion, localEntries);
  // Another device that lost with the same version may already have made this copy.
  const storedCopy = localEntries.get(getRowKey({ kind, record: copyRecord }));
  const copy = storedCopy ?? createEntry(kind, copyRecord, undefined, nowMs);
  return { entries: [entry, copy], result: createResult(copy, 'conflict') };
}
