import { isBlank } from '@shared/pageRanges';

import { cleanPastedText } from '@/lib/lyrics/cleanPastedText';
import { MIN_DOUBLE_SPACED_LINE_COUNT } from '@/lib/lyrics/splitAtVerses';

import { PAGE_BREAK } from './parsedSong';

// CR CR LF is a Windows line end that was converted twice.
const LINE_END = /\r{0,2}\n|[\v\r\u0085\u2028\u2029]/;

function isDoubleSpaced(lines: readonly string[]): boolean {
  return (
    lines.filter(Boolean).length >= MIN_DOUBLE_SPACED_LINE_COUNT &&
    lines.every((line, index) => !line || !lines[index + 1])
  );
}

export function dropLeadingBlankLines(lines: readonly string[]): string[] {
  const startIndex = lines.findIndex(Boolean);
  return startIndex < 0 ? [] : lines.slice(startIndex);
}

/** Splits `text` into single-spaced lines without trailing whitespace, from the first non-blank one. */
export function splitLines(text: string): string[] {
  const allLines = cleanPastedText(text)
    .replace(/\f/g, `\n${PAGE_BREAK}\n`)
    .split(LINE_END)
    .map((line) => (isBlank(line) ? '' : line.trimEnd()));
  const lines = dropLeadingBlankLines(allLines);
  return isDoubleSpaced(lines) ? lines.filter((line, index) => line || !lines[index - 1]) : lines;
}
