import type { AutoTurnConfig, Song } from '@shared/records';

import type { Library } from '@/lib/library/library';

import { getPageCount, getTimingProblem } from './timingProblem';

export interface LinkedCues {
  song: Song;
  /** If the record has no `pageCount`, it is that of the song's stored lyrics. */
  autoTurn: AutoTurnConfig;
  /** Why the cues would not match the edited lyrics; undefined if they would. */
  timingProblem: string | undefined;
}

export interface EditedLyrics {
  lyricsId: string;
  /** A song that will be linked to the lyrics when they are saved. */
  songId?: string;
  pageCount: number;
}

/** Checks the cues of every song that uses the lyrics against their unsaved `pageCount`. */
export function checkLinkedCues(
  library: Library,
  { lyricsId, songId, pageCount }: EditedLyrics,
): LinkedCues[] {
  return library
    .list('song')
    .filter((song) => song.lyricsId === lyricsId || song.id === songId)
    .flatMap((song) => {
      const stored = library.get('autoturn', song.autoTurnId);
      if (!stored?.cuesMs.length) return [];
      const lyrics = library.get('lyrics', song.lyricsId);
      const autoTurn = {
        ...stored,
        pageCount: stored.pageCount ?? (lyrics && getPageCount(lyrics)),
      };
      const durationMs = library.get('audio', song.audioFileId)?.durationMs;
      return {
        song,
        autoTurn,
        timingProblem: getTimingProblem(autoTurn, { pageCount, durationMs }),
      };
    });
}
