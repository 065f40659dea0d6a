import type { Lyrics, Song } from '@shared/records';

import type { TrackStore } from '@/lib/audio/trackStore';
import { findTimingProblem } from '@/lib/cues/timingProblem';
import type { Library } from '@/lib/library/library';
import { pagesOf } from '@/lib/lyrics/pages';
import { memoizeByRecord } from '@/lib/memoizeByRecord';

export type GigProblem =
  | { type: 'missingSong'; songId: string; index: number }
  | { type: 'missingTrack'; song: Song }
  /** `lyricsId` is set when the lyrics exist but have no words. */
  | { type: 'missingLyrics'; song: Song; lyricsId?: string }
  | { type: 'missingCues'; song: Song }
  | { type: 'invalidCues'; song: Song; autoTurnId: string; reason: string };

type TrackLookup = Pick<TrackStore, 'has'>;

const hasWords = memoizeByRecord((lyrics: Lyrics) => pagesOf(lyrics.body).flat().length > 0);

/** A song without `audioFileId` is played without a track, which is not a problem. */
async function checkTrack(
  library: Library,
  trackStore: TrackLookup,
  song: Song,
): Promise<GigProblem | undefined> {
  if (song.audioFileId === undefined) return undefined;
  const audio = library.get('audio', song.audioFileId);
  // Performance cannot play an unreadable file either, so a read error counts as missing.
  const isStored = audio && (await trackStore.has(audio.hash).catch(() => false));
  return isStored ? undefined : { type: 'missingTrack', song };
}

function checkLyrics(library: Library, song: Song): GigProblem | undefined {
  const lyrics = library.get('lyrics', song.lyricsId);
  if (lyrics && hasWords(lyrics)) return undefined;
  return { type: 'missingLyrics', song, lyricsId: lyrics?.id };
}

function checkCues(library: Library, song: Song): GigProblem | undefined {
  if (song.autoTurnId === undefined) return undefined;
  const autoTurn = library.get('autoturn', song.autoTurnId);
  if (!autoTurn) return { type: 'missingCues', song };
  const reason = findTimingProblem(library, { ...autoTurn, songId: song.id });
  return reason ? { type: 'invalidCues', song, autoTurnId: autoTurn.id, reason } : undefined;
}

/** What this device lacks to perform `songIds`, in setlist order. A repeated song is checked once. */
export async function findGigProblems(
  library: Library,
  trackStore: TrackLookup,
  songIds: readonly string[],
): Promise<GigProblem[]> {
  async function checkSong(songId: string): Promise<GigProblem[]> {
    const song = library.get('song', songId);
    if (!song) return [{ type: 'missingSong', songId, index: songIds.indexOf(songId) }];
    return [
      await checkTrack(library, trackStore, song),
      checkLyrics(library, song),
      checkCues(library, song),
    ].filter((problem) => problem !== undefined);
  }

  return (await Promise.all([...new Set(songIds)].map(checkSong))).flat();
}
