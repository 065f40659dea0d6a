import * as fc from 'fast-check';

import { formatCueTime, parseCueTime } from './cueTime';

test.each([
  [0, '00:00.0'],
  [99.9, '00:00.0'],
  [42_800, '00:42.8'],
  [59_999, '00:59.9'],
  [65_390, '01:05.3'],
  [3_600_000, '60:00.0'],
  [6_245_100, '104:05.1'],
])('%d ms shows as %s', (ms, text) => {
  expect(formatCueTime(ms)).toBe(text);
});

test.each([
  ['1:05', 65_000],
  ['01:05.3', 65_300],
  ['1:05,3', 65_300],
  ['65', 65_000],
  [' 20 s ', 20_000],
  ['0', 0],
  ['8.07', 8_070],
  ['1.005', 1_005],
  ['12.', 12_000],
  ['.5', 500],
])('"%s" is read as %d ms', (text, ms) => {
  expect(parseCueTime(text)).toBe(ms);
});

test.each([
  '',
  '.',
  's',
  'soon',
  '-5',
  '1:',
  '1:.5',
  ':05',
  '1:60',
  '1:2:3',
  '1e3',
  '1.05.3',
  '1 05',
])('"%s" is not a time', (text) => {
  expect(parseCueTime(text)).toBeUndefined();
});

test('a shown time reads back as the same tenth of a second', () => {
  fc.assert(
    fc.property(fc.nat(30_000_000), (ms) => {
      expect(parseCueTime(formatCueTime(ms))).toBe(ms - (ms % 100));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
