import type { RecordKind } from '@shared/records';

import type { Entry } from '@/lib/library/entry';
import { nameOf } from '@/lib/library/names';
import { getDeletionTimeMs, getRemainingDays, isExpired } from '@/lib/library/retention';

export interface DeletedItem {
  kind: RecordKind;
  id: string;
  name: string;
  remainingDays: number;
}

type DeletedEntries = { [Kind in RecordKind]: readonly Entry<Kind>[] };

/** What can be restored, newest first. A deleted song stands for its cues and track. */
export function listDeletedItems(
  { song, lyrics, setlist, autoturn, audio }: DeletedEntries,
  nowMs: number,
): DeletedItem[] {
  const deletedSongIds = new Set(song.map(({ record }) => record.id));
  const standaloneCues = autoturn.filter(({ record }) => !deletedSongIds.has(record.songId));
  const detachedTracks = audio.filter(({ record }) => record.detachedFromSongId);

  return [...song, ...lyrics, ...setlist, ...standaloneCues, ...detachedTracks]
    .filter((entry) => !isExpired(entry, nowMs))
    .sort((first, second) => getDeletionTimeMs(second) - getDeletionTimeMs(first))
    .map((entry) => ({
      kind: entry.kind,
      id: entry.record.id,
      name: nameOf(entry.kind, entry.record),
      remainingDays: getRemainingDays(entry, nowMs),
    }));
}
