import { getTimingProblem } from './timingProblem';

const bounds = { pageCount: 3, durationMs: 8000 };

test.each([
  ['one cue for each turn', { cuesMs: [1000, 2000], pageCount: 3 }],
  ['fewer cues than turns', { cuesMs: [1000], pageCount: 3 }],
  ['an unknown page count', { cuesMs: [1000] }],
  ['no cues', { cuesMs: [], pageCount: 5 }],
])('reports nothing for %s', (_name, cues) => {
  expect(getTimingProblem(cues, bounds)).toBeUndefined();
});

test.each([
  [
    'an added page',
    { cuesMs: [1000], pageCount: 2 },
    'timed for 2 pages, and the lyrics now have 3',
  ],
  ['a removed page', { cuesMs: [1000], pageCount: 4 }, 'timed for 4 pages'],
  ['too many cues', { cuesMs: [1000, 2000, 3000] }, '3 cues for 3 pages'],
  ['a shorter track', { cuesMs: [1000, 9000], pageCount: 3 }, 'page 3 comes after the end'],
])('reports %s', (_name, cues, expected) => {
  expect(getTimingProblem(cues, bounds)).toContain(expected);
});
