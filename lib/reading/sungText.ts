import { isChordLine, withoutInlineChords } from './chords';

/** A line without its chords: `[G]Row me [D] home` is `Row me home`, and `[G] | [D]` is ''. */
export function sungText(line: string): string {
  return isChordLine(line) ? '' : withoutInlineChords(line).trim();
}
