import * as fc from 'fast-check';

import { lineText, pagesOf } from '@/lib/lyrics/pages';
import { pageStarts } from '@/lib/lyrics/pageStarts';
import { bodyFromPlainText, documentFromPlainText } from '@/lib/lyrics/plainText';

const seeded = { seed: 2026, numRuns: 300 };
const shown = (text) => pagesOf(bodyFromPlainText(text)).map((page) => page.map(lineText));

const words = fc.string({ unit: 'grapheme' }).map((text) => `${text} la`);
const emptyLine = fc.constantFrom('', '  ', '\t', '\u00A0', '\u200B');
const untidySong = fc.array(fc.oneof(words, emptyLine, fc.constant('---')), { maxLength: 40 });
const hasWords = (line) => line.endsWith('la');

describe('pagesOf', () => {
  it.each([
    ['no break', 'one\n\ntwo', [['one', '', 'two']]],
    ['a break', 'one\n---\ntwo', [['one'], ['two']]],
    ['a leading break', '---\none', [['one']]],
    ['a trailing break', 'one\n---\n', [['one']]],
    ['a doubled break', 'one\n---\n---\ntwo', [['one'], ['two']]],
    ['a page of invisible characters', 'one\n---\n \u200B\u200F\n---\ntwo', [['one'], ['two']]],
    ['empty lines around a page', '\none\n\n---\n\n  two\n', [['one'], ['  two']]],
    ['a page kept for a solo', 'one\n---\n[Solo]', [['one'], ['[Solo]']]],
    ['nothing but breaks', '---\n---', [[]]],
    ['nothing', '', [[]]],
  ])('handles %s', (_name, text, pages) => {
    expect(shown(text)).toEqual(pages);
  });

  it('turns marks into the styles of a span', () => {
    const marks = [
      { type: 'lyricColor', attrs: { name: 'gold' } },
      { type: 'bold' },
      { type: 'italic' },
      { type: 'underline' },
    ];
    const content = [
      { type: 'text', text: 'Sing ' },
      { type: 'text', text: 'out', marks },
    ];
    const body = JSON.stringify({ type: 'doc', content: [{ type: 'paragraph', content }] });
    expect(pagesOf(body)[0][0]).toEqual([
      { text: 'Sing ' },
      { text: 'out', bold: true, italic: true, underline: true, color: 'gold' },
    ]);
  });

  it('gives one empty page for a body that is no document', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.json()), (body) => {
      expect(pagesOf(body)).toEqual([[]]);
    });
    fc.assert(property, seeded);
  });

  it('shows every line once and in order, on pages that start and end with words', () => {
    const property = fc.property(untidySong, (lines) => {
      fc.pre(lines.some(hasWords));
      const pages = shown(lines.join('\n'));
      expect(pages.flat().filter(hasWords)).toEqual(lines.filter(hasWords));
      expect(pages.every((page) => hasWords(page[0]) && hasWords(page.at(-1)))).toBe(true);
    });
    fc.assert(property, seeded);
  });

  it('numbers pages as the editor does', () => {
    const property = fc.property(untidySong, (lines) => {
      fc.pre(lines.some(hasWords));
      const starts = pageStarts(documentFromPlainText(lines.join('\n')).content);
      const belowEachLabel = starts.map((start) => shown(lines.slice(start).join('\n'))[0]);
      expect(belowEachLabel).toEqual(shown(lines.join('\n')));
      expect(starts.every((start) => start === 0 || lines[start - 1] === '---')).toBe(true);
    });
    fc.assert(property, seeded);
  });
});

describe('bodyFromPlainText', () => {
  it.each(['\n', '\r\n', '\r', '\v', '\u2028'])('reads %j as a line end', (end) => {
    expect(shown(['one', 'two', ' ----- ', 'three'].join(end))).toEqual([
      ['one', 'two'],
      ['three'],
    ]);
  });

  it.each(['  G     D  ', 'שיר של ערב', '</script><b>loud</b>', '--', 'wait --- go'])(
    'keeps %j as written',
    (line) => {
      expect(shown(line)).toEqual([[line]]);
    },
  );
});
