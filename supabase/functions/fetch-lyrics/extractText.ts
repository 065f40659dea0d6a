import type { WebPage } from '../_shared/webPageProtocol.ts';
import { findLyrics } from './findLyrics.ts';
import { parseLines } from './parseLines.ts';
import type { PageContent } from './readResponse.ts';

/** Converts a page to plain text, and locates its likely lyrics. */
export function extractText(content: PageContent): Omit<WebPage, 'url'> {
  const pageLines = parseLines(content);
  const lyricLines = findLyrics(pageLines);
  const textLines: string[] = [];
  const lyricLineIndexes: number[] = [];
  for (const line of pageLines) {
    if (line.startsVerse && textLines.length > 0) textLines.push('');
    if (lyricLines.has(line)) lyricLineIndexes.push(textLines.length);
    textLines.push(line.text);
  }
  return { text: textLines.join('\n'), lyricLineIndexes };
}
