import type { RecordKind, RecordOf } from '@shared/records';

import { getRowKey, type Entry } from './entry';
import { appendNameSuffix, nameOf, replaceName } from './names';
import { recordHash } from './recordHash';

export function formatAsUuid(hash: string): string {
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function resolveIdCollision<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf<Kind>,
  entries: ReadonlyMap<string, Entry>,
): RecordOf<Kind> {
  const hash = recordHash(record);
  const stored = entries.get(getRowKey({ kind, record }));
  if (!stored || stored.hash === hash) return record;
  return resolveIdCollision(kind, { ...record, id: formatAsUuid(hash) }, entries);
}

/**
 * Returns the version that lost a conflict as a new record named "<name> (conflict)". Its id is
 * derived from that version's hash, so a retry or a second device creates the same record.
 * It never takes the id of a copy in `entries` that has since been edited or deleted.
 */
export function createConflictCopy<Kind extends RecordKind>(
  kind: Kind,
  losingVersion: RecordOf<Kind>,
  entries: ReadonlyMap<string, Entry>,
): RecordOf<Kind> {
  const name = appendNameSuffix(kind, nameOf(kind, losingVersion), 'conflict');
  const id = formatAsUuid(recordHash(losingVersion));
  const copy = { ...losingVersion, ...replaceName(kind, losingVersion, name) };
  return resolveIdCollision(kind, { ...copy, id, conflictOf: losingVersion.id }, entries);
}

/** The name of `copy` without " (conflict)". `original` supplies any part that was truncated. */
export function getOriginalName<Kind extends RecordKind>(
  kind: Kind,
  copy: RecordOf<Kind>,
  original: RecordOf<Kind> | undefined,
): string {
  const copyName = nameOf(kind, copy);
  const originalName = original ? nameOf(kind, original) : '';
  const isSameName = appendNameSuffix(kind, originalName, 'conflict') === copyName;
  return isSameName ? originalName : copyName.replace(/ \(conflict\)$/, '');
}
