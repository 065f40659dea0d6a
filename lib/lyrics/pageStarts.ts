import type { LyricsBlock } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';

/** Where each page begins in the editor: the index of the block just below its page break. */
export function pageStarts(blocks: readonly LyricsBlock[]): number[] {
  return pageRanges(blocks).map(({ first }) => {
    let start = first;
    while (blocks[start - 1]?.type === 'paragraph') start -= 1;
    return start;
  });
}
