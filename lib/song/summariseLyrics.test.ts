import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { summariseLyrics } from './summariseLyrics';

test.each([
  ['Lamps along the pier\nNets hung out\n---\nRow me home', '2 pages · Lamps along the pier'],
  ['[Verse]\nRow me home', '1 page · Row me home'],
  ['', '1 page'],
])('%j is "%s"', (text, summary) => {
  expect(summariseLyrics({ body: bodyFromPlainText(text) })).toBe(summary);
});
