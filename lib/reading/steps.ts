import { moreMarkHeight } from './proportions';
import { heightOf, type Row } from './rows';

/** The shares of a step's height that may be left empty, or repeated, to keep a line whole. */
const MAX_UNUSED = 0.35;
const MAX_REPEATED = 0.4;

/** The index after the last row that fits. One row is always taken. */
function endOfRoom(rows: readonly Row[], start: number, room: number): number {
  let end = start + 1;
  while (end < rows.length && heightOf(rows.slice(start, end + 1)) <= room) end += 1;
  return end;
}

/** Ends a step after a whole sung line where it can, so that a label stays with its words. */
function tidyEnd(rows: readonly Row[], start: number, firstNew: number, room: number): number {
  const fullEnd = endOfRoom(rows, start, room);
  for (let end = fullEnd; end > firstNew; end -= 1) {
    if (heightOf(rows.slice(start, end)) < room * (1 - MAX_UNUSED)) break;
    if (rows[end]?.startsLine && rows[end - 1]?.line.kind === 'sung') return end;
  }
  return fullEnd;
}

/** Goes back by the last line, or by its last row if it is long, but always leaves room to go on. */
function nextStart(rows: readonly Row[], start: number, end: number, room: number): number {
  let lineStart = end - 1;
  while (lineStart > start && !rows[lineStart]?.startsLine) lineStart -= 1;
  const isShort = heightOf(rows.slice(lineStart, end)) <= room * MAX_REPEATED;
  const choices = isShort ? [lineStart, end - 1] : [end - 1];
  return choices.find((from) => from > start && endOfRoom(rows, from, room) > end) ?? end;
}

/** Splits a page's rows into overlapping screenfuls. All but the last leave room for "more". */
export function stepsOf(rows: readonly Row[], height: number): Row[][] {
  const room = height - moreMarkHeight;
  const steps: Row[][] = [];
  let [start, end] = [0, 0];
  while (endOfRoom(rows, start, height) < rows.length) {
    end = tidyEnd(rows, start, end, room);
    steps.push(rows.slice(start, end));
    start = nextStart(rows, start, end, room);
  }
  return [...steps, rows.slice(start)];
}
