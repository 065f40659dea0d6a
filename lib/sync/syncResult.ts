import type { RecordKind } from '@shared/records';

import { getRowKey, type Entry } from '@/lib/library/entry';
import { compareNames, nameOf } from '@/lib/library/names';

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

/** Returns `previous` and `added` with one result for each record, unsorted. */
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
  return [...resultsByKey.values()];
}

function compareResults(first: SyncResult, second: SyncResult): number {
  return getPriority(second) - getPriority(first) || compareNames(first.name, second.name);
}

/** Returns `results` by descending priority, then by name. */
export function sortResults(results: readonly SyncResult[]): SyncResult[] {
  return [...results].sort(compareResults);
}

/** The first `maxCount` of `sortResults(results)`, with about one comparison for each result. */
export function selectFirstResults(results: readonly SyncResult[], maxCount: number): SyncResult[] {
  let selected: SyncResult[] = [];
  for (const result of results) {
    const lastSelected = selected[maxCount - 1];
    if (!lastSelected || compareResults(result, lastSelected) < 0) {
      selected = sortResults([...selected, result]).slice(0, maxCount);
    }
  }
  return selected;
}
