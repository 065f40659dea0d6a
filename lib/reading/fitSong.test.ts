import * as fc from 'fast-check';

import { anyFrame, anyPage, testFont } from '@/dev/testing/awkwardLyrics';
import { lineText, pagesOf } from '@/lib/lyrics/pages';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';
import { fitSong } from '@/lib/reading/fitSong';
import { frameOf, moreMarkHeight } from '@/lib/reading/proportions';
import { readPage } from '@/lib/reading/readPage';
import { heightOf, tryPage } from '@/lib/reading/rows';

const PHONE = { width: 390, height: 618 };
const SEEDED = { seed: 3, numRuns: 120 };

const textOf = (row) => lineText(row.runs);
const read = (pages, hideChords = false) => pages.map((page) => readPage(page, hideChords));
const numbered = (count) => Array.from({ length: count }, (_, n) => `Line ${n + 1}`).join('\n');

function fit(texts, { box = PHONE, fontScale = 1.5, systemScale = 1 } = {}) {
  const pages = read(pagesOf(bodyFromPlainText(texts.join('\n---\n'))));
  return fitSong(pages, frameOf(box, fontScale, systemScale), testFont);
}

function forAnyPage(check) {
  const property = fc.property(anyPage, anyFrame, fc.boolean(), (page, frame, hideChords) => {
    const [lines] = read([page], hideChords);
    const [{ size, steps }] = fitSong([lines], frame, testFont);
    check({ page, lines, frame, hideChords, size, steps, rows: [...new Set(steps.flat())] });
  });
  fc.assert(property, SEEDED);
}

describe('any page on any screen', () => {
  test('shows every letter and chord, in order', () => {
    const chord = /G|F#m7b5\/C|Am7/g;
    const letters = (text) => text.replace(chord, '').replace(/[\s[\]]|Chords|hidden/g, '');
    forAnyPage(({ page, rows, hideChords }) => {
      const typed = page.map(lineText).join(' ');
      expect(letters(rows.map(textOf).join(''))).toBe(letters(typed));
      const drawn = rows.map((row) => textOf(row) + row.chords.map(({ name }) => name)).join('');
      expect(drawn.match(chord)).toEqual(hideChords ? null : typed.match(chord));
    });
  });

  test('keeps words and chords inside the width, and chords apart', () => {
    forAnyPage(({ rows, frame }) => {
      for (const { runs, chords, indent, fontSize, chordSize } of rows) {
        const inked = runs.slice(0, runs.findLastIndex(({ text }) => text.trim()) + 1);
        const ems = inked.map(({ text, marks }, index) =>
          testFont(
            index === inked.length - 1 ? text.trimEnd() : text,
            marks.bold ? 'bold' : 'plain',
          ),
        );
        const reach = indent + ems.reduce((sum, em) => sum + em, 0) * fontSize;
        expect(reach).toBeLessThan(frame.width + 0.01);
        chords.forEach(({ name, offset }, index) => {
          const limit = chords[index + 1]?.offset ?? frame.width;
          expect(offset + testFont(name, 'plain') * chordSize).toBeLessThan(limit + 0.01);
        });
      }
    });
  });

  test('keeps each step inside the height, and clear of the "more" mark', () => {
    forAnyPage(({ steps, frame }) => {
      steps.forEach((rows, index) => {
        const mark = index < steps.length - 1 ? moreMarkHeight : 0;
        expect(heightOf(rows) + mark).toBeLessThanOrEqual(frame.height);
      });
    });
  });

  test('is as large as fits, and takes steps only at the floor', () => {
    forAnyPage(({ lines, size, steps, frame: { width, height, smallest, largest } }) => {
      const brokenAt = (at) => tryPage(lines, { size: at, width, widthOf: testFont }, height);
      expect(size).toBeGreaterThanOrEqual(smallest);
      expect(size).toBeLessThanOrEqual(steps.length > 1 ? smallest : largest);
      if (size < largest)
        expect(brokenAt(size + 1) ?? Infinity).toBeGreaterThan(brokenAt(size) ?? -1);
    });
  });

  test('moves on with each step, and repeats the last row wherever two rows fit', () => {
    forAnyPage(({ steps, rows, frame }) => {
      steps.slice(1).forEach((step, index) => {
        const lastSeen = rows.indexOf(steps[index].at(-1));
        expect(rows.indexOf(step.at(-1))).toBeGreaterThan(lastSeen);
        const pairFits =
          heightOf(rows.slice(lastSeen, lastSeen + 2)) <= frame.height - moreMarkHeight;
        expect(rows.indexOf(step[0])).toBeLessThanOrEqual(pairFits ? lastSeen : lastSeen + 1);
      });
    });
  });
});

test("a song's sizes are equal or clearly different, at a cost of at most a fifth", () => {
  const property = fc.property(fc.array(anyPage, { maxLength: 5 }), anyFrame, (song, frame) => {
    const pages = read(song);
    const sizes = fitSong(pages, frame, testFont).map(({ size }) => size);
    sizes.forEach((size, index) => {
      const [alone] = fitSong([pages[index]], frame, testFont);
      expect(size).toBeLessThanOrEqual(alone.size);
      expect(size * 1.25).toBeGreaterThanOrEqual(alone.size);
      expect(sizes.filter((other) => other > size && other <= size * 1.25)).toEqual([]);
    });
  });
  fc.assert(property, { ...SEEDED, numRuns: 50 });
});

test('pages of like length share a size, and one long page does not shrink the rest', () => {
  const sizes = fit([2, 11, 4, 60].map(numbered)).map(({ size }) => size);
  const [{ size: fullest }] = fit([numbered(11)]);
  expect(fullest).toBeLessThan(fit([numbered(2)])[0].size);
  expect(sizes).toEqual([fullest, fullest, fullest, 20]);
});

test('the size follows the font scale, the screen and the system text size', () => {
  const sizeWith = (options) => fit(['Row'], options)[0].size;
  expect([1, 1.5, 3].map((fontScale) => sizeWith({ fontScale }))).toEqual([24, 36, 73]);
  expect(sizeWith({ box: { width: 1024, height: 542 } })).toBe(50);
  expect([0.8, 1.5, 3].map((systemScale) => sizeWith({ systemScale }))).toEqual([36, 55, 73]);
});

test('the floor rises for a reader who asks for large text', () => {
  const sizeWith = (options) => fit([numbered(60)], options)[0].size;
  expect([{}, { fontScale: 3 }, { systemScale: 2 }].map(sizeWith)).toEqual([20, 36, 40]);
});

test('a page shrinks to keep a long word whole, unless it must break anyway', () => {
  const [whole] = fit(['W'.repeat(14)]);
  expect([whole.size, whole.steps[0].length]).toEqual([25, 1]);
  const [broken] = fit(['W'.repeat(60)]);
  expect([broken.size, broken.steps[0].length]).toEqual([36, 7]);
});

test('steps overlap by a whole line, and a label stays with its words', () => {
  const wrapped = 'Hold the rope and let the harbour lights go by';
  const [{ steps }] = fit([`${numbered(15)}\n${wrapped}\n[Chorus]\n${numbered(4)}`]);
  const line = ['Hold the rope and let the ', 'harbour lights go by'];
  expect(steps[0].slice(-2).map(textOf)).toEqual(line);
  expect(steps[1].slice(0, 4).map(textOf)).toEqual([...line, 'Chorus', 'Line 1']);
});

test('a page without words is one empty step', () => {
  expect(fit([''])[0].steps).toEqual([[]]);
});
