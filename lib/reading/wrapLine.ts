import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fontSizeOf, labelTracking } from './proportions';
import type { ReadLine } from './readPage';
import { faceOf, type TextWidth } from './textWidth';
import type { Marks, Syllable, Word } from './words';

export interface Setting {
  size: number;
  width: number;
  widthOf: TextWidth;
}

export interface PlacedSyllable {
  syllable: Syllable;
  /** Spaces put before it, so that its chord clears the one before. */
  padding: number;
  /** Where its chord starts, from the edge at which the row begins. */
  chordOffset: number;
}

export interface WrappedRow {
  placed: PlacedSyllable[];
  indent: number;
  /** How far its letters and chords reach. */
  width: number;
  textEnd: number;
  chordEnd: number;
}

export interface WrappedLine {
  rows: WrappedRow[];
  /** Words that are wider than a row, and so carry on in the next. */
  brokenWords: number;
}

const CHORD_GAP = 0.5;
const HANGING_INDENT = 0.8;

function emptyRow(indent: number): WrappedRow {
  return { placed: [], indent, width: 0, textEnd: indent, chordEnd: 0 };
}

export function hasChords({ placed }: WrappedRow): boolean {
  return placed.some(({ syllable }) => syllable.chord);
}

/** Breaks a line into rows no wider than `width`, with each chord over its syllable. */
export function wrapLine(line: ReadLine, { size, width, widthOf }: Setting): WrappedLine {
  const [textSize, chordSize] = [fontSizeOf(line.kind, size), fontSizeOf('chords', size)];
  const rows: WrappedRow[] = [];
  // Chords fill the gap that would tell a new line from a wrapped one, so an indent does that job.
  const isChorded = line.words.some((word) => word.some(({ chord }) => chord));
  const indent = isChorded ? size * HANGING_INDENT : 0;
  let row = emptyRow(0);
  let brokenWords = 0;

  function measure(text: string, marks: Marks): number {
    if (line.kind !== 'label') return widthOf(text, faceOf(marks)) * textSize;
    const capitals = text.toUpperCase();
    return (widthOf(capitals, faceOf(marks)) + capitals.length * labelTracking) * textSize;
  }

  /** The word as it would lie after `before`. */
  function lay(word: Word, before: WrappedRow): WrappedRow {
    let { width: reach, textEnd, chordEnd } = before;
    const placed = word.map((syllable, index) => {
      const { text, spaces, marks, chord } = syllable;
      // Inside a word the chord moves along instead, and the word stays whole.
      const shortfall = chord && index === 0 ? chordEnd - textEnd : 0;
      const padding = shortfall > 0 ? Math.ceil(shortfall / measure(' ', marks)) : 0;
      if (padding > 0) textEnd += padding * measure(' ', marks);
      const chordOffset = Math.max(textEnd, chordEnd);
      if (chord) {
        const end = chordOffset + widthOf(chord, 'plain') * chordSize;
        reach = Math.max(reach, end);
        chordEnd = end + CHORD_GAP * chordSize;
      }
      if (text) {
        textEnd += measure(text, marks);
        reach = Math.max(reach, textEnd);
      }
      textEnd += measure(spaces, marks);
      return { syllable, padding, chordOffset };
    });
    return { placed, indent: before.indent, width: reach, textEnd, chordEnd };
  }

  /** A syllable in parts that each fit a row, cut between whole characters. */
  function cut({ text, spaces, marks, chord }: Syllable): Syllable[] {
    const letters = [...splitGraphemes(text)];
    const parts: Syllable[] = [];
    const room = width - indent;
    let start = 0;
    do {
      let end = start;
      for (let used = 0; end < letters.length && used <= room; end += 1) {
        used += measure(letters[end] ?? '', marks);
      }
      // Joined letters can be wider than the same letters apart, so measure the part itself.
      const part = (): string => letters.slice(start, end).join('');
      while (end > start + 1 && measure(part(), marks) > room) end -= 1;
      parts.push({
        text: part(),
        spaces: end === letters.length ? spaces : '',
        marks,
        chord: start === 0 ? chord : undefined,
      });
      start = end;
    } while (start < letters.length);
    return parts;
  }

  function endRow(): void {
    if (row.placed.some(({ syllable }) => syllable.text || syllable.chord)) rows.push(row);
    row = emptyRow(rows.length > 0 ? indent : 0);
  }

  function add(word: Word, mayCut: boolean): void {
    let laid = lay(word, row);
    if (laid.width > width) {
      endRow();
      laid = lay(word, row);
    }
    if (laid.width > width && mayCut) {
      brokenWords += 1;
      for (const part of word.flatMap(cut)) add([part], false);
    } else {
      row.placed.push(...laid.placed);
      laid.placed = row.placed;
      row = laid;
    }
  }

  for (const word of line.words) add(word, true);
  endRow();
  return { rows, brokenWords };
}
