import { formatCueTime } from './cueTime';

export interface CueBounds {
  pageCount: number;
  /** Undefined when the track's length is not known, which leaves its rule unchecked. */
  durationMs: number | undefined;
}

export interface CueProblem {
  /** The cue at fault, counted from 0. Row 0 turns to page 2. */
  row: number;
  rule: 'time' | 'count' | 'track' | 'order';
  message: string;
}

type Times = readonly (number | undefined)[];

/** What is wrong with a list of cues, one problem a row. An unreadable time is undefined. */
export function cueProblems(cuesMs: Times, bounds: CueBounds): CueProblem[] {
  return cuesMs.flatMap((_, row) => problemAt(cuesMs, row, bounds) ?? []);
}

function problemAt(cuesMs: Times, row: number, bounds: CueBounds): CueProblem | undefined {
  const { pageCount, durationMs } = bounds;
  const cueMs = cuesMs[row];
  const earlierMs = cuesMs[row - 1];

  if (row >= pageCount - 1) {
    const message = `Too many cues: the lyrics end on page ${pageCount}. Remove this cue or add a page break.`;
    return { row, rule: 'count', message };
  }
  if (cueMs === undefined) {
    return { row, rule: 'time', message: 'Type a time such as 1:05.3, or seconds such as 65.' };
  }
  if (durationMs !== undefined && cueMs > durationMs) {
    const message = `This cue must fall within the track, which ends at ${formatCueTime(durationMs)}.`;
    return { row, rule: 'track', message };
  }
  if (earlierMs !== undefined && cueMs <= earlierMs) {
    const message = `Cues must be in increasing order: make this one later than ${formatCueTime(earlierMs)}.`;
    return { row, rule: 'order', message };
  }
  return undefined;
}
