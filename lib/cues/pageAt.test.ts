import { pageIndexAt } from './pageAt';

test.each([
  [0, 0],
  [9_999.9, 0],
  [10_000, 1],
  [19_999, 1],
  [21_000, 2],
])('at %d ms, cues at 10 s and 20 s call for page index %d', (positionMs, index) => {
  expect(pageIndexAt([10_000, 20_000], positionMs)).toBe(index);
});

test('without cues the first page stays', () => {
  expect(pageIndexAt([], 60_000)).toBe(0);
});
