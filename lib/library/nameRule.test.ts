import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';

import { openLibrary } from './library';
import { createUniqueName, validateName } from './nameRule';
import { appendNameSuffix } from './names';

async function createLibrary(...titles) {
  const library = await openLibrary(memoryRecordStore());
  const songs = titles.map((title) => ({ id: randomUUID(), title }));
  await library.save(songs.map((record) => ({ kind: 'song', record })));
  return { library, songs };
}

test.each(['', '   ', '\t\n'])('rejects the empty name %j', async (name) => {
  const { library } = await createLibrary();
  expect(validateName(library, 'song', { name })).toEqual({ message: 'Enter a title.' });
});

test.each(['déjà vu', ' DÉJÀ VU ', 'De\u0301ja\u0300 Vu', 'Déjà\tVu'])(
  'rejects %j as a duplicate of "Déjà Vu"',
  async (name) => {
    const { library } = await createLibrary('Déjà Vu');
    expect(validateName(library, 'song', { name }).message).toMatch(/already have a song called/);
  },
);

test('accepts a name that only another kind uses', async () => {
  const { library } = await createLibrary('Crazy');
  expect(validateName(library, 'lyrics', { name: 'Crazy' })).toBeUndefined();
});

test('suggests the artist as the suffix of a duplicate', async () => {
  const { library } = await createLibrary('Crazy');
  const error = validateName(library, 'song', { name: 'Crazy', artist: 'The Tides' });
  expect(error.suggestion).toBe('Crazy (The Tides)');
});

test('suggests the next unused number when the artist suffix is taken', async () => {
  const { library } = await createLibrary('Crazy', 'Crazy (The Tides)', 'Crazy (2)');
  const error = validateName(library, 'song', { name: 'Crazy', artist: 'The Tides' });
  expect(error.suggestion).toBe('Crazy (3)');
});

test('accepts an unchanged name that two records share', async () => {
  const { library, songs } = await createLibrary('Crazy', 'Crazy');
  expect(validateName(library, 'song', { id: songs[0].id, name: 'CRAZY' })).toBeUndefined();
});

test.each([{ title: 'Sane' }, { deleted: true }])('frees a name after %j', async (fields) => {
  const { library, songs } = await createLibrary('Crazy');
  expect(validateName(library, 'song', { name: 'Crazy' })).toBeDefined();
  await library.save([{ kind: 'song', record: { ...songs[0], ...fields } }]);
  expect(validateName(library, 'song', { name: 'Crazy' })).toBeUndefined();
});

test('truncates a suffixed name between graphemes', () => {
  const name = appendNameSuffix('setlist', '👩‍🎤'.repeat(16), 'conflict');
  expect(name).toBe(`${'👩‍🎤'.repeat(13)} (conflict)`);
});

test('createUniqueName always returns a valid name', async () => {
  const text = fc.stringMatching(/^[aAé][aAé ()2]{0,119}$/, { size: 'max' });
  const property = fc.asyncProperty(text, text, async (name, artist) => {
    const { library } = await createLibrary();
    for (let count = 0; count < 4; count += 1) {
      const title = createUniqueName(library, 'song', { name, artist });
      expect(validateName(library, 'song', { name: title })).toBeUndefined();
      await library.save([{ kind: 'song', record: { id: randomUUID(), title } }]);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});
