import type { Frame } from './proportions';
import type { ReadLine } from './readPage';
import { rowsOf, tryPage, type Row } from './rows';
import { stepsOf } from './steps';
import type { TextWidth } from './textWidth';

export interface FittedPage {
  size: number;
  /** The rows of each screenful; at least one. */
  steps: Row[][];
}

/** A page gives up this much of its size to match a fuller page of the same song. */
const SAME_SIZE_RATIO = 1.25;

/** The largest size at which a page fits and breaks no more words than it must. */
function largestFit(lines: readonly ReadLine[], frame: Frame, widthOf: TextWidth): number {
  const { width, height } = frame;
  const brokenAt = (size: number): number | undefined =>
    tryPage(lines, { size, width, widthOf }, height);

  let [fitting, tooLarge] = [frame.smallest, frame.largest + 1];
  if (brokenAt(frame.largest) === 0) return frame.largest;
  const unavoidable = brokenAt(fitting);
  if (unavoidable === undefined) return fitting;
  while (tooLarge - fitting > 1) {
    const middle = Math.floor((fitting + tooLarge) / 2);
    if ((brokenAt(middle) ?? Infinity) <= unavoidable) fitting = middle;
    else tooLarge = middle;
  }
  return fitting;
}

/** Brings near sizes down to the smallest of them: 36, 31, 34, 20 become 31, 31, 31, 20. */
function steadied(sizes: readonly number[]): number[] {
  const shared = new Map<number, number>();
  let current = 0;
  for (const size of [...sizes].sort((a, b) => a - b)) {
    if (size > current * SAME_SIZE_RATIO) current = size;
    shared.set(size, current);
  }
  return sizes.map((size) => shared.get(size) ?? size);
}

/** Lays out every page of a song, so that a turn has only to draw. */
export function fitSong(
  pages: readonly (readonly ReadLine[])[],
  frame: Frame,
  widthOf: TextWidth,
): FittedPage[] {
  const sizes = steadied(pages.map((lines) => largestFit(lines, frame, widthOf)));
  return sizes.map((size, index) => {
    const rows = rowsOf(pages[index] ?? [], { size, width: frame.width, widthOf });
    return { size, steps: stepsOf(rows, frame.height) };
  });
}
