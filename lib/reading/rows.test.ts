import { testFont } from '@/dev/testing/awkwardLyrics';
import { lineText, pagesOf } from '@/lib/lyrics/pages';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';
import { readPage } from '@/lib/reading/readPage';
import { rowsOf } from '@/lib/reading/rows';

/** At size 20 most letters are 10 wide, and a space 5. */
function rowsFor(page, { width = 1000, hideChords = false } = {}) {
  const lines = typeof page === 'string' ? pagesOf(bodyFromPlainText(page))[0] : page;
  return rowsOf(readPage(lines, hideChords), { size: 20, width, widthOf: testFont });
}

const textsFor = (...args) => rowsFor(...args).map(({ runs }) => lineText(runs).trimEnd());

test('a chord stands over its syllable, and the word stays whole', () => {
  const [row] = rowsFor('[G]Row to har[Am7]bour');
  expect(row.runs).toMatchObject([{ text: 'Row to harbour' }]);
  expect(row.chords).toEqual([
    { name: 'G', offset: 0 },
    { name: 'Am7', offset: 90 },
  ]);
});

test('a word moves along to stay under a chord that a long one has pushed', () => {
  const [{ runs, chords }] = rowsFor('[Cmaj7]I [G]row');
  expect(chords[1].offset).toBe(testFont(lineText(runs).replace('row', ''), 'plain') * 20);
  expect(lineText(runs)).toMatch(/^I {2,}row$/);
});

test('a chord wraps with its word, onto an indented row', () => {
  expect(rowsFor('[G]Harbour [D]lamps', { width: 100 })).toMatchObject([
    { indent: 0, chords: [{ name: 'G', offset: 0 }] },
    { indent: 16, chords: [{ name: 'D', offset: 16 }] },
  ]);
});

test('a chord is found across a change of style, which the words keep', () => {
  const [row] = rowsFor([[{ text: 'Row [A' }, { text: 'm]home', bold: true, color: 'gold' }]]);
  expect(row.chords).toMatchObject([{ name: 'Am' }]);
  expect(row.runs).toMatchObject([{ text: 'Row ' }, { text: 'home', marks: { color: 'gold' } }]);
});

test('hidden chords leave no gap, across or down', () => {
  const plain = (row) => ({ ...row, line: row.line.kind, runs: lineText(row.runs).trimEnd() });
  const chorded = '[Intro] [G] [D]\nAm   F\n[G] Row [laughs] [C] ho[D]me [G]\n| [G] | x2\nAgain';
  expect(rowsFor(chorded, { hideChords: true }).map(plain)).toEqual(
    rowsFor('[Intro]\nRow [laughs] home\nAgain').map(plain),
  );
});

test('a page of nothing but hidden chords says so', () => {
  expect(textsFor('[G] [D]', { hideChords: true })).toEqual(['Chords hidden']);
});

test('labels and chord lines are small, without their brackets', () => {
  const page = '[Intro] [G] [D]\nRow';
  expect(textsFor(page)).toEqual(['Intro', 'G   D', 'Row']);
  expect(rowsFor(page).map(({ fontSize }) => fontSize)).toEqual([12, 13, 20]);
});

test('a wrapped row touches the one above, a new line does not, and a verse stands further off', () => {
  const gaps = rowsFor('Harbour lamps\nRow\n\n\nHome', { width: 100 }).map((row) => row.gapAbove);
  expect(gaps).toEqual([0, 0, 8, 23]);
});

test.each([
  ['Night ferry, carry me over', 200, ['Night ferry,', 'carry me over']],
  ['夜の船よ、岸へ。', 80, ['夜の船', 'よ、岸', 'へ。']],
  ['👩‍👩‍👧👩‍👩‍👧', 100, ['👩‍👩‍👧', '👩‍👩‍👧']],
  ['e\u0301'.repeat(3), 50, ['e\u0301e\u0301', 'e\u0301']],
])('%s wraps evenly, where its script allows', (line, width, rows) => {
  expect(textsFor(line, { width })).toEqual(rows);
});

test.each([
  ['[Am]הנמל hello', true],
  ['1. الميناء', true],
  ['hello הנמל', false],
  ['123', false],
])('the first letter sung sets the direction of %s', (line, rightToLeft) => {
  expect(rowsFor(line)[0].line.rightToLeft).toBe(rightToLeft);
});
