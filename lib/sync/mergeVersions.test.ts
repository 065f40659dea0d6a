import * as fc from 'fast-check';

import { mergeVersions } from './mergeVersions';

const fieldNames = ['artist', 'note', 'lyricsId', 'unknownField'];
const valueArbitrary = fc.constantFrom('a', 'b', 'c');
const songArbitrary = fc.record(
  {
    id: fc.constant('song'),
    updatedAt: fc.constantFrom('2027-01-01T10:00:00Z', '2027-01-01T10:30:00+01:00'),
    deleted: fc.boolean(),
    ...Object.fromEntries(fieldNames.map((name) => [name, valueArbitrary])),
  },
  { requiredKeys: ['id', 'updatedAt', 'deleted'] },
);
const versionsArbitrary = fc.record({
  base: fc.option(songArbitrary, { nil: undefined }),
  local: songArbitrary,
  remote: songArbitrary,
});
const checkProperty = (predicate) =>
  fc.assert(fc.property(versionsArbitrary, predicate), { seed: 1, numRuns: 1000 });

test('the result does not depend on which device merges', () => {
  checkProperty(({ base, local, remote }) => {
    const swapped = mergeVersions('song', { base, local: remote, remote: local });
    expect(mergeVersions('song', { base, local, remote })).toEqual(swapped);
  });
});

test('every field that a live version changed is in the merged or the losing version', () => {
  checkProperty((versions) => {
    const { merged, losingVersion = merged } = mergeVersions('song', versions);
    for (const edited of [versions.local, versions.remote].filter(({ deleted }) => !deleted)) {
      for (const name of fieldNames.filter((field) => edited[field] !== versions.base?.[field])) {
        expect([merged[name], losingVersion[name]]).toContain(edited[name]);
      }
    }
  });
});

const createVersion = (hour, fields) => ({
  id: 'record',
  updatedAt: `2027-01-01T0${hour}:00:00Z`,
  deleted: false,
  ...fields,
});

test('the losing version differs from the merged one only in the conflicting field', () => {
  const { merged, losingVersion } = mergeVersions('song', {
    base: createVersion(1, {}),
    local: createVersion(2, { note: 'Older', artist: 'The Owls' }),
    remote: createVersion(3, { note: 'Newer', audioFileId: 'track' }),
  });
  const sharedFields = { artist: 'The Owls', audioFileId: 'track' };
  expect(merged).toMatchObject({ ...sharedFields, note: 'Newer' });
  expect(losingVersion).toMatchObject({ ...sharedFields, note: 'Older' });
});

test('an adopted version survives a concurrent edit, even if it equals the base', () => {
  const { losingVersion } = mergeVersions('song', {
    base: createVersion(1, { note: 'Chosen' }),
    local: createVersion(2, { note: 'Chosen', adoptedCopyId: 'copy' }),
    remote: createVersion(3, { note: 'Other' }),
  });
  expect(losingVersion.note).toBe('Chosen');
});

test('a newer link update does not undo a deletion', () => {
  const remote = createVersion(2, { lyricsId: 'words', deleted: true });
  const versions = {
    base: createVersion(1, { lyricsId: 'words' }),
    local: createVersion(3, { deletedLyricsId: 'words' }),
    remote,
  };
  expect(mergeVersions('song', versions)).toEqual({ merged: remote });
});

test('deleting different songs of one setlist is not a conflict', () => {
  const { losingVersion } = mergeVersions('setlist', {
    base: createVersion(1, { songIds: ['a', 'b'] }),
    local: createVersion(2, { songIds: ['b'], deletedSongs: [{ songId: 'a', index: 0 }] }),
    remote: createVersion(3, { songIds: ['a'], deletedSongs: [{ songId: 'b', index: 1 }] }),
  });
  expect(losingVersion).toBeUndefined();
});

test('conflicting cues keep the page count that they were timed against', () => {
  const { merged } = mergeVersions('autoturn', {
    base: createVersion(1, { cuesMs: [1], pageCount: 2 }),
    local: createVersion(2, { cuesMs: [1, 2], pageCount: 3 }),
    remote: createVersion(3, { cuesMs: [5], pageCount: 2 }),
  });
  expect(merged).toMatchObject({ cuesMs: [5], pageCount: 2 });
});
