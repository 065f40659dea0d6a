import * as fc from 'fast-check';

import type { LyricPage } from '@/lib/lyrics/pages';
import { frameOf, type Frame } from '@/lib/reading/proportions';
import type { TextWidth } from '@/lib/reading/textWidth';

const LETTER_WIDTHS: Record<string, number> = { ' ': 0.25, i: 0.25, W: 1, '﷽': 12 };

/** A font for tests: most Latin letters are half as wide as they are tall, and bold is wider. */
export const testFont: TextWidth = (text, face) => {
  const widths = [...text].map((letter) => LETTER_WIDTHS[letter] ?? (letter < '\u3000' ? 0.5 : 1));
  return widths.reduce((sum, width) => sum + width, 0) * (face.startsWith('bold') ? 1.125 : 1);
};

const fragment = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.constantFrom('row ', 'me ', 'I ', 'harbour ', 'home, ', 'sea-', 'ing'),
  },
  {
    weight: 3,
    arbitrary: fc.constantFrom('[G]', '[F#m7b5/C]', '[Am7] ', '[laughs] ', '   ', '\t'),
  },
  { weight: 2, arbitrary: fc.constantFrom('הנמל ', 'الميناء ', '夜の船。', 'स्त्री ', '👩‍👩‍👧', '﷽') },
  { weight: 1, arbitrary: fc.integer({ min: 8, max: 70 }).map((length) => 'W'.repeat(length)) },
);

const span = fc.record({
  text: fc.array(fragment, { minLength: 1, maxLength: 6 }).map((parts) => parts.join('')),
  bold: fc.boolean(),
  underline: fc.boolean(),
});

const line = fc.oneof(
  { weight: 8, arbitrary: fc.array(span, { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.constantFrom([{ text: '[Chorus]' }], [{ text: '[G] [Am7]' }]) },
);

export const anyPage: fc.Arbitrary<LyricPage> = fc.oneof(
  fc.array(line, { maxLength: 6 }),
  fc.array(line, { maxLength: 40, size: 'max' }),
);

/** From a sliver of a window to a desktop, at any font scale and system text size. */
export const anyFrame: fc.Arbitrary<Frame> = fc
  .tuple(
    fc.record({
      width: fc.integer({ min: 280, max: 2000 }),
      height: fc.integer({ min: 70, max: 1100 }),
    }),
    fc.integer({ min: 10, max: 30 }),
    fc.constantFrom(0.85, 1, 1, 1.3, 3.1),
  )
  .map(([box, tenths, systemScale]) => frameOf(box, tenths / 10, systemScale));
