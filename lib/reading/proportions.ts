import type { LineKind, ReadLine } from './readPage';

export interface Box {
  width: number;
  height: number;
}

/** The room for words, and the sizes that they may take in it. */
export interface Frame extends Box {
  largest: number;
  /** The readable floor. A page that is too long at this size is shown in steps. */
  smallest: number;
}

export const labelTracking = 0.06;
export const moreMarkHeight = 32;

const READABLE_SIZE = 20;
const PREVIEW_SIZE = 18;

/** The device's text size can enlarge lyrics as far as it does the app's other text. */
function enlargement(systemScale: number): number {
  return Math.min(Math.max(1, systemScale), 2);
}

export function previewSize(systemScale: number): number {
  return Math.round(PREVIEW_SIZE * enlargement(systemScale));
}

export function fontSizeOf(kind: LineKind, size: number): number {
  if (kind === 'sung') return size;
  const small = kind === 'label' ? Math.max(12, size * 0.42) : Math.max(13, size * 0.5);
  return Math.min(size, Math.round(small));
}

export function rowHeightOf({ kind, tall }: Pick<ReadLine, 'kind' | 'tall'>, size: number): number {
  return Math.ceil(fontSizeOf(kind, size) * (tall ? 1.5 : 1.18));
}

/** The rows of one line touch, so this gap is what tells a new line from a wrapped one. */
export function gapBetween(above: ReadLine, line: ReadLine, size: number): number {
  if (line.opensVerse) return Math.round(size * 1.15);
  if (line.kind === 'label') return Math.round(size * 0.8);
  if (above.kind !== 'sung') return Math.round(size * (above.kind === 'label' ? 0.35 : 0.15));
  // Small text is on a crowded page, which has better uses for the height.
  return Math.round(size * Math.min(0.55, 0.2 + size / 100));
}

export function marginsOf({ width, height }: Box): { side: number; top: number; bottom: number } {
  const top = Math.round(Math.min(width, height) * 0.015);
  return { side: Math.round(width * 0.052), top, bottom: 2 * top };
}

/** `fontScale` is the band's setting, and `systemScale` the device's own text size. */
export function frameOf(box: Box, fontScale: number, systemScale: number): Frame {
  const { side, top, bottom } = marginsOf(box);
  const [width, height] = [box.width - 2 * side, box.height - top - bottom];
  // A larger screen stands further away: 24 on a phone and 33 on a small tablet, at scale 1.
  const base = 7 + Math.sqrt(box.width * box.height) / 28.5;
  const system = enlargement(systemScale);
  const largest = Math.round(Math.max(READABLE_SIZE, base * fontScale) * system);
  const readable = Math.max(READABLE_SIZE * system, largest / 2);
  // Even in a sliver of a window, the tallest row and its chords must fit above the "more" mark.
  const oneRow = (height - moreMarkHeight) / 3;
  return { width, height, largest, smallest: Math.max(1, Math.floor(Math.min(readable, oneRow))) };
}
