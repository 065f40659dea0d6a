import { steppedLevel } from './trackLevel';

test.each([
  [1, -1, 0.95],
  [0.35, -1, 0.3],
  [0.83, 1, 0.9],
  [1, 1, 1],
  [0.05, -1, 0.05],
  [0, 1, 0.05],
])('%d stepped by %d is %d', (level, direction, stepped) => {
  expect(steppedLevel(level, direction)).toBe(stepped);
});
