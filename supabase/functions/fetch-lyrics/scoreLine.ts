import type { PageLine } from './parseLines.ts';

const MAX_LYRIC_LINE_LENGTH = 110;
const LABEL_PATTERN = /^(\[.{1,60}]|(verse|chorus|refrain|bridge|intro|outro) ?\d?:?)$/i;
const CREDIT_PATTERN =
  /©|^(album|artist|composer|(song)?writer)\S* ?:|^(lyrics|music|words|written)( and \w+)? by\b/i;
// The singer's name before a line of a duet.
const SINGER_PREFIX_PATTERN = /^\p{L}+: /u;
// Typical of credits, dates, counters, track numbers, URLs and code.
const METADATA_PATTERN = /\d\d|[©|@=_{}›•]|:( |$|\/)| [-–] |^\P{L}*$/u;
// Three words, or four characters of a script that has no spaces.
const PHRASE_PATTERN = /\S\s+\S+\s+\S|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]{4}/u;

export function isLabel({ text }: PageLine): boolean {
  return LABEL_PATTERN.test(text);
}

export function isCredit({ text }: PageLine): boolean {
  return CREDIT_PATTERN.test(text);
}

export function isProse({ text }: PageLine): boolean {
  return text.length > MAX_LYRIC_LINE_LENGTH;
}

/** The evidence that `line` belongs to lyrics, from -1 (against) to 1 (for). */
export function scoreLine(line: PageLine): number {
  if (isProse(line)) return -1;
  // Links count for nothing rather than against, because annotated lyrics are links too.
  if (line.hasLink || line.isBoilerplate) return 0;
  if (isLabel(line)) return 1;
  if (isCredit(line) || METADATA_PATTERN.test(line.text.replace(SINGER_PREFIX_PATTERN, '')))
    return -0.5;
  const score = PHRASE_PATTERN.test(line.text) ? 1 : 0.5;
  // Menus and lists put each line in an element of its own. Few lyrics do.
  return line.block.lineCount === 1 ? score - 0.5 : score;
}
