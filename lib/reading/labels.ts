import { isBlank } from '@shared/pageRanges';

import { isBarMark, isChord, isChordLine, tokensOf } from './chords';

export interface Label {
  name: string;
  /** The chords that follow it on its line, as in `[Intro] [G] [D]`. */
  chords?: string;
}

/** The label on a line such as `[Chorus]` or `[Chorus] x2`. A line with words to sing has none. */
export function labelOf(line: string): Label | undefined {
  const [, inside = '', after = ''] = /^\[([^[\]]+)\]:?(.*)$/.exec(line.trim()) ?? [];
  const [name, rest] = [inside.trim(), after.trim()];
  if (isBlank(name) || isChord(name)) return undefined;
  if (isChordLine(rest)) return { name, chords: rest };
  return tokensOf(rest).every(isBarMark) ? { name: `${name} ${rest}`.trim() } : undefined;
}
