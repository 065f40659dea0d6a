import type { RecordKind } from '@shared/records';

import { createChange, type Draft } from '@/lib/library/change';
import type { Entry } from '@/lib/library/entry';
import { songLinks } from '@/lib/library/linkUpdates';
import { isEqual } from '@/lib/library/merge';

/** Deleting a record moves each link to it from `field` to `deletedField`. */
export const linkFields: Partial<
  Record<RecordKind, readonly { field: string; deletedField: string }[]>
> = {
  song: songLinks,
  setlist: [{ field: 'songIds', deletedField: 'deletedSongs' }],
};

function getAllSongIds({ songIds, deletedSongs = [] }: Draft<'setlist'>): string[] {
  const allSongIds = [...songIds];
  for (const { songId, index } of deletedSongs) allSongIds.splice(index, 0, songId);
  return allSongIds;
}

/**
 * The fields of `version` that a user edits, with links to deleted records put back. Deleting or
 * restoring a record does not change the result, for that record or for any that links to it.
 */
export function getEditableFields(
  versionKind: RecordKind,
  version: Entry['record'],
): Record<string, unknown> {
  const { kind, record } = createChange(versionKind, version);
  const fields: Record<string, unknown> = { ...record };
  delete fields.updatedAt;
  delete fields.deleted;
  delete fields.adoptedCopyId;

  if (kind === 'song') {
    for (const { field, deletedField } of songLinks) {
      fields[field] ??= record[deletedField];
      delete fields[deletedField];
    }
  } else if (kind === 'setlist') {
    fields.songIds = getAllSongIds(record);
    delete fields.deletedSongs;
  } else if (kind === 'autoturn') {
    delete fields.songId;
    delete fields.deletedWithSong;
  } else if (kind === 'audio') {
    delete fields.deletedUpload;
  }
  return fields;
}

export function hasSameEdits(
  kind: RecordKind,
  first: Entry['record'],
  second: Entry['record'],
): boolean {
  return isEqual(getEditableFields(kind, first), getEditableFields(kind, second));
}
