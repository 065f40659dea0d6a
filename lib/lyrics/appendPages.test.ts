import { appendPages } from './appendPages';
import { documentFromPlainText } from './plainText';

const createBlocks = (text) => documentFromPlainText(text).content;

test.each([
  ['replaces a blank document', '\n \n', 'New'],
  ['starts a page after existing text', 'Old', 'Old\n---\nNew'],
  ['does not double a trailing break', 'Old\n---\n', 'Old\n---\nNew'],
])('%s', (_, text, expectedText) => {
  expect(appendPages(createBlocks(text), createBlocks('New'))).toEqual(createBlocks(expectedText));
});
