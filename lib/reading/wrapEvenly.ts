import type { ReadLine } from './readPage';
import { hasChords, wrapLine, type Setting, type WrappedLine } from './wrapLine';

const MAX_EVENED_ROWS = 3;
/** Widths to try, as multiples of the average row's. */
const LEEWAYS = [1.06, 1.2, 1.4];

function rowsWithChords({ rows }: WrappedLine): number {
  return rows.filter(hasChords).length;
}

/**
 * Wraps a line into rows of like length, in no more height than `wrapLine` takes:
 * "Night ferry, carry me / over" becomes "Night ferry, / carry me over".
 */
export function wrapEvenly(line: ReadLine, setting: Setting): WrappedLine {
  const filled = wrapLine(line, setting);
  const count = filled.rows.length;
  if (count < 2 || count > MAX_EVENED_ROWS || filled.brokenWords > 0) return filled;

  const average = filled.rows.reduce((sum, row) => sum + row.width, 0) / count;
  for (const leeway of LEEWAYS) {
    if (average * leeway >= setting.width) break;
    const even = wrapLine(line, { ...setting, width: average * leeway });
    const isNoTaller = even.rows.length === count && rowsWithChords(even) <= rowsWithChords(filled);
    if (isNoTaller && even.brokenWords === 0) return even;
  }
  return filled;
}
