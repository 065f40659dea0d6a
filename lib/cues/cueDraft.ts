import { formatCueTime, parseCueTime } from './cueTime';

/** `text` shows tenths; `ms` keeps the exact time, and is undefined while the text is not a time. */
export interface DraftCue {
  text: string;
  ms: number | undefined;
}

type Rows = readonly DraftCue[];

export interface CueDraft {
  rows: Rows;
  /** The draft that one undo brings back. */
  before?: CueDraft;
  /** The row that was typed in last, so that a run of keystrokes is undone as one. */
  typedRow?: number;
}

type RowsEdit =
  | { type: 'stamp'; positionMs: number }
  | { type: 'type'; row: number; text: string }
  | { type: 'nudge'; row: number; byMs: number }
  | { type: 'shift'; byMs: number }
  | { type: 'add' }
  | { type: 'remove'; row: number }
  | { type: 'clear' };

export type CueEdit = RowsEdit | { type: 'undo' } | { type: 'reset'; cuesMs: readonly number[] };

function cueAt(ms: number): DraftCue {
  return { text: formatCueTime(ms), ms };
}

function moved(cue: DraftCue, byMs: number): DraftCue {
  return cue.ms === undefined ? cue : cueAt(Math.max(cue.ms + byMs, 0));
}

export function draftOfCues(cuesMs: readonly number[]): CueDraft {
  return { rows: cuesMs.map(cueAt) };
}

/** The times of the rows that hold one. */
export function timesOf(rows: Rows): number[] {
  return rows.flatMap(({ ms }) => ms ?? []);
}

export function differsFrom(rows: Rows, cuesMs: readonly number[]): boolean {
  return rows.length !== cuesMs.length || rows.some(({ ms }, row) => ms !== cuesMs[row]);
}

/** The row that a stamp writes: the one after the last cue reached, counting rows without a time. */
function getStampRowIndex(rows: Rows, stampMs: number): number {
  return rows.findLastIndex(({ ms }) => ms !== undefined && ms <= stampMs) + 1;
}

/** Why a press at this position marks nothing; undefined when it does. */
export function stampProblem(
  rows: Rows,
  positionMs: number,
  pageCount: number,
): string | undefined {
  const cuesMs = timesOf(rows);
  const stampMs = Math.floor(positionMs);
  if (stampMs === 0) return 'Play the track, then press where each page should turn.';
  if (getStampRowIndex(rows, stampMs) >= pageCount - 1) {
    return 'This is the last page, so there is no turn left to mark.';
  }
  return cuesMs.includes(stampMs)
    ? 'There is a cue here already. Play on to mark the next.'
    : undefined;
}

/** Why the cues cannot all move this far; undefined when they can. */
export function shiftProblem(rows: Rows, byMs: number): string | undefined {
  if (byMs === 0) return 'Type a number of seconds above 0, such as 0.5.';
  const firstMs = Math.min(...timesOf(rows));
  if (firstMs + byMs >= 0) return undefined;
  return `The first cue is at ${formatCueTime(firstMs)}, so it cannot move that much earlier.`;
}

function editRows(rows: Rows, edit: RowsEdit): Rows {
  switch (edit.type) {
    case 'stamp': {
      // The turn out of the page in view: a new cue, or the coming one brought forward.
      const stampMs = Math.floor(edit.positionMs);
      const row = getStampRowIndex(rows, stampMs);
      return [...rows.slice(0, row), cueAt(stampMs), ...rows.slice(row + 1)];
    }
    case 'type': {
      const typed = { text: edit.text, ms: parseCueTime(edit.text) };
      return rows.map((cue, row) => (row === edit.row ? typed : cue));
    }
    case 'nudge':
      return rows.map((cue, row) => (row === edit.row ? moved(cue, edit.byMs) : cue));
    case 'shift':
      return rows.map((cue) => moved(cue, edit.byMs));
    case 'add':
      return [...rows, { text: '', ms: undefined }];
    case 'remove':
      return rows.filter((_, row) => row !== edit.row);
    case 'clear':
      return [];
  }
}

export function editCueDraft(draft: CueDraft, edit: CueEdit): CueDraft {
  if (edit.type === 'undo') return draft.before ?? draft;
  if (edit.type === 'reset') return draftOfCues(edit.cuesMs);
  const typedRow = edit.type === 'type' ? edit.row : undefined;
  const isStillTyping = typedRow !== undefined && typedRow === draft.typedRow;
  const before = isStillTyping ? draft.before : { rows: draft.rows, before: draft.before };
  return { rows: editRows(draft.rows, edit), before, typedRow };
}
