import { fontSizeOf, gapBetween, rowHeightOf } from './proportions';
import type { ReadLine } from './readPage';
import type { Marks } from './words';
import { wrapLine, type Setting, type WrappedRow } from './wrapLine';

/** One row of text on the screen, with all that is needed to draw it. */
export interface Row {
  line: ReadLine;
  startsLine: boolean;
  runs: { text: string; marks: Marks }[];
  chords: { name: string; offset: number }[];
  fontSize: number;
  chordSize: number;
  /** Left out when the row is the first on the screen. */
  gapAbove: number;
  chordHeight: number;
  textHeight: number;
}

function contentOf({ placed }: WrappedRow): Pick<Row, 'runs' | 'chords'> {
  const runs: Row['runs'] = [];
  const chords: Row['chords'] = [];
  for (const { syllable, padding, chordOffset } of placed) {
    const { marks, chord } = syllable;
    const text = ' '.repeat(padding) + syllable.text + syllable.spaces;
    const last = runs.at(-1);
    if (last?.marks === marks) last.text += text;
    else runs.push({ text, marks });
    if (chord) chords.push({ name: chord, offset: chordOffset });
  }
  return { runs, chords };
}

export interface SetPage {
  rows: Row[];
  brokenWords: number;
}

/** A page's rows at one size. */
export function setPage(lines: readonly ReadLine[], setting: Setting): SetPage {
  const { size, width } = setting;
  const page: SetPage = { rows: [], brokenWords: 0 };
  lines.forEach((line, lineIndex) => {
    const above = lines[lineIndex - 1];
    const { rows, brokenWords } = wrapLine(line, setting);
    page.brokenWords += brokenWords;
    rows.forEach((row, index) => {
      const { runs, chords } = contentOf(row);
      // Below 1 only for a single character or chord that is wider than the screen.
      const squeeze = Math.min(1, width / row.width);
      page.rows.push({
        line,
        startsLine: index === 0,
        runs,
        chords,
        fontSize: fontSizeOf(line.kind, size) * squeeze,
        chordSize: fontSizeOf('chords', size) * squeeze,
        gapAbove: above && index === 0 ? gapBetween(above, line, size) : 0,
        chordHeight: chords.length > 0 ? rowHeightOf({ kind: 'chords', tall: false }, size) : 0,
        textHeight: rowHeightOf(line, size),
      });
    });
  });
  return page;
}

export function heightOf(rows: readonly Row[]): number {
  const total = rows.reduce((sum, row) => sum + row.gapAbove + row.chordHeight + row.textHeight, 0);
  return total - (rows[0]?.gapAbove ?? 0);
}
