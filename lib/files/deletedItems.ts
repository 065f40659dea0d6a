import type { Entry } from '@/lib/library/entry';
import type { NamedKind } from '@/lib/library/nameRule';
import { nameOf } from '@/lib/library/names';
import { getDeletionTimeMs, getRemainingDays, isExpired } from '@/lib/library/retention';

import type { FileItem } from './links';

export interface DeletedItem extends FileItem {
  remainingDays: number;
}

type DeletedEntries = { [Kind in NamedKind]: readonly Entry<Kind>[] };

/** What can be restored, newest first. Cues are left out while their song is deleted too. */
export function listDeletedItems(
  { song, lyrics, setlist, autoturn }: DeletedEntries,
  nowMs: number,
): DeletedItem[] {
  const deletedSongIds = new Set(song.map(({ record }) => record.id));
  const standaloneCues = autoturn.filter(({ record }) => !deletedSongIds.has(record.songId));

  return [...song, ...lyrics, ...setlist, ...standaloneCues]
    .filter((entry) => !isExpired(entry, nowMs))
    .sort((first, second) => getDeletionTimeMs(second) - getDeletionTimeMs(first))
    .map((entry) => ({
      kind: entry.kind,
      id: entry.record.id,
      name: nameOf(entry.kind, entry.record),
      remainingDays: getRemainingDays(entry, nowMs),
    }));
}
