import { cleanPastedText } from './cleanPastedText';

test('replaces each no-break space with a space', () => {
  expect(cleanPastedText('G\u00A0\u00A0D')).toBe('G  D');
});

test('removes image placeholders, soft hyphens and control characters', () => {
  expect(cleanPastedText('\uFEFF\uFFFChar\u00ADbour\u0007\0')).toBe('harbour');
});

test('keeps line ends, tabs, joiners and direction marks', () => {
  const text = 'a\r\nb\vc\fd\u0085e\u2028\tf 👩\u200D🎤 می\u200Cروم\u200F';
  expect(cleanPastedText(text)).toBe(text);
});
