import * as fc from 'fast-check';

import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { findMatchedLine, searchRecords } from './recordSearch';

const createSongFixture = (title, artist, words) => ({
  title,
  artist,
  lyrics: words && { body: bodyFromPlainText(words) },
});
const searchSongs = (songs, query) => searchRecords(songs, query, ({ lyrics }) => lyrics);

const anchor = createSongFixture(
  'Anchor',
  'The Night Ferries',
  '[Chorus]\nHold the [Am7]rope, my love\n---\nTwenty-one red kites',
);
const songs = [
  createSongFixture('!!!'),
  anchor,
  createSongFixture('Déjà Vu', 'Søren Weiß'),
  createSongFixture('Don’t Stop the Boat', 'AB/CD'),
  createSongFixture('La-Di-Da'),
  createSongFixture('Red Kite', 'The Night Ferries'),
  createSongFixture('Ёлка', 'Паром'),
  createSongFixture('夜の港'),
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
  expect(searchSongs(songs, query).map(({ title }) => title)).toEqual(titles);
});

test('an empty query lists every song', () => {
  expect(searchSongs(songs, '  ')).toBe(songs);
});

test('a song found by its lyrics gives the line, and one found by name does not', () => {
  const lines = ['rope', 'KITES', 'anchor', 'gull', ''].map((query) =>
    findMatchedLine(anchor, anchor.lyrics, query),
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
    expect(searchSongs([createSongFixture(text)], query)).toHaveLength(1);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

describe.each([
  ['title', (text) => createSongFixture(text)],
  ['lyric line', (text) => createSongFixture('0', undefined, text)],
])('in a %s', (_field, createSong) => {
  test.each([
    ['wait for me', 'Wait...for me'],
    ['rock n roll', 'Rock’n’roll'],
    ['sos', 'S.O.S.'],
    ['grosse', 'GROẞE'],
    ['ışık', 'IŞIK'],
    ['istanbul', 'İstanbul'],
    ['dem dong', 'Đêm đông'],
    ['lodz', 'Łódź'],
    ['ΦΑΡΟΣ', 'φάρος'],
    ['елка', 'Ёлка'],
    ['שלום', 'שָׁלוֹם'],
    ['احبك', 'أُحِبُّـــك'],
    ['さくら', 'サクラ'],
    ['ｻｸﾗ', 'さくら'],
    ['夜の港さよなら', '夜の港、さよなら'],
    ['항구', '밤의 항구'],
    ['harbour', 'har\u00ADbour'],
  ])('%j matches %j', (query, text) => {
    expect(searchSongs([createSong(text)], query)).toHaveLength(1);
  });

  test.each([
    ['कुल', 'कल'],
    ['ดี', 'ดู'],
  ])('%j does not match %j, which has another vowel', (query, text) => {
    expect(searchSongs([createSong(text)], query)).toEqual([]);
  });
});

test('a lyric match does not start inside a word', () => {
  expect(searchSongs([anchor], 'hero')).toEqual([]);
});

test('setlists and tracks match by name', () => {
  const records = [{ name: 'Café Friday' }, { fileName: 'cafe.mp3' }, { name: 'Saturday' }];
  expect(searchRecords(records, 'cafe')).toEqual(records.slice(0, 2));
});

test('consecutive words of a line match, whatever separates them', () => {
  const word = fc.stringMatching(/^[a-zéøñжλ港]{1,8}$/);
  const separator = fc.constantFrom(' ', ', ', '...', ' – ', '/', '、', '\u00A0', '! ');
  const property = fc.property(
    fc.array(word, { minLength: 1, maxLength: 8 }),
    separator,
    separator,
    fc.nat(),
    (words, lineSeparator, querySeparator, offset) => {
      const line = words.join(lineSeparator);
      const query = words.slice(offset % words.length).join(querySeparator);
      const record = createSongFixture('0', undefined, `0\n${line}`);
      expect(findMatchedLine(record, record.lyrics, query.toUpperCase())).toBe(line);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
