import type { AutoTurnConfig, Lyrics } from '@shared/records';

import { countOf } from '@/lib/format';
import type { Library } from '@/lib/library/library';
import { pagesOf } from '@/lib/lyrics/pages';

import { cueProblems, type CueBounds } from './cueRules';

type TimedCues = Pick<AutoTurnConfig, 'cuesMs' | 'pageCount'>;

/**
 * The "check timing" rule: a user-facing reason why saved cues no longer match the lyrics or the
 * track, or undefined if they match. Fewer cues than page turns is valid by itself.
 */
export function getTimingProblem(cues: TimedCues, bounds: CueBounds): string | undefined {
  const { cuesMs, pageCount: timedPageCount = bounds.pageCount } = cues;
  if (cuesMs.length > 0 && timedPageCount !== bounds.pageCount) {
    return `The cues were timed for ${countOf(timedPageCount, 'page')}, and the lyrics now have ${bounds.pageCount}.`;
  }
  const [problem] = cueProblems(cuesMs, bounds);
  if (!problem) return undefined;
  // The schema guarantees the order of saved cues, which leaves the count and track rules.
  return problem.rule === 'count'
    ? `There are more cues than page turns: ${countOf(cuesMs.length, 'cue')} for ${countOf(bounds.pageCount, 'page')}.`
    : `The cue for page ${problem.row + 2} comes after the end of the track.`;
}

// Records are immutable, so a list of songs parses each lyrics body only once.
const pageCountCache = new WeakMap<Lyrics, number>();

export function getPageCount(lyrics: Lyrics): number {
  const pageCount = pageCountCache.get(lyrics) ?? pagesOf(lyrics.body).length;
  pageCountCache.set(lyrics, pageCount);
  return pageCount;
}

/** Applies `getTimingProblem` to `autoTurn` with the stored lyrics and track of its song. */
export function findTimingProblem(
  library: Pick<Library, 'get'>,
  autoTurn: AutoTurnConfig,
): string | undefined {
  const song = library.get('song', autoTurn.songId);
  const lyrics = library.get('lyrics', song?.lyricsId);
  // Missing lyrics are a separate problem, with a separate fix.
  if (!lyrics) return undefined;
  const durationMs = library.get('audio', song?.audioFileId)?.durationMs;
  return getTimingProblem(autoTurn, { pageCount: getPageCount(lyrics), durationMs });
}
