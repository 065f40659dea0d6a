import { titleOfFile } from './titleOfFile';

test.each([
  ['Night_Ferry.mp3', 'Night Ferry'],
  ['St. Anne’s Quay .M4A', 'St. Anne’s Quay'],
  ['99 Lamps.mp3', '99 Lamps'],
])('"%s" suggests "%s"', (fileName, title) => {
  expect(titleOfFile(fileName)).toBe(title);
});

test('truncates a long file name to the title limit', () => {
  expect(titleOfFile(`${'a'.repeat(200)}.mp3`)).toHaveLength(120);
});
