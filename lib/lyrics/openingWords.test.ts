import { openingWords } from './openingWords';
import { pagesOf } from './pages';
import { bodyFromPlainText } from './plainText';

test.each([
  ['  Lamps along the pier\nSecond line', 'Lamps along the pier'],
  ['[Chorus]\n\n[G] [D]\nAm  F  C\nLamps a[Am7]long the pier', 'Lamps along the pier'],
  ['[Solo]', 'Solo'],
  ['', ''],
])('%j opens with %j', (text, words) => {
  expect(openingWords(pagesOf(bodyFromPlainText(text))[0])).toBe(words);
});
