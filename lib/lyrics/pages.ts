import { documentOf } from '@shared/lyricsDocument';
import type { LyricColor, LyricsBlock, LyricsText } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';

export interface LyricSpan {
  text: string;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  color?: LyricColor;
}

/** An empty line between verses has no spans. */
export type LyricLine = readonly LyricSpan[];
export type LyricPage = readonly LyricLine[];

function spanOf({ text, marks = [] }: LyricsText): LyricSpan {
  const span: LyricSpan = { text };
  for (const mark of marks) {
    if (mark.type === 'lyricColor') span.color = mark.attrs.name;
    else span[mark.type] = true;
  }
  return span;
}

function lineOf(block: LyricsBlock): LyricLine {
  return block.type === 'paragraph' ? (block.content ?? []).map(spanOf) : [];
}

/** The pages that the stage shows. A body without readable words is one page with no lines. */
export function pagesOf(body: string): LyricPage[] {
  const blocks = documentOf(body)?.content ?? [];
  const pages = pageRanges(blocks).map(({ first, last }) =>
    blocks.slice(first, last + 1).map(lineOf),
  );
  return pages.length > 0 ? pages : [[]];
}

export function lineText(line: LyricLine): string {
  return line.map(({ text }) => text).join('');
}
