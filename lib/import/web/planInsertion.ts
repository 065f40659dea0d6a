import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import { documentOf, type LyricsBlock } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';

import { appendPages } from '@/lib/lyrics/appendPages';
import { cleanPastedText } from '@/lib/lyrics/cleanPastedText';
import { documentFromPlainText } from '@/lib/lyrics/plainText';
import { splitAtVerses } from '@/lib/lyrics/splitAtVerses';

export interface Insertion {
  blocks: LyricsBlock[];
  pageCount: number;
  /** The user-facing reason why the lyrics could not be saved with `blocks` appended. */
  problem: string | undefined;
}

/** Converts imported `text` to the blocks that will be appended to `editorBody`. */
export function planInsertion(text: string, editorBody: string, shouldSplit: boolean): Insertion {
  const { content } = documentFromPlainText(cleanPastedText(text));
  const blocks = shouldSplit ? splitAtVerses(content) : content;
  const combinedBlocks = appendPages(documentOf(editorBody)?.content ?? [], blocks);
  return {
    blocks,
    pageCount: pageRanges(blocks).length,
    problem: lyricsBodyProblem(JSON.stringify({ type: 'doc', content: combinedBlocks })),
  };
}
