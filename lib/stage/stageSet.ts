import type { Library } from '@/lib/library/library';

import type { StageSet } from './stageState';

export interface SetAddress {
  setlistId?: string;
  songId?: string;
}

export type SetProblem = 'unknownSetlist' | 'emptySetlist' | 'unknownSong';

/** The setlist's songs, or else the one song, or why there is nothing to perform. */
export function findSet(library: Library, address: SetAddress): StageSet | SetProblem {
  if (address.setlistId === undefined) {
    const song = library.get('song', address.songId);
    return song ? { songs: [song] } : 'unknownSong';
  }
  const setlist = library.get('setlist', address.setlistId);
  if (!setlist) return 'unknownSetlist';
  const [first, ...rest] = setlist.songIds.flatMap((id) => library.get('song', id) ?? []);
  return first ? { setlist, songs: [first, ...rest] } : 'emptySetlist';
}
