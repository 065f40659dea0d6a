import { inlineChords } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';

import {
  bracketChords,
  canMergeChords,
  isBareChordLine,
  isChordSheet,
  mergeChords,
  splitChordGroups,
} from './chordLines';
import { normalizeLabel } from './sectionLabels';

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

function isLyricLine(line: string): boolean {
  return (
    /\p{L}/u.test(line) &&
    !isBareChordLine(line) &&
    !labelOf(line) &&
    inlineChords(line).length === 0
  );
}

function convertBareChords(lines: readonly string[]): string[] {
  const converted: string[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const [line = '', nextLine = ''] = [lines[index], lines[index + 1]];
    if (!isBareChordLine(line)) {
      converted.push(line);
    } else if (canMergeChords(line) && isLyricLine(nextLine)) {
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
  const lines = sourceLines
    .filter((line) => !isTablature(line))
    .map((line) => (DIVIDER.test(line.trim()) ? '' : splitChordGroups(line)))
    .flatMap(normalizeLabel);
  const converted = isChordSheet(lines) ? convertBareChords(lines) : lines;
  // Runs of spaces only aligned the words with the chords.
  return converted.map((line) => line.trim().replace(/[ \t]+/g, ' '));
}
