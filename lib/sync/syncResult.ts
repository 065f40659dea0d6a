import type { RecordKind } from '@shared/records';

import { getRowKey, type Entry } from '@/lib/library/entry';
import { nameOf } from '@/lib/library/names';

export type SyncOutcome =
  | 'downloaded'
  | 'uploaded'
  | 'deletedLocally'
  | 'deletedRemotely'
  | 'merged'
  | 'conflict'
  /** The server did not accept the record, which stays pending. */
  | 'rejected'
  | 'failed';

/** What a sync did with one record. */
export interface SyncResult {
  /** The record's row key. */
  key: string;
  /** Undefined for a kind that this app version does not know. */
  kind: RecordKind | undefined;
  id: string;
  name: string;
  outcome: SyncOutcome;
  /** The reason for `rejected` or `failed`, displayed to the user. */
  message?: string;
}

export type ResultListener = (results: readonly SyncResult[]) => void;

export function createResult(
  { kind, record }: Pick<Entry, 'kind' | 'record'>,
  outcome: SyncOutcome,
  message?: string,
): SyncResult {
  const key = getRowKey({ kind, record });
  return { key, kind, id: record.id, name: nameOf(kind, record), outcome, message };
}

/** Results that need the user's attention sort first, and are not replaced by routine ones. */
const outcomePriorities: Record<SyncOutcome, number> = {
  rejected: 3,
  failed: 3,
  conflict: 2,
  merged: 1,
  downloaded: 0,
  uploaded: 0,
  deletedLocally: 0,
  deletedRemotely: 0,
};

const getPriority = ({ outcome }: SyncResult): number => outcomePriorities[outcome];

/** Returns `previous` and `added` with one result for each record, by descending priority. */
export function addResults(
  previous: readonly SyncResult[],
  added: readonly SyncResult[],
): SyncResult[] {
  const resultsByKey = new Map<string, SyncResult>();
  for (const result of [...previous, ...added]) {
    const existing = resultsByKey.get(result.key);
    if (!existing || getPriority(result) >= getPriority(existing)) {
      resultsByKey.set(result.key, result);
    }
  }
  return [...resultsByKey.values()].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
}
