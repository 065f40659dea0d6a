import { blockText, isBlank } from '@shared/pageRanges';
import * as fc from 'fast-check';

import { documentFromPlainText } from './plainText';
import { splitAtVerses } from './splitAtVerses';

/** Parses lines separated by "|", where "---" is a page break. */
const parseBlocks = (lines) => documentFromPlainText(lines.replaceAll('|', '\n')).content;

test.each([
  ['a blank line', 'a|b||c|d', 'a|b|---|c|d'],
  ['several blank lines', 'a|b||||c', 'a|b|---|c'],
  ['a line of invisible characters', 'a|b| \u200B\t|c', 'a|b|---|c'],
  ['a few one-line verses', 'a||b||c', 'a|---|b|---|c'],
  ['a label without a blank line above it', 'a|[Chorus]|b', 'a|---|[Chorus]|b'],
  ['a label with a blank line below it', 'a||[Chorus]||b|c', 'a|---|[Chorus]||b|c'],
  ['a section that is only a label', '[Intro]||[Verse]|a', '[Intro]|---|[Verse]|a'],
  ['a chord on its own line', 'a|[Am7]|b', 'a|[Am7]|b'],
  ['double-spaced lines', 'a||b||c||||d||e||f', 'a||b||c|---|d||e||f'],
  ['blank lines around an existing break', 'a||---||b', 'a||---||b'],
  ['leading and trailing blank lines', '|a|b|', '|a|b|'],
  ['an empty document', '', ''],
])('handles %s', (_name, input, expected) => {
  expect(splitAtVerses(parseBlocks(input))).toEqual(parseBlocks(expected));
});

const boldLine = {
  type: 'paragraph',
  content: [{ type: 'text', text: 'Row', marks: [{ type: 'bold' }] }],
};
const anyBlocks = fc.array(fc.constantFrom(boldLine, ...parseBlocks('la|||| |[Chorus]|[G]|---')), {
  maxLength: 40,
  size: 'max',
});
const assertForAllBlocks = (assertion) =>
  fc.assert(fc.property(anyBlocks, assertion), { seed: 5, numRuns: 500 });

test('keeps every text line, with its marks and in order', () => {
  const getTextLines = (blocks) => blocks.filter((block) => !isBlank(blockText(block)));
  assertForAllBlocks((blocks) => {
    expect(getTextLines(splitAtVerses(blocks))).toEqual(getTextLines(blocks));
  });
});

test('is idempotent', () => {
  assertForAllBlocks((blocks) => {
    const expected = splitAtVerses(blocks);
    expect(splitAtVerses(expected)).toEqual(expected);
  });
});
