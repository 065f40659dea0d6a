import type { LyricsBlock } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';

/** Inserts a copy of the page at `pageIndex` after it. Without such a page nothing changes. */
export function duplicatePage(blocks: readonly LyricsBlock[], pageIndex: number): LyricsBlock[] {
  const range = pageRanges(blocks)[pageIndex];
  if (!range) return [...blocks];
  return [...blocks.slice(0, range.last + 1), { type: 'pageBreak' }, ...blocks.slice(range.first)];
}
