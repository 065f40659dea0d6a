import * as fc from 'fast-check';

import {
  differsFrom,
  draftOfCues,
  editCueDraft,
  shiftProblem,
  stampProblem,
  timesOf,
} from './cueDraft';
import { cueProblems } from './cueRules';
import { pageIndexAt } from './pageAt';

const rowsAfter = (cuesMs, ...edits) => edits.reduce(editCueDraft, draftOfCues(cuesMs)).rows;
const timesAfter = (cuesMs, ...edits) => timesOf(rowsAfter(cuesMs, ...edits));
const stamp = (positionMs) => ({ type: 'stamp', positionMs });
const typed = (row, text) => ({ type: 'type', row, text });
const undo = { type: 'undo' };

describe('stamping', () => {
  test('keeps the millisecond and shows the tenth', () => {
    expect(rowsAfter([], stamp(42_876.4))).toEqual([{ text: '00:42.8', ms: 42_876 }]);
  });

  test('ahead of a cue brings that cue forward and leaves the others', () => {
    expect(timesAfter([10_000, 20_000, 30_000], stamp(18_000))).toEqual([10_000, 18_000, 30_000]);
  });

  test('fills a row that was added by hand', () => {
    expect(rowsAfter([1_000], { type: 'add' }, stamp(2_000))).toEqual(rowsAfter([1_000, 2_000]));
  });

  test.each([
    [[], 0, /Play the track/],
    [[5_000], 5_000.6, /cue here already/],
    [[5_000, 6_000], 7_000, /last page/],
  ])('with cues %j at %d ms is declined', (cuesMs, positionMs, reason) => {
    expect(stampProblem(rowsAfter(cuesMs), positionMs, 3)).toMatch(reason);
  });

  test('anywhere, in any order, turns one page and breaks no rule', () => {
    const positions = fc.array(fc.nat(120).map((quarters) => quarters / 4));
    fc.assert(
      fc.property(positions, fc.integer({ min: 1, max: 6 }), (presses, pageCount) => {
        let draft = draftOfCues([]);
        for (const positionMs of presses) {
          if (stampProblem(draft.rows, positionMs, pageCount)) continue;
          const pageIndex = pageIndexAt(timesOf(draft.rows), positionMs);
          draft = editCueDraft(draft, stamp(positionMs));
          expect(pageIndexAt(timesOf(draft.rows), positionMs)).toBe(pageIndex + 1);
          expect(cueProblems(timesOf(draft.rows), { pageCount, durationMs: 30 })).toEqual([]);
        }
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

test('a nudge moves one cue, and stops at the start of the track', () => {
  expect(timesAfter([1_234, 5_000], { type: 'nudge', row: 0, byMs: 100 })).toEqual([1_334, 5_000]);
  expect(timesAfter([40], { type: 'nudge', row: 0, byMs: -100 })).toEqual([0]);
});

test('a shift moves every cue, but none to before the track', () => {
  expect(timesAfter([1_234, 5_000], { type: 'shift', byMs: -1_000 })).toEqual([234, 4_000]);
  expect(shiftProblem(rowsAfter([1_200, 5_000]), -1_200)).toBeUndefined();
  expect(shiftProblem(rowsAfter([1_200, 5_000]), -1_300)).toMatch(/first cue is at 00:01\.2/);
});

test('a run of keystrokes in one row is undone as one', () => {
  const typing = [typed(0, '2'), typed(1, '1'), typed(1, '1:'), typed(1, '1:05')];
  expect(timesAfter([1_000, 9_000], ...typing)).toEqual([2_000, 65_000]);
  expect(timesAfter([1_000, 9_000], ...typing, undo)).toEqual([2_000, 9_000]);
  expect(timesAfter([1_000, 9_000], ...typing, undo, typed(0, '3'), undo)).toEqual([2_000, 9_000]);
});

test('text that is not a time is a change; another spelling of the same time is not', () => {
  expect(differsFrom(rowsAfter([], { type: 'add' }, typed(0, 'soon')), [])).toBe(true);
  expect(differsFrom(rowsAfter([65_000], typed(0, '65')), [65_000])).toBe(false);
});

test('undoing any edits leads back to the saved cues', () => {
  const anyEdit = fc.record({
    type: fc.constantFrom('stamp', 'type', 'nudge', 'shift', 'add', 'remove', 'clear', 'undo'),
    row: fc.nat(3),
    positionMs: fc.nat(30_000),
    byMs: fc.integer({ min: -5_000, max: 5_000 }),
    text: fc.constantFrom('', '7', '0:12,5', 'soon'),
  });
  fc.assert(
    fc.property(fc.array(anyEdit), (edits) => {
      const saved = [10_001, 20_002];
      expect(rowsAfter(saved, ...edits, ...edits.map(() => undo))).toEqual(rowsAfter(saved));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a stamp keeps an earlier cue that follows a row without a time', () => {
  const draft = editCueDraft(draftOfCues([5_000, 10_000]), { type: 'type', row: 0, text: '' });
  const { rows } = editCueDraft(draft, { type: 'stamp', positionMs: 15_000 });
  expect(rows.map(({ ms }) => ms)).toEqual([undefined, 10_000, 15_000]);
});
