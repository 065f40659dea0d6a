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
