import { limits } from '@shared/limits';
import * as fc from 'fast-check';

import { planParts } from './planParts.ts';

const createItem = (kind, index, fields) => ({
  kind,
  path: `${kind}/${index}`,
  isDeleted: false,
  jsonBytes: 500,
  linkedPaths: [],
  ...fields,
});

const anyItems = fc
  .record({
    trackSizes: fc.array(fc.integer({ min: 1, max: limits.trackBytes }), { maxLength: 20 }),
    lyricsSizes: fc.array(fc.nat(limits.lyricsBodyBytes), { maxLength: 20 }),
    songs: fc.array(fc.tuple(fc.nat(10), fc.nat(10), fc.boolean()), { maxLength: 40, size: 'max' }),
  })
  .map(({ trackSizes, lyricsSizes, songs }) => [
    ...songs.map(([audioIndex, lyricsIndex, isDeleted], index) =>
      createItem('song', index, {
        isDeleted,
        linkedPaths: [`audio/${audioIndex}`, `lyrics/${lyricsIndex}`],
      }),
    ),
    ...lyricsSizes.map((jsonBytes, index) => createItem('lyrics', index, { jsonBytes })),
    ...trackSizes.map((sizeBytes, index) => createItem('audio', index, { track: { sizeBytes } })),
  ]);

function checkPlans(assertPlan) {
  const property = fc.property(anyItems, (items) => {
    assertPlan(planParts(items, limits.packagePartBytes), items);
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
}

test('no part exceeds 100 MB', () => {
  checkPlans((parts) => {
    expect(Math.max(...parts.map((part) => part.sizeBytes))).toBeLessThanOrEqual(100_000_000);
  });
});

test('every item is in a part', () => {
  checkPlans((parts, items) => {
    expect(new Set(parts.flatMap((part) => [...part.items]))).toEqual(new Set(items));
  });
});

test('a live song is in the same part as the items that it links to', () => {
  checkPlans((parts, items) => {
    for (const part of parts) {
      const linkedPaths = [...part.items]
        .filter((item) => !item.isDeleted)
        .flatMap((item) => item.linkedPaths);
      expect(
        items.filter((item) => linkedPaths.includes(item.path) && !part.items.has(item)),
      ).toEqual([]);
    }
  });
});

test('a part holds at most 4,000 items', () => {
  const items = Array.from({ length: 9000 }, (_, index) => createItem('song', index));
  const parts = planParts(items, limits.packagePartBytes);
  expect(parts.map((part) => part.items.size)).toEqual([4000, 4000, 1000]);
});
