import { inlineChords } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';

import { findSungWordIndexes, isChordSheet } from './ambiguousChords';
import { normalizeLabels } from './ambiguousLabels';
import {
  bracketChords,
  canMergeChords,
  isBareChordLine,
  isLyricLine,
  mergeChords,
  splitChordGroups,
} from './chordLines';
import { PAGE_BREAK } from './parsedSong';

/** A decorative rule. A shorter run of hyphens is a page break. */
const DIVIDER = /^(?:-{20,}|[=*_~#]{3,})$/;
/** The string's name, such as "Eb|", fits in this many characters. */
const STRING_NAME_LENGTH = 3;
const MIN_TABLATURE_HYPHEN_COUNT = 6;

/** One string of a guitar tab: at least a third hyphens, with frets or bar lines and no chord names. */
function isTablature(line: string): boolean {
  const staff = line.trim().slice(STRING_NAME_LENGTH);
  const hyphenCount = staff.split('-').length - 1;
  return (
    hyphenCount >= Math.max(MIN_TABLATURE_HYPHEN_COUNT, staff.length / 3) &&
    /[|\d]/.test(line) &&
    !/[A-G]/.test(staff)
  );
}

/** Splits `lines` into verses. Each blank line, page break and label is a group of its own. */
function splitVerses(lines: readonly string[]): string[][] {
  const verses: string[][] = [[]];
  for (const line of lines) {
    if (!line || line === PAGE_BREAK || labelOf(line)) verses.push([line], []);
    else verses.at(-1)?.push(line);
  }
  return verses;
}

function convertBareChords(verse: readonly string[]): string[] {
  const sungWordIndexes = findSungWordIndexes(verse);
  const converted: string[] = [];
  for (let index = 0; index < verse.length; index += 1) {
    const [line = '', nextLine = ''] = [verse[index], verse[index + 1]];
    const isAboveWords = isLyricLine(nextLine) || sungWordIndexes.has(index + 1);
    if (!isBareChordLine(line) || sungWordIndexes.has(index)) {
      converted.push(line);
    } else if (isAboveWords && canMergeChords(line) && inlineChords(nextLine).length === 0) {
      converted.push(mergeChords(line, nextLine));
      index += 1;
    } else {
      converted.push(bracketChords(line));
    }
  }
  return converted;
}

/** Rewrites labels and chords in the editor's notation, and removes tablature and dividers. */
export function normalizeLines(sourceLines: readonly string[]): string[] {
  const contentLines = sourceLines
    .filter((line) => !isTablature(line))
    .map((line) => (DIVIDER.test(line.trim()) ? '' : splitChordGroups(line)));
  const lines = normalizeLabels(contentLines).flat();
  const verses = splitVerses(lines);
  const converted = isChordSheet(verses) ? verses.flatMap(convertBareChords) : lines;
  // Runs of spaces only aligned the words with the chords.
  return converted.map((line) => line.trim().replace(/[ \t]+/g, ' '));
}
