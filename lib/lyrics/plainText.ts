import type { LyricsBlock, LyricsDocument } from '@shared/lyricsDocument';

// Word processors write a soft line end as a vertical tab, and PDF readers a form feed.
const lineEnd = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const pageBreakLine = /^-{3,}$/;

function blockOf(line: string): LyricsBlock {
  if (pageBreakLine.test(line.trim())) return { type: 'pageBreak' };
  if (line === '') return { type: 'paragraph' };
  return { type: 'paragraph', content: [{ type: 'text', text: line }] };
}

/** Each line is kept as written, and a line of three or more hyphens is a page break. */
export function documentFromPlainText(text: string): LyricsDocument {
  return { type: 'doc', content: text.split(lineEnd).map(blockOf) };
}

/** The stored body for plain text: `bodyFromPlainText('One\n---\nTwo')` has two pages. */
export function bodyFromPlainText(text: string): string {
  return JSON.stringify(documentFromPlainText(text));
}
