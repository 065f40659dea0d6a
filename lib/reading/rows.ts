import { fontSizeOf, gapBetween, rowHeightOf } from './proportions';
import type { ReadLine } from './readPage';
import type { Marks } from './words';
import { wrapEvenly } from './wrapEvenly';
import { hasChords, wrapLine, type Setting, type WrappedRow } from './wrapLine';

interface RowHeights {
  /** Left out when the row is the first on the screen. */
  gapAbove: number;
  chordHeight: number;
  textHeight: number;
}

/** One row of text on the screen, with all that is needed to draw it. */
export interface Row extends RowHeights {
  line: ReadLine;
  startsLine: boolean;
  runs: { text: string; marks: Marks }[];
  chords: { name: string; offset: number }[];
  indent: number;
  fontSize: number;
  chordSize: number;
  /** It ends close to the edge, where a small error in measuring would matter. */
  tight: boolean;
}

const TIGHT_SHARE = 0.9;

function runsOf({ placed }: WrappedRow): Row['runs'] {
  const runs: Row['runs'] = [];
  for (const { syllable, padding } of placed) {
    const text = ' '.repeat(padding) + syllable.text + syllable.spaces;
    const last = runs.at(-1);
    if (last?.marks === syllable.marks) last.text += text;
    else runs.push({ text, marks: syllable.marks });
  }
  // An underline stops at the row's last letter.
  const last = runs.at(-1);
  if (last?.marks.underline && last.text.endsWith(' ')) {
    last.text = last.text.trimEnd();
    runs.push({ text: ' ', marks: {} });
  }
  return runs;
}

function heightsOf(row: WrappedRow, size: number, line: ReadLine, above?: ReadLine): RowHeights {
  return {
    gapAbove: above ? gapBetween(above, line, size) : 0,
    chordHeight: hasChords(row) ? rowHeightOf({ kind: 'chords', tall: false }, size) : 0,
    textHeight: rowHeightOf(line, size),
  };
}

export function heightOf(rows: readonly RowHeights[]): number {
  const total = rows.reduce((sum, row) => sum + row.gapAbove + row.chordHeight + row.textHeight, 0);
  return total - (rows[0]?.gapAbove ?? 0);
}

/** How many words a page must break at one size; undefined if it is then taller than `height`. */
export function tryPage(
  lines: readonly ReadLine[],
  setting: Setting,
  height: number,
): number | undefined {
  let [used, broken] = [0, 0];
  for (const [lineIndex, line] of lines.entries()) {
    const { rows, brokenWords } = wrapLine(line, setting);
    const above = lines[lineIndex - 1];
    used += above ? gapBetween(above, line, setting.size) : 0;
    used += heightOf(rows.map((row) => heightsOf(row, setting.size, line)));
    if (used > height) return undefined;
    broken += brokenWords;
  }
  return broken;
}

/** A page's rows at one size. */
export function rowsOf(lines: readonly ReadLine[], setting: Setting): Row[] {
  const { size, width } = setting;
  return lines.flatMap((line, lineIndex) =>
    wrapEvenly(line, setting).rows.map((row, index) => {
      // Below 1 only for a single character or chord that is wider than the screen.
      const squeeze = Math.min(1, width / row.width);
      return {
        line,
        startsLine: index === 0,
        runs: runsOf(row),
        chords: row.placed.flatMap(({ syllable: { chord }, chordOffset }) =>
          chord ? { name: chord, offset: chordOffset * squeeze } : [],
        ),
        indent: row.indent * squeeze,
        fontSize: fontSizeOf(line.kind, size) * squeeze,
        chordSize: fontSizeOf('chords', size) * squeeze,
        tight: row.width > width * TIGHT_SHARE,
        ...heightsOf(row, size, line, index === 0 ? lines[lineIndex - 1] : undefined),
      };
    }),
  );
}
