import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { planInsertion } from './planInsertion';

const emptyBody = bodyFromPlainText('');

test.each([
  [true, 2],
  [false, 1],
])('two verses with shouldSplit %s make %i pages', (shouldSplit, expectedCount) => {
  expect(planInsertion('One\nTwo\n\nThree', emptyBody, shouldSplit).pageCount).toBe(expectedCount);
});

test('control characters and no-break spaces are cleaned', () => {
  const { blocks } = planInsertion('Row\u00A0me\u0000', emptyBody, true);
  expect(blocks[0].content[0].text).toBe('Row me');
});

test('the length limit counts the text that is already in the editor', () => {
  const text = 'a'.repeat(60_000);
  expect(planInsertion(text, bodyFromPlainText(text), true).problem).toMatch('limit is 100,000');
});
