import * as fc from 'fast-check';

import { followCues } from './followCues';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function follow(cuesMs, positionAfter = (elapsedMs) => elapsedMs) {
  const start = Date.now();
  const reports = [];
  const player = { positionMs: () => positionAfter(Date.now() - start) };
  const stop = followCues(player, cuesMs, (positionMs) => {
    expect(positionMs).toBe(player.positionMs());
    reports.push(positionMs);
  });
  return { reports, stop };
}

test('reports at once, on each cue and twice a second', () => {
  const { reports } = follow([1_234, 1_300]);
  jest.advanceTimersByTime(2_000);
  expect(reports).toEqual([0, 500, 1_000, 1_234, 1_300, 1_800]);
});

test('meets every cue within 3 ms on a player that starts late and drifts', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 100, max: 20_000 }), { minLength: 1 }),
      fc.nat(400),
      fc.double({ min: 0.98, max: 1.003, noNaN: true }),
      (cuesMs, startUpMs, rate) => {
        const { reports, stop } = follow(cuesMs, (ms) => Math.max(ms - startUpMs, 0) * rate);
        jest.advanceTimersByTime(22_000);
        stop();
        for (const cueMs of cuesMs) {
          expect(reports.find((ms) => ms >= cueMs) - cueMs).toBeLessThan(3);
        }
      },
    ),
    { seed: 3 },
  );
});

test('finds its cue again after the position jumps', () => {
  const { reports } = follow([60_750], (ms) => (ms < 200 ? ms : ms + 60_000));
  jest.advanceTimersByTime(1_000);
  expect(reports).toContain(60_750);
});

test('a player stalled just short of a cue is soon read only twice a second', () => {
  const { reports } = follow([1_000], (ms) => Math.min(ms, 999));
  jest.advanceTimersByTime(10_000);
  reports.length = 0;
  jest.advanceTimersByTime(2_000);
  expect(reports).toEqual([999, 999, 999, 999]);
});

test('can be stopped from its own listener', () => {
  const start = Date.now();
  const stop = followCues({ positionMs: () => Date.now() - start }, [100], (ms) => {
    if (ms >= 100) stop();
  });
  jest.advanceTimersByTime(100);
  expect(jest.getTimerCount()).toBe(0);
});
