import type { LyricsBlock } from './lyricsDocument.ts';

/** The indexes of the blocks that hold a page's first and last words. */
export interface PageRange {
  first: number;
  last: number;
}

// Pasted text often carries zero-width spaces and direction marks on otherwise empty lines.
const visibleCharacter = /[^\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

export function isBlank(text: string): boolean {
  return !visibleCharacter.test(text);
}

export function blockText(block: LyricsBlock): string {
  return block.type === 'paragraph' ? (block.content ?? []).map(({ text }) => text).join('') : '';
}

/**
 * The one rule for pages, shared by the stage, the editor's numbers and the page limit.
 * A stretch without words is no page, so a leading, trailing or doubled break adds none.
 */
export function pageRanges(blocks: readonly LyricsBlock[]): PageRange[] {
  const ranges: PageRange[] = [];
  let open: PageRange | undefined;
  blocks.forEach((block, index) => {
    if (block.type === 'pageBreak') open = undefined;
    else if (isBlank(blockText(block))) return;
    else if (open) open.last = index;
    else {
      open = { first: index, last: index };
      ranges.push(open);
    }
  });
  return ranges;
}
