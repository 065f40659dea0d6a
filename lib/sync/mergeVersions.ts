import type { RecordKind } from '@shared/records';

import type { Entry } from '@/lib/library/entry';
import { isEqual, mergeFields } from '@/lib/library/merge';
import { serializeContent } from '@/lib/library/recordHash';

import { getEditableFields, hasSameEdits, linkFields } from './editableFields';

type Version = Entry['record'];

export interface Versions {
  /** The common ancestor. Without one, every field that differs is a conflict. */
  base: Version | undefined;
  local: Version;
  remote: Version;
}

export interface MergedVersions {
  merged: Version;
  /** The live version to save as a conflict copy; undefined if `merged` holds every edit. */
  losingVersion?: Version;
}

/** Merges both versions' edits. `preferred` supplies `deleted` and each field that both changed. */
function combineEdits(
  kind: RecordKind,
  base: Version | undefined,
  preferred: Version,
  other: Version,
): Version {
  if (!base) return preferred;
  const preferredFields = getEditableFields(kind, preferred);
  const { merged, conflictingFields } = mergeFields(
    getEditableFields(kind, base),
    preferredFields,
    getEditableFields(kind, other),
  );
  if (conflictingFields.includes('cuesMs')) merged.pageCount = preferredFields.pageCount;

  for (const { field, deletedField } of linkFields[kind] ?? []) {
    const source: Record<string, unknown> = isEqual(merged[field], preferredFields[field])
      ? preferred
      : other;
    merged[field] = source[field];
    merged[deletedField] = source[deletedField];
  }
  // A field that `other` removed is absent from `merged`, and must not come back from `preferred`.
  for (const field of Object.keys(preferredFields)) {
    if (!(field in merged)) merged[field] = undefined;
  }
  return { ...preferred, ...merged };
}

/** Equal timestamps are ordered by content, so every device picks the same winner. */
function isNewer(first: Version, second: Version): boolean {
  const differenceMs = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  return differenceMs === 0 ? serializeContent(first) > serializeContent(second) : differenceMs > 0;
}

function hasEdits(kind: RecordKind, base: Version, version: Version): boolean {
  return version.adoptedCopyId !== base.adoptedCopyId || !hasSameEdits(kind, base, version);
}

/** Adopting a conflict copy chooses every field, so it is not merged by field with another edit. */
function getFieldMergeBase(
  kind: RecordKind,
  { base, local, remote }: Versions,
): Version | undefined {
  if (!base) return undefined;
  const hasAdoption = [local, remote].some(
    (version) => version.adoptedCopyId !== base.adoptedCopyId,
  );
  return hasAdoption && hasEdits(kind, base, local) && hasEdits(kind, base, remote)
    ? undefined
    : base;
}

function isLocalWinner(kind: RecordKind, { base, local, remote }: Versions): boolean {
  if (base && !base.deleted && local.deleted !== remote.deleted) {
    // A link update is not an edit, so it does not undo a deletion however new it is.
    if (!hasEdits(kind, base, local.deleted ? remote : local)) return local.deleted;
  }
  return isNewer(local, remote);
}

/** Merges a record that changed both locally and on the server. */
export function mergeVersions(kind: RecordKind, versions: Versions): MergedVersions {
  const { local, remote } = versions;
  const base = getFieldMergeBase(kind, versions);
  const [winner, loser] = isLocalWinner(kind, versions) ? [local, remote] : [remote, local];
  const merged = winner.deleted ? winner : combineEdits(kind, base, winner, loser);
  // Two versions of an audio record describe one file, so a copy would preserve nothing.
  if (kind === 'audio' || (winner.deleted && loser.deleted)) return { merged };

  const alternative = combineEdits(kind, base, loser, winner);
  if (hasSameEdits(kind, merged, alternative)) return { merged };
  return { merged, losingVersion: { ...alternative, deleted: false, deletedWithSong: undefined } };
}
