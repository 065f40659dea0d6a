import { summariseSet } from './summary';

const records = {
  song: { long: { audioFileId: 'long' }, sting: { audioFileId: 'sting' }, unplugged: {} },
  audio: { long: { durationMs: 222_000 }, sting: { durationMs: 8000 } },
};
const library = { get: (kind, id) => records[kind][id] };

test.each([
  [[], '0 songs'],
  [['unplugged'], '1 song'],
  [['sting'], '1 song · 1 min'],
  [['long', 'long'], '2 songs · 7 min'],
  [['long', 'unplugged'], '2 songs · 4+ min'],
  [['long', 'deleted'], '1 song · 4 min'],
])('%j is "%s"', (songIds, summary) => {
  expect(summariseSet(library, songIds)).toBe(summary);
});
