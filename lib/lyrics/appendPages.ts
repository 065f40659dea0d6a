import type { LyricsBlock } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';

/** Adds `addedBlocks` on a new page after the last text line of `blocks`. */
export function appendPages(
  blocks: readonly LyricsBlock[],
  addedBlocks: readonly LyricsBlock[],
): LyricsBlock[] {
  const lastPage = pageRanges(blocks).at(-1);
  if (!lastPage) return [...addedBlocks];
  return [...blocks.slice(0, lastPage.last + 1), { type: 'pageBreak' }, ...addedBlocks];
}
