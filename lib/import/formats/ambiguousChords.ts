import { inlineChords, isChord, isChordLine } from '@/lib/reading/chords';

import { isBareChordLine, isLyricLine } from './chordLines';

/** Chord names that are also sung as words. */
const CHORD_WORDS = ['A', 'Am', 'E', 'Em', 'Hm'];
const SINGLE_LETTER = /^\s*\p{L}$/u;

const isChordWord = (line: string): boolean => CHORD_WORDS.includes(line.trim());
const isSingleLetter = (line = ''): boolean => SINGLE_LETTER.test(line);
const getIndentation = (line: string): number => line.search(/\S/);
const countDistinct = (lines: readonly string[]): number => new Set(lines).size;

/** Returns the lines of bare chords, except consecutive letters among lyrics, which spell a word. */
function findChordCandidates(verse: readonly string[]): string[] {
  const hasLyrics = verse.some(isLyricLine);
  return verse.filter((line, index) => {
    const isSpelled =
      hasLyrics &&
      isSingleLetter(line) &&
      (isSingleLetter(verse[index - 1]) || isSingleLetter(verse[index + 1]));
    return isBareChordLine(line) && !isSpelled;
  });
}

/** True if `verses` have one unambiguous line of bare chords, or several different ambiguous ones. */
export function isChordSheet(verses: readonly string[][]): boolean {
  const candidatesByVerse = verses.map(findChordCandidates);
  const candidates = candidatesByVerse.flat();
  // One "A" and one "Am" are evidence of chords only when they share a verse.
  return candidates.length === 2 && candidates.every(isChordWord)
    ? candidatesByVerse.some((lines) => countDistinct(lines) > 1)
    : countDistinct(candidates) > 1 || candidates.some(isChordLine);
}

/** Returns the indexes of the lines of a chord sheet's `verse` that name a chord but are sung. */
export function findSungWordIndexes(verse: readonly string[]): Set<number> {
  const hasInlineChords = verse.some((line) => isLyricLine(line) && inlineChords(line).length > 0);

  function isSungWord(line: string, index: number): boolean {
    if (!isChordWord(line)) return false;
    const [previousLine = '', nextLine = ''] = [verse[index - 1], verse[index + 1]];
    // Extra indentation aligns a chord with a syllable.
    if (getIndentation(line) > getIndentation(previousLine)) return false;
    const alternatesWithChords =
      [previousLine, nextLine].every((adjacentLine) => isChord(adjacentLine.trim())) &&
      [verse[index - 2], verse[index + 2]].every((outerLine = '') => isLyricLine(outerLine));
    return hasInlineChords || alternatesWithChords;
  }

  return new Set(verse.flatMap((line, index) => (isSungWord(line, index) ? index : [])));
}
