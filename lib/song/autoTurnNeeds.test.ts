import { autoTurnNeeds } from './autoTurnNeeds';

test.each([
  [false, 0, 'First attach a track and write lyrics of two pages or more.'],
  [false, 2, 'First attach a track.'],
  [true, 1, 'First add a page break to the lyrics.'],
  [true, 2, undefined],
])('with a track: %s, and %d pages: %s', (hasTrack, pageCount, needs) => {
  expect(autoTurnNeeds(hasTrack, pageCount)).toBe(needs);
});
