import type { Setlist, Song } from '@shared/records';

import { memoizeByRecord } from '@/lib/memoizeByRecord';

import type { Library } from './library';

/** Indexes a list by the ids that its records refer to, once for each version of the list. */
function createReverseIndex<Item>(
  getReferencedIds: (record: Item) => readonly (string | undefined)[],
): (records: readonly Item[]) => Map<string, Item[]> {
  return memoizeByRecord((records: readonly Item[]) => {
    const recordsById = new Map<string, Item[]>();
    for (const record of records) {
      for (const id of new Set(getReferencedIds(record))) {
        if (id === undefined) continue;
        const referrers = recordsById.get(id) ?? [];
        referrers.push(record);
        recordsById.set(id, referrers);
      }
    }
    return recordsById;
  });
}

const indexSetlistsBySong = createReverseIndex((setlist: Setlist) => setlist.songIds);

const songIndexes = {
  lyrics: createReverseIndex((song: Song) => [song.lyricsId]),
  autoturn: createReverseIndex((song: Song) => [song.autoTurnId]),
  audio: createReverseIndex((song: Song) => [song.audioFileId]),
};

/** The live setlists that contain the song, A to Z. */
export function findSetlistsWithSong(library: Library, songId: string): readonly Setlist[] {
  return indexSetlistsBySong(library.list('setlist')).get(songId) ?? [];
}

/** The live songs that link to the record, A to Z. */
export function findSongsUsing(
  library: Library,
  kind: keyof typeof songIndexes,
  id: string,
): readonly Song[] {
  return songIndexes[kind](library.list('song')).get(id) ?? [];
}
