import type { LyricsBlock } from '@shared/lyricsDocument';
import { blockText, isBlank, pageRanges } from '@shared/pageRanges';

import { labelOf } from '@/lib/reading/labels';

/** With fewer lines than this, a blank line after every line separates one-line verses. */
export const MIN_DOUBLE_SPACED_LINE_COUNT = 6;

/** The blank lines, possibly none, between two consecutive text lines of one page. */
interface Gap {
  startIndex: number;
  blankCount: number;
  isAfterLabel: boolean;
  isBeforeLabel: boolean;
}

function findGaps(blocks: readonly LyricsBlock[]): Gap[] {
  const lines = blocks.map((block, index) => ({ index, text: blockText(block) }));
  return pageRanges(blocks).flatMap(({ first, last }) => {
    const textLines = lines.slice(first, last + 1).filter(({ text }) => !isBlank(text));
    return textLines.flatMap((line, position) => {
      const nextLine = textLines[position + 1];
      if (!nextLine) return [];
      return {
        startIndex: line.index + 1,
        blankCount: nextLine.index - line.index - 1,
        isAfterLabel: labelOf(line.text) !== undefined,
        isBeforeLabel: labelOf(nextLine.text) !== undefined,
      };
    });
  });
}

/** The number of blank lines between the lines of one verse: 1 in double-spaced text. */
function getLineSpacing(blocks: readonly LyricsBlock[], gaps: readonly Gap[]): number {
  const lineCount = blocks.filter((block) => !isBlank(blockText(block))).length;
  if (lineCount < MIN_DOUBLE_SPACED_LINE_COUNT) return 0;
  return gaps
    .filter((gap) => !gap.isAfterLabel && !gap.isBeforeLabel)
    .reduce((minimum, gap) => Math.min(minimum, gap.blankCount), Infinity);
}

/**
 * Starts a page at each verse: before a label such as `[Chorus]`, and in place of blank lines that
 * exceed the line spacing. Existing page breaks stay, and a label stays with the lines below it.
 */
export function splitAtVerses(blocks: readonly LyricsBlock[]): LyricsBlock[] {
  const gaps = findGaps(blocks);
  const lineSpacing = getLineSpacing(blocks, gaps);
  const verseGaps = gaps.filter(
    (gap) => gap.isBeforeLabel || (!gap.isAfterLabel && gap.blankCount > lineSpacing),
  );

  const segments: LyricsBlock[][] = [];
  let verseStartIndex = 0;
  for (const { startIndex, blankCount } of verseGaps) {
    segments.push(blocks.slice(verseStartIndex, startIndex), [{ type: 'pageBreak' }]);
    verseStartIndex = startIndex + blankCount;
  }
  segments.push(blocks.slice(verseStartIndex));
  return segments.flat();
}
