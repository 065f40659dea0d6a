import * as fc from 'fast-check';

import { cueProblems } from './cueRules';

const bounds = { pageCount: 3, durationMs: 25_000 };

test.each([[[]], [[10_000]], [[0, 25_000]], [[10_000, 10_001]]])('%j is allowed', (cuesMs) => {
  expect(cueProblems(cuesMs, bounds)).toEqual([]);
});

test.each([
  [[20_000, 10_000], 1, 'order', /increasing order.*later than 00:20\.0/],
  [[10_000, 10_000], 1, 'order', /increasing order/],
  [[10_000, 25_001], 1, 'track', /within the track, which ends at 00:25\.0/],
  [[1_000, 2_000, 3_000], 2, 'count', /Too many cues: the lyrics end on page 3/],
  [[undefined, 2_000], 0, 'time', /Type a time/],
])('%j is at fault in row %d, by the %s rule', (cuesMs, row, rule, message) => {
  expect(cueProblems(cuesMs, bounds)).toEqual([
    { row, rule, message: expect.stringMatching(message) },
  ]);
});

test('a track of unknown length sets no end', () => {
  expect(cueProblems([900_000], { pageCount: 2, durationMs: undefined })).toEqual([]);
});

test('cues pass exactly when they increase, fit the track and have a page each', () => {
  const cues = fc.array(fc.nat(30), { maxLength: 4 });
  fc.assert(
    fc.property(
      cues,
      fc.integer({ min: 1, max: 6 }),
      fc.nat(40),
      (cuesMs, pageCount, durationMs) => {
        const tidy = [...new Set(cuesMs)].sort((a, b) => a - b).filter((ms) => ms <= durationMs);
        const isValid = String(tidy.slice(0, pageCount - 1)) === String(cuesMs);
        expect(cueProblems(cuesMs, { pageCount, durationMs }).length === 0).toBe(isValid);
      },
    ),
    { seed: 2, numRuns: 2000 },
  );
});
