import type { Lyrics } from '@shared/records';

import { lineText, pagesOf } from '@/lib/lyrics/pages';
import { memoizeByRecord } from '@/lib/memoizeByRecord';

import { foldText, replacePunctuation } from './searchText';

interface TextIndex {
  /** The folded text with its line breaks, without spaces or punctuation. */
  letters: string;
  /** 1 at each offset of `letters` where a word starts. */
  wordStartFlags: Uint8Array;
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
  const words = replacePunctuation(foldText(text), ' ').match(/\S+|\n/g) ?? [];
  const letters = words.join('');
  const wordStartFlags = new Uint8Array(letters.length);
  let offset = 0;
  for (const word of words) {
    wordStartFlags[offset] = 1;
    offset += word.length;
  }
  return { letters, wordStartFlags };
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
  const queryLetters = indexText(query.replace(/\n/g, ' ')).letters;
  const needsWordStart = /^\p{Lu}/u.test(queryLetters);

  /** The offset of the first match in the index of `lyrics`, or -1. */
  function findOffset(lyrics: Lyrics): number {
    if (queryLetters === '') return -1;
    const { letters, wordStartFlags } = indexLyrics(lyrics);
    let offset = letters.indexOf(queryLetters);
    while (needsWordStart && offset !== -1 && !wordStartFlags[offset]) {
      offset = letters.indexOf(queryLetters, offset + 1);
    }
    return offset;
  }

  function findLine(lyrics: Lyrics): string | undefined {
    const offset = findOffset(lyrics);
    if (offset === -1) return undefined;
    const lineIndex = indexLyrics(lyrics).letters.slice(0, offset).split('\n').length - 1;
    return getDisplayLines(lyrics)[lineIndex]?.trim();
  }

  return { matches: (lyrics) => findOffset(lyrics) !== -1, findLine };
}
