import * as fc from 'fast-check';

import { duplicatePage } from './duplicatePage';
import { pagesOf } from './pages';
import { documentFromPlainText } from './plainText';

const getPages = (content) => pagesOf(JSON.stringify({ type: 'doc', content }));

test('inserts an equal page after the original and changes no other page', () => {
  const anyLines = fc.array(fc.constantFrom('one', 'two', '[Chorus]', '', '---'));
  const property = fc.property(anyLines, fc.nat(), (lines, offset) => {
    const blocks = documentFromPlainText([...lines, 'last'].join('\n')).content;
    const pages = getPages(blocks);
    const pageIndex = offset % pages.length;
    const expected = pages.toSpliced(pageIndex, 0, pages[pageIndex]);
    expect(getPages(duplicatePage(blocks, pageIndex))).toEqual(expected);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test('leaves a document without text unchanged', () => {
  const blocks = documentFromPlainText('').content;
  expect(duplicatePage(blocks, 0)).toEqual(blocks);
});
