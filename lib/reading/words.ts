import { LineBreaker } from 'linebreak';

import { lineText, type LyricLine, type LyricSpan } from '@/lib/lyrics/pages';

import { inlineChords } from './chords';

export type Marks = Omit<LyricSpan, 'text'>;

/** Letters in one style, under at most one chord. A chord between words has no letters. */
export interface Syllable {
  text: string;
  /** The spaces after it, which may hang past the end of a row. */
  spaces: string;
  marks: Marks;
  chord?: string;
}

/** What stays together on a row. In Chinese or Japanese that is about one character. */
export type Word = readonly Syllable[];

interface Stretch {
  text: string;
  marks: Marks;
  chord?: string;
}

/** Cuts a line wherever its style changes or a chord stands, and lifts the chords out of it. */
function stretchesOf(line: LyricLine, hideChords: boolean): Stretch[] {
  const text = lineText(line);
  const stretches: Stretch[] = [];
  let [at, spanIndex, spanStart] = [0, 0, 0];
  let chord: string | undefined;

  function takeUpTo(end: number): void {
    for (let span = line[spanIndex]; span && at < end; span = line[spanIndex]) {
      const stop = Math.min(end, spanStart + span.text.length);
      if (at < stop) {
        stretches.push({ text: text.slice(at, stop), marks: span, chord });
        [at, chord] = [stop, undefined];
      } else {
        spanStart += span.text.length;
        spanIndex += 1;
      }
    }
    if (chord) stretches.push({ text: '', marks: {}, chord });
  }

  for (const { name, start, end } of inlineChords(text)) {
    takeUpTo(start);
    [at, chord] = [end, hideChords ? undefined : name];
  }
  takeUpTo(text.length);
  return stretches;
}

export function wordsOf(line: LyricLine, hideChords: boolean): Word[] {
  const stretches = stretchesOf(line, hideChords);
  const breaker = new LineBreaker(lineText(stretches));
  const words: Syllable[][] = [];
  let [at, wordEnd] = [0, 0];

  for (const { text, marks, chord } of stretches) {
    let taken = 0;
    do {
      if (at === wordEnd) {
        words.push([]);
        if (text) wordEnd = breaker.nextBreak()?.position ?? Infinity;
      }
      const part = text.slice(taken, taken + wordEnd - at);
      const letters = part.trimEnd();
      const spaces = part.slice(letters.length);
      words.at(-1)?.push({ text: letters, spaces, marks, chord: taken === 0 ? chord : undefined });
      taken += part.length;
      at += part.length;
    } while (taken < text.length);
  }
  return words;
}
