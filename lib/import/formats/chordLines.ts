import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isBarMark, isChord, isChordLine } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';

const TAB_WIDTH = 8;
const TOKEN = /[^\s|]+|\|/g;
/** A playing instruction after the chords, such as "(let ring)". */
const TRAILING_REMARK = /\s\([^()]{4,40}\)$/;

function getTokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

/** True if `line` holds only unbracketed chords and bar marks. "A" and "Am" can also be words. */
export function isBareChordLine(line: string): boolean {
  const tokens = getTokens(line.replace(TRAILING_REMARK, ''));
  return tokens.every((token) => isChord(token) || isBarMark(token)) && tokens.some(isChord);
}

/** True if `line` has words, and is neither a bracketed label nor a line of chords. */
export function isLyricLine(line: string): boolean {
  return /\p{L}/u.test(line) && !isBareChordLine(line) && !isChordLine(line) && !labelOf(line);
}

/** `G  D | x2` becomes `[G] [D] | x2`. */
export function bracketChords(line: string): string {
  return getTokens(line)
    .map((token) => (isChord(token) ? `[${token}]` : token))
    .join(' ');
}

/** Gives each chord in `[G D]` its own brackets, and removes those of a bar mark such as `[|]`. */
export function splitChordGroups(line: string): string {
  return line.replace(/\[([^[\]]*)\]/g, (group, content: string) =>
    getTokens(content).every((token) => isChord(token) || isBarMark(token))
      ? bracketChords(content)
      : group,
  );
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce(
      (expanded, part) => expanded + ' '.repeat(TAB_WIDTH - (expanded.length % TAB_WIDTH)) + part,
    );
}

/** A line with bar marks or a remark is an instrumental passage, which is not aligned with words. */
export function canMergeChords(chordLine: string): boolean {
  return getTokens(chordLine).every(isChord);
}

/** Inserts each chord of `chordLine` into `lyricLine` at the chord's column. */
export function mergeChords(chordLine: string, lyricLine: string): string {
  const columns = [...splitGraphemes(expandTabs(lyricLine))];
  let trailingChords = '';
  for (const { 0: chord, index } of expandTabs(chordLine).matchAll(TOKEN)) {
    if (index < columns.length) columns[index] = `[${chord}]${columns[index]}`;
    else trailingChords += ` [${chord}]`;
  }
  return columns.join('') + trailingChords;
}
