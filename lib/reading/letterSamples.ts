import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { ReadLine } from './readPage';
import { faceOf, remembering, type Face, type TextWidth } from './textWidth';

/** A letter or word to lay out, so that its width can be read. */
export interface Sample {
  key: string;
  text: string;
  face: Face;
}

// Arabic letters change shape as they join, so their words are measured whole.
const joinedWord = /^(?=.{1,24}$).*[\u0620-\u06D3]/;

function keyOf(text: string, face: Face): string {
  return `${face} ${text}`;
}

/** For each letter of a text, something of the same width that can be measured alone. */
function standInsFor(text: string): string[] {
  if (joinedWord.test(text)) return [text];
  return [...splitGraphemes(text)].map((letter) => {
    if (letter === ' ') return '\u00A0';
    // Thousands of Chinese characters share one width, as do Korean syllables.
    if (/^[\u3400-\u9FFF]$/.test(letter) || letter === '\u3000') return '国';
    if (/^[\uAC00-\uD7A3]$/.test(letter)) return '한';
    return letter;
  });
}

/** The alphabet of some pages: about a hundred letters, however long the song is. */
export function samplesOf(pages: readonly (readonly ReadLine[])[]): Sample[] {
  const samples = new Map<string, Sample>();
  const seen = new Set<string>();

  function add(word: string, face: Face): void {
    if (seen.has(keyOf(word, face))) return;
    seen.add(keyOf(word, face));
    for (const text of [word, ' '].flatMap(standInsFor)) {
      const key = keyOf(text, face);
      samples.set(key, { key, text, face });
    }
  }

  for (const { kind, words } of pages.flat()) {
    for (const { text, spaces, marks, chord } of words.flat()) {
      add(kind === 'label' ? text.toUpperCase() : text, faceOf(marks));
      add(spaces, faceOf(marks));
      add(chord ?? '', 'plain');
    }
  }
  return [...samples.values()];
}

/** A text's width as the sum of its letters', from the samples by key. Unknown ones count wide. */
export function summedWidth(widths: ReadonlyMap<string, number>): TextWidth {
  return remembering((text, face) =>
    standInsFor(text).reduce(
      (sum, letter) => sum + (widths.get(keyOf(letter, face)) ?? letter.length),
      0,
    ),
  );
}
