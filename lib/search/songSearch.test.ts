import fc from 'fast-check';

import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { foundLineOf, searchSongs } from './songSearch';

const song = (title, artist, words) => ({
  title,
  artist,
  lyrics: words && { body: bodyFromPlainText(words) },
});
const search = (songs, query) => searchSongs(songs, query, ({ lyrics }) => lyrics);

const anchor = song(
  'Anchor',
  'The Night Ferries',
  '[Chorus]\nHold the [Am7]rope, my love\n---\nTwenty-one red kites',
);
const songs = [
  song('!!!'),
  anchor,
  song('Déjà Vu', 'Søren Weiß'),
  song('Don’t Stop the Boat', 'AB/CD'),
  song('La-Di-Da'),
  song('Red Kite', 'The Night Ferries'),
  song('Ёлка', 'Паром'),
  song('夜の港'),
];

test.each([
  ['dont stop', ['Don’t Stop the Boat']],
  ["  DON'T   stop ", ['Don’t Stop the Boat']],
  ['don´t', ['Don’t Stop the Boat']],
  ['deja', ['Déjà Vu']],
  ['de\u0301ja\u0300', ['Déjà Vu']],
  ['soren weiss', ['Déjà Vu']],
  ['abcd', ['Don’t Stop the Boat']],
  ['ladida', ['La-Di-Da']],
  ['la di da', ['La-Di-Da']],
  ['ferries kite', ['Red Kite']],
  ['елка', ['Ёлка']],
  ['港', ['夜の港']],
  ['!!', ['!!!']],
  ['the rope my love', ['Anchor']],
  ['twenty one', ['Anchor']],
  ['red kite', ['Red Kite', 'Anchor']],
  ['love twenty', []],
  ['chorus', []],
  ['paragraph', []],
  ['.*', []],
])('%j finds %j', (query, titles) => {
  expect(search(songs, query).map(({ title }) => title)).toEqual(titles);
});

test('an empty query lists every song', () => {
  expect(search(songs, '  ')).toBe(songs);
});

test('a song found by its lyrics gives the line, and one found by name does not', () => {
  const lines = ['rope', 'KITES', 'anchor', 'gull', ''].map((query) =>
    foundLineOf(anchor, anchor.lyrics, query),
  );
  expect(lines).toEqual([
    'Hold the rope, my love',
    'Twenty-one red kites',
    undefined,
    undefined,
    undefined,
  ]);
});

test('any song is found at every step of typing its title', () => {
  const title = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
  const property = fc.property(title, fc.nat(10), (text, typed) => {
    const query = [...text].slice(0, typed).join('');
    expect(search([song(text)], query)).toHaveLength(1);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
