import * as fc from 'fast-check';

import { mergeFields } from './merge';

const fieldNames = ['title', 'note', 'songIds'];
const value = fc.oneof(fc.constantFrom('a', 'b', undefined), fc.subarray(['x', 'y']));
const version = fc.dictionary(fc.constantFrom(...fieldNames), value);
const serialize = JSON.stringify;

function assertForAllVersions(assertion) {
  fc.assert(fc.property(version, version, version, assertion), { seed: 5, numRuns: 300 });
}

test('an unchanged side yields the other side, without a conflict', () => {
  assertForAllVersions((base, other) => {
    const expected = { merged: other, conflictingFields: [] };
    expect(mergeFields(base, base, other)).toEqual(expected);
    expect(mergeFields(base, other, base)).toEqual(expected);
  });
});

test('the same edit on both sides is not a conflict', () => {
  assertForAllVersions((base, edited) => {
    expect(mergeFields(base, edited, edited)).toEqual({ merged: edited, conflictingFields: [] });
  });
});

test('a field conflicts exactly when the merge drops a change of the current version', () => {
  assertForAllVersions((base, edited, current) => {
    const { merged, conflictingFields } = mergeFields(base, edited, current);
    const droppedFields = fieldNames.filter(
      (field) =>
        serialize(current[field]) !== serialize(base[field]) &&
        serialize(current[field]) !== serialize(merged[field]),
    );
    expect(conflictingFields.sort()).toEqual(droppedFields.sort());
  });
});

test('updatedAt never conflicts', () => {
  const result = mergeFields({ updatedAt: '1' }, { updatedAt: '2' }, { updatedAt: '3' });
  expect(result.conflictingFields).toEqual([]);
});
