import type { AudioFile, Song } from '@shared/records';

import type { Library } from '@/lib/library/library';
import { pagesOf, type LyricPage } from '@/lib/lyrics/pages';

/** A song as it stood when it was opened. Nothing saved or synced afterwards changes it. */
export interface StageSong extends Song {
  pages: readonly LyricPage[];
  /** Undefined without an auto-turn configuration. Every cue leads to a page that exists. */
  cuesMs: readonly number[] | undefined;
  audio: AudioFile | undefined;
}

export type ReadSong = (listed: Song) => StageSong;

/** Reads songs as they are now. One that was deleted during the set keeps its place in it. */
export function songReader(library: Library): ReadSong {
  return (listed) => {
    const song = library.get('song', listed.id) ?? listed;
    const pages = pagesOf(library.get('lyrics', song.lyricsId)?.body ?? '');
    return {
      ...song,
      pages,
      cuesMs: library.get('autoturn', song.autoTurnId)?.cuesMs.slice(0, pages.length - 1),
      audio: library.get('audio', song.audioFileId),
    };
  };
}
