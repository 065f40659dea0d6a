const NOTE = '[A-H][#b♯♭]?';
const QUALITY = String.raw`[Mm]aj|min?|ma|dim|aug|sus|add|alt|(?:no|omit)(?=\d)|[#b♯♭/](?=\d)|m(?!m\b|mm)|,(?!$)|[MΔ∆°ºø+\-\d()]`;
const NAME = String.raw`${NOTE}(?:${QUALITY}){0,14}(?:/${NOTE})?|N\.?C\.?`;
const chordName = new RegExp(String.raw`^(?:${NAME}|\((?:${NAME})\))\*?$`);

/** Bar lines, beats and repeat counts, which stand between chords. */
const barMark = /^(?:[|:/%.,()\-–—]+|\(?(?:[x×]\d+|\d+[x×])\)?)$/i;

/** `Am7`, `F#m7b5/C` and `N.C.` are chords; `Chorus` and `laughs` are not. */
export function isChord(name: string): boolean {
  return chordName.test(name);
}

export function isBarMark(token: string): boolean {
  return barMark.test(token);
}

export function tokensOf(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** A bracketed chord, and the stretch of its line to remove so that no double space is left. */
export interface InlineChord {
  name: string;
  start: number;
  end: number;
}

export function inlineChords(line: string): InlineChord[] {
  const chords: InlineChord[] = [];
  let followsSpace = true;
  for (const match of line.matchAll(/\[([^[\]]+)\](\s*)/g)) {
    const [whole, name = '', spaces = ''] = match;
    if (!isChord(name.trim())) continue;
    const start = match.index;
    if (start > (chords.at(-1)?.end ?? 0)) followsSpace = /\s/.test(line.charAt(start - 1));
    const end = start + whole.length - (followsSpace ? 0 : spaces.length);
    chords.push({ name: name.trim(), start, end });
  }
  return chords;
}

export function withoutInlineChords(line: string): string {
  const chords = inlineChords(line);
  const before = chords.map(({ start }, index) => line.slice(chords[index - 1]?.end ?? 0, start));
  return before.join('') + line.slice(chords.at(-1)?.end ?? 0);
}

/**
 * A line with chords and nothing to sing: `[G] [D] x2`, or `Am  F  C` without brackets.
 * `A B C` and `Hm Hm` can be sung, so bare chords count only when spelling or spacing settles it.
 */
export function isChordLine(line: string): boolean {
  const rest = withoutInlineChords(line);
  const names = [...new Set(tokensOf(rest))].filter((token) => !isBarMark(token));
  if (rest !== line) return names.length === 0;
  if (names.length === 0 || !names.every(isChord)) return false;
  return names.length === 1
    ? /[#♯♭/|]|[a-z]\d|[A-G]7/.test(line)
    : /[a-z\d#♯♭/|]|\S\s\s+\S/.test(line);
}
