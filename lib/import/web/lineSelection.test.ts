import { getSelectedText, setSelectionEnd, setSelectionStart, toggleLine } from './lineSelection';

const lines = ['Menu', '', 'One', 'Two', '', 'Advert', '', 'Three', 'Four'];

test('toggling deselects a selected line', () => {
  expect(toggleLine([2, 3, 7], 3)).toEqual([2, 7]);
});

test('toggling keeps the selection in numeric order', () => {
  expect(toggleLine([2, 10], 3)).toEqual([2, 3, 10]);
});

test.each([
  ['before the selection extends it', 0, [0, 2, 3, 7]],
  ['inside the selection trims it', 7, [7]],
  ['after the selection replaces it', 8, [8]],
])('a start %s', (_, lineIndex, expected) => {
  expect(setSelectionStart(lines, [3, 7], lineIndex)).toEqual(expected);
});

test.each([
  ['after the selection extends it', 8, [2, 5, 7, 8]],
  ['inside the selection trims it', 2, [2]],
  ['before the selection replaces it', 0, [0]],
])('an end %s', (_, lineIndex, expected) => {
  expect(setSelectionEnd(lines, [2, 5], lineIndex)).toEqual(expected);
});

test('an omitted verse leaves a single blank line', () => {
  expect(getSelectedText(lines, [2, 3, 7, 8])).toBe('One\nTwo\n\nThree\nFour');
});
