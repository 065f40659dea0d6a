import type { Lyrics } from '@shared/records';

import { countOf } from '@/lib/format';
import { openingWords } from '@/lib/lyrics/openingWords';
import { pagesOf } from '@/lib/lyrics/pages';

/** Tells apart lyrics that share a title: "3 pages · Lamps along the pier". */
export function summariseLyrics({ body }: Lyrics): string {
  const pages = pagesOf(body);
  return [countOf(pages.length, 'page'), openingWords(pages.flat())].filter(Boolean).join(' · ');
}
