import { labelOf } from '@/lib/reading/labels';
import { sungText } from '@/lib/reading/sungText';

import { lineText, type LyricPage } from './pages';

/** The first words sung on a page, or its label, such as "Solo", if it has none. */
export function openingWords(page: LyricPage): string {
  const lines = page.map(lineText);
  const sung = lines.find((line) => !labelOf(line) && sungText(line));
  return sung ? sungText(sung) : (lines.map(labelOf).find(Boolean)?.name ?? '');
}
