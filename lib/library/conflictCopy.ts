import type { RecordKind, RecordOf } from '@shared/records';

import type { Draft } from './change';
import { appendNameSuffix, nameOf, replaceName } from './names';
import { recordHash } from './recordHash';

function formatAsUuid(hash: string): string {
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/**
 * Returns the version that lost a conflict as a new record named "<name> (conflict)". Its id is
 * derived from that version's hash, so a retry or a second device creates the same record.
 */
export function createConflictCopy<Kind extends RecordKind>(
  kind: Kind,
  losingVersion: RecordOf<Kind>,
): Draft<Kind> {
  const name = appendNameSuffix(kind, nameOf(kind, losingVersion), 'conflict');
  const id = formatAsUuid(recordHash(losingVersion));
  return { ...replaceName(kind, losingVersion, name), id, conflictOf: losingVersion.id };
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
