import type { PedalAction } from '@/lib/pedal/pedalMap';

interface PedalMode {
  isTwoSwitch: boolean;
  isPlaying: boolean;
}

/** A `retake` is an undo that also winds the track back, for a pedal that cannot reach the timeline. */
export type CueCommand = 'playOrPause' | 'stamp' | 'undo' | 'retake';

/** What a switch does in the Auto-turn editor. Two switches share the job of the third. */
export function cueCommandOf(
  action: PedalAction,
  { isTwoSwitch, isPlaying }: PedalMode,
): CueCommand {
  if (action === 'playStop') return 'playOrPause';
  if (action === 'next') return isTwoSwitch && !isPlaying ? 'playOrPause' : 'stamp';
  if (!isTwoSwitch) return 'undo';
  return isPlaying ? 'playOrPause' : 'retake';
}

/** Where a retake starts: the last cue before the position, or else the start of the track. */
export function retakeStartMs(cuesMs: readonly number[], positionMs: number): number {
  return Math.max(0, ...cuesMs.filter((cueMs) => cueMs < positionMs));
}

interface MarkingMoment extends PedalMode {
  /** Where the track stands while it is not playing. */
  restingMs: number;
  cuesMs: readonly number[];
  pageIndex: number;
  pageCount: number;
}

/** Says what the next press will do. */
export function markingHint(moment: MarkingMoment): string {
  const { isTwoSwitch, isPlaying, restingMs, cuesMs, pageIndex, pageCount } = moment;
  if (pageIndex >= pageCount - 1) return 'Last page: nothing left to mark';

  const page = `page ${pageIndex + 2}`;
  const mark = pageIndex < cuesMs.length ? 're-mark' : 'mark';
  if (!isPlaying) {
    if (isTwoSwitch) return `Pedal plays, then ${mark}s ${page}`;
    if ([0, ...cuesMs].includes(Math.floor(restingMs))) return `Play, then ${mark} ${page}`;
  }
  return `Pedal or corner ${mark}s ${page}`;
}
