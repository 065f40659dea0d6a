import { getRowKey } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';

import { getTransferRank, splitIntoBatches } from './batches';
import type { SyncPlan } from './planSync';
import type { ManifestEntry, RecordServer } from './recordServer';
import {
  createUnreadableResult,
  fetchVersions,
  maxDownloadBatchCount,
  type FetchedVersions,
} from './remoteVersions';
import { resolveVersion, type Resolution } from './resolveVersion';
import type { SyncResult } from './syncResult';

// A larger window parses more batches at once, which leaves less work to overlap with each commit.
const maxConcurrentRequests = 4;

export interface PulledBatch extends Omit<FetchedVersions, 'versions'> {
  recordCount: number;
  results: SyncResult[];
}

interface BatchRequest {
  response: Promise<FetchedVersions>;
  isFulfilled: boolean;
}

function observeRequest(response: Promise<FetchedVersions>): BatchRequest {
  const request = { response, isFulfilled: false };
  // A rejection is thrown when `response` is awaited, and must not count as unhandled until then.
  response.then(
    () => (request.isFulfilled = true),
    () => undefined,
  );
  return request;
}

/** Passes the versions of `remotes` to `onFetched` in dependency order, requesting ahead of it. */
export async function fetchInBatches(
  server: RecordServer,
  remotes: readonly ManifestEntry[],
  includeHistory: boolean,
  onFetched: (fetched: FetchedVersions) => Promise<void> | void,
): Promise<void> {
  const getRank = ({ kind, deleted }: ManifestEntry): number => getTransferRank(kind, deleted);
  const ordered = [...remotes].sort((first, second) => getRank(first) - getRank(second));
  const batches = splitIntoBatches(ordered, maxDownloadBatchCount, ({ sizeBytes }) => sizeBytes);

  const requests: BatchRequest[] = [];
  const fillWindow = (): void => {
    for (const batch of batches.splice(0, maxConcurrentRequests - requests.length)) {
      requests.push(observeRequest(fetchVersions(server, batch, includeHistory)));
    }
  };

  fillWindow();
  while (requests[0]) {
    await requests[0].response;
    // Batches that have already arrived are passed on together, so they share one transaction.
    const pendingIndex = requests.findIndex(({ isFulfilled }) => !isFulfilled);
    const fulfilled = requests.splice(0, pendingIndex === -1 ? requests.length : pendingIndex);
    fillWindow();
    const responses = await Promise.all(fulfilled.map(({ response }) => response));
    await onFetched({
      versions: responses.flatMap(({ versions }) => versions),
      unreadable: responses.flatMap(({ unreadable }) => unreadable),
      isOutdated: responses.some(({ isOutdated }) => isOutdated),
    });
  }
}

/** Resolves against the library under its lock, so an edit saved during the request is merged. */
function applyVersions(
  library: Library,
  { versions, unreadable, isOutdated }: FetchedVersions,
  nowMs: number,
): Promise<PulledBatch> {
  return library.runExclusive(async (writer) => {
    const resolutions: Resolution[] = [];
    const skipped: SyncResult[] = [];
    for (const version of versions) {
      const { kind, record } = version;
      // A row that a newer app version wrote may hold an edit that was never uploaded.
      if (library.getUnreadableReason(getRowKey(version)) === 'newerFormat') {
        skipped.push(createUnreadableResult({ kind, id: record.id }, record));
      } else {
        resolutions.push(resolveVersion(library.entries, version, nowMs));
      }
    }
    await writer.write(resolutions.flatMap(({ entries }) => entries));
    return {
      recordCount: versions.length + unreadable.length,
      results: resolutions.flatMap(({ result }) => result ?? []),
      unreadable: [...unreadable, ...skipped],
      isOutdated,
    };
  });
}

/** Stores the downloads and the merges of `plan`, one atomic write for each batch. */
export async function pullRecords(
  { library, server, now }: { library: Library; server: RecordServer; now: () => number },
  plan: SyncPlan,
  onBatch: (batch: PulledBatch) => void,
): Promise<void> {
  const applyBatch = async (fetched: FetchedVersions): Promise<void> =>
    onBatch(await applyVersions(library, fetched, now()));
  // Merges run last, so that they find any conflict copy that another device has already made.
  await fetchInBatches(server, plan.downloads, false, applyBatch);
  const mergeRemotes = plan.merges.map(({ remote }) => remote);
  await fetchInBatches(server, mergeRemotes, true, applyBatch);
}
