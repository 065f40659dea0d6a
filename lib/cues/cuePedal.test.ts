import * as fc from 'fast-check';

import { draftOfCues, editCueDraft, stampProblem } from './cueDraft';
import { cueCommandOf, markingHint, retakeStartMs } from './cuePedal';
import { pageIndexAt } from './pageAt';

test.each([
  [{ isTwoSwitch: false, isPlaying: false }, 'stamp', 'undo'],
  [{ isTwoSwitch: false, isPlaying: true }, 'stamp', 'undo'],
  [{ isTwoSwitch: true, isPlaying: false }, 'playOrPause', 'retake'],
  [{ isTwoSwitch: true, isPlaying: true }, 'stamp', 'playOrPause'],
])('with %j, next is %s and previous is %s', (mode, next, prev) => {
  const commands = ['next', 'prev', 'playStop'].map((action) => cueCommandOf(action, mode));
  expect(commands).toEqual([next, prev, 'playOrPause']);
});

test('each retake goes one cue further back, as far as the start', () => {
  const starts = [22_000, 20_000, 10_000, 0].map((ms) => retakeStartMs([10_000, 20_000], ms));
  expect(starts).toEqual([20_000, 10_000, 0, 0]);
});

test('the hint promises a mark exactly when the pedal makes one, and names its page', () => {
  const moments = fc.record({
    isTwoSwitch: fc.boolean(),
    isPlaying: fc.boolean(),
    restingMs: fc.nat(8).map((step) => step * 500),
    cuesMs: fc.subarray([1000, 2000, 3000]),
    pageCount: fc.integer({ min: 2, max: 5 }),
  });
  fc.assert(
    fc.property(moments, (moment) => {
      const { isPlaying, restingMs, cuesMs, pageCount } = moment;
      const positionMs = isPlaying ? restingMs + 120 : restingMs;
      const pageIndex = Math.min(pageIndexAt(cuesMs, positionMs), pageCount - 1);
      const draft = draftOfCues(cuesMs);
      const marks =
        cueCommandOf('next', moment) === 'stamp' &&
        !stampProblem(draft.rows, positionMs, pageCount);

      const promise = markingHint({ ...moment, pageIndex }).match(
        /^Pedal or corner (re-)?marks page (\d)$/,
      );
      expect(!!promise).toBe(marks);
      if (!promise) return;
      const { rows } = editCueDraft(draft, { type: 'stamp', positionMs });
      expect(rows[promise[2] - 2].ms).toBe(positionMs);
      expect(rows).toHaveLength(cuesMs.length + (promise[1] ? 0 : 1));
    }),
    { seed: 6, numRuns: 1000 },
  );
});
