import type { Frame } from './proportions';
import type { ReadLine } from './readPage';
import { heightOf, setPage, type Row, type SetPage } from './rows';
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
function largestFit(setAt: (size: number) => SetPage, frame: Frame): number {
  function fits(size: number): boolean {
    const { rows, brokenWords } = setAt(size);
    if (heightOf(rows) > frame.height) return false;
    return brokenWords === 0 || brokenWords <= setAt(frame.smallest).brokenWords;
  }

  let [fitting, tooLarge] = [frame.smallest, frame.largest];
  if (fits(tooLarge)) return tooLarge;
  if (!fits(fitting)) return fitting;
  while (tooLarge - fitting > 1) {
    const middle = Math.floor((fitting + tooLarge) / 2);
    if (fits(middle)) fitting = middle;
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
  const setters = pages.map((lines) => {
    const tried: Record<number, SetPage> = {};
    return (size: number) =>
      (tried[size] ??= setPage(lines, { size, width: frame.width, widthOf }));
  });
  const sizes = steadied(setters.map((setAt) => largestFit(setAt, frame)));
  return setters.map((setAt, index) => {
    const size = sizes[index] ?? frame.smallest;
    return { size, steps: stepsOf(setAt(size).rows, frame.height) };
  });
}
