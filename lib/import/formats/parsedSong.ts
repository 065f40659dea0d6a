export interface SongFields {
  title?: string;
  artist?: string;
  key?: string;
  capo?: string;
}

/** The song model that every parser yields. */
export interface ParsedSong extends SongFields {
  /** In the editor's notation: `[Chorus]` labels, inline `[G]` chords and `PAGE_BREAK` lines. */
  lines: string[];
  /** From a timed format: one strictly increasing cue for each page after the first. */
  cuesMs?: number[];
}

export const PAGE_BREAK = '---';

/** The length of `lines` joined by line ends, computed without joining them. */
export function countCharacters(lines: readonly string[]): number {
  return lines.reduce((sum, line) => sum + line.length, Math.max(lines.length - 1, 0));
}
