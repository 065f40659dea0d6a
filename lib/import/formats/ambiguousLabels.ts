import { withoutInlineChords } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';

import { canMergeChords, isBareChordLine, isLyricLine } from './chordLines';
import { normalizeLabel } from './sectionLabels';

const AMBIGUOUS_LABEL = /^(?:solo|bridge|puente)\.{0,3}$/i;
/** A solo has no words, so the name is sung if words follow it. */
const INSTRUMENTAL_NAME = /solo/i;
const UNPUNCTUATED_LINE = /^[\p{L}\d\s-]+$/u;
/** A count such as "8 bars" or "x4", or a remark in parentheses. */
const PLAYING_INSTRUCTION = /\d|^\(.*\)$/;

/** True if `line` is a section name that is also sung as a word, without a colon, number or brackets. */
export function isAmbiguousLabel(line: string): boolean {
  return AMBIGUOUS_LABEL.test(line.trim());
}

const isLabel = (line: string): boolean => !!labelOf(normalizeLabel(line)[0] ?? '');
const isUpperCase = (line: string): boolean => line === line.toUpperCase();

function isSungLine(line = ''): boolean {
  const isInstruction = PLAYING_INSTRUCTION.test(withoutInlineChords(line).trim());
  return isLyricLine(line) && !isLabel(line) && !isInstruction;
}

/** Returns the line before (`step` -1) or after (`step` 1) `index`, skipping a lyric's chords. */
function getAdjacentLine(lines: readonly string[], index: number, step: -1 | 1): string {
  const line = lines[index + step] ?? '';
  return isBareChordLine(line) && canMergeChords(line) ? (lines[index + 2 * step] ?? '') : line;
}

/** True if `adjacentLine` repeats `word`, or is sung and `word` does not stand out in upper case. */
function continuesLyrics(word: string, adjacentLine: string): boolean {
  if (adjacentLine.toLowerCase() === word.toLowerCase()) return true;
  return isSungLine(adjacentLine) && (!isUpperCase(word) || isUpperCase(adjacentLine));
}

/** Returns `normalizeLabel` of each of `lines`, but keeps an ambiguous label that is sung. */
export function normalizeLabels(lines: readonly string[]): string[][] {
  if (!lines.some(isAmbiguousLabel)) return lines.map(normalizeLabel);

  const hasLabelsWithinVerses = lines.some(
    (line, index) => !isAmbiguousLabel(line) && isLabel(line) && isSungLine(lines[index - 1]),
  );
  const hasBareLabels = lines.some(
    (line) => !isAmbiguousLabel(line) && UNPUNCTUATED_LINE.test(line) && isLabel(line),
  );

  function isSungWord(word: string, index: number): boolean {
    const followsLyrics = continuesLyrics(word, getAdjacentLine(lines, index, -1));
    const precedesLyrics = continuesLyrics(word, getAdjacentLine(lines, index, 1));
    const isInstrumental = INSTRUMENTAL_NAME.test(word);
    // A sheet that writes "Chorus" without brackets or a colon writes "Bridge" the same way.
    if (hasBareLabels) return isInstrumental && followsLyrics && precedesLyrics;
    const endsVerse = followsLyrics && !lines[index + 1];
    if (isInstrumental) return precedesLyrics || endsVerse;
    return !hasLabelsWithinVerses && ((followsLyrics && precedesLyrics) || endsVerse);
  }

  return lines.map((line, index) =>
    isAmbiguousLabel(line) && isSungWord(line, index) ? [line] : normalizeLabel(line),
  );
}
