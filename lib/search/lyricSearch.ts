import type { Lyrics } from '@shared/records';

import { lineText, pagesOf } from '@/lib/lyrics/pages';
import { memoizeByRecord } from '@/lib/memoizeByRecord';

import { foldText, replacePunctuation } from './searchText';

/** Folded text in two forms, each with the line breaks of its source. */
interface TextIndex {
  /** One space between words. */
  spaced: string;
  /** No spaces. */
  compact: string;
}

export interface LyricMatcher {
  matches(lyrics: Lyrics): boolean;
  findLine(lyrics: Lyrics): string | undefined;
}

/** The lines without labels and chords such as `[Chorus]` and `[Am7]`. */
function getSungLines(lyrics: Lyrics): string[] {
  const text = pagesOf(lyrics.body).flat().map(lineText).join('\n');
  return text.replace(/\[[^[\]\n]*\]/g, '').split('\n');
}

// Cached only for the lyrics whose matched line is shown, so that the index stays small.
const getDisplayLines = memoizeByRecord(getSungLines);

function indexText(text: string): TextIndex {
  const spaced = replacePunctuation(foldText(text), ' ').replace(/[^\S\n]+/g, ' ');
  // In V8, `replace` returns a rope of one node per word, which the first search must flatten.
  return { spaced, compact: spaced.split(' ').join('') };
}

/** The searchable form of `lyrics`. Calling it early takes that work out of the first search. */
export const indexLyrics = memoizeByRecord((lyrics: Lyrics) =>
  indexText(getSungLines(lyrics).join('\n')),
);

/**
 * Matches the letters of `query` within one line, however they are spaced or punctuated there.
 * A match starts at a word, except in scripts without case, many of which do not space their words.
 */
export function createLyricMatcher(query: string): LyricMatcher {
  const letters = indexText(query.replace(/\n/g, ' ')).compact;
  const anchor = /^\p{Lu}/u.test(letters) ? '(?:^|\\s)' : '';
  // `letters` has no punctuation, so it needs no escaping.
  const pattern = new RegExp(anchor + [...letters].join(' ?'));

  function matches(lyrics: Lyrics): boolean {
    if (letters === '') return false;
    const { spaced, compact } = indexLyrics(lyrics);
    // `includes` rejects most lyrics far faster than the pattern can.
    return compact.includes(letters) && pattern.test(spaced);
  }

  function findLine(lyrics: Lyrics): string | undefined {
    if (!matches(lyrics)) return undefined;
    const indexedLines = indexLyrics(lyrics).spaced.split('\n');
    return getDisplayLines(lyrics)[indexedLines.findIndex((line) => pattern.test(line))]?.trim();
  }

  return { matches, findLine };
}
