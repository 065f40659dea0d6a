import { readFileSync } from 'node:fs';

import { windows1252fromString } from '@exodus/bytes/single-byte.js';

import { getSongFilePath, songFileNames } from '@/dev/fixtures/songFiles';
import { lineText, pagesOf } from '@/lib/lyrics/pages';
// Node 20 decodes Windows-1252 as ISO-8859-1, so these tests use the decoder that phones use.
import '@/services/textDecoderPolyfill';

import { readLyricsFile } from './readLyricsFile';

function readSongs(content, fileName = 'Song.txt') {
  return readLyricsFile(new Uint8Array(Buffer.from(content)), fileName, () => 'id').map(
    (source) => ({
      ...source,
      pages: source.body && pagesOf(source.body).map((page) => page.map(lineText)),
    }),
  );
}
const readSong = (content, fileName) => readSongs(content, fileName)[0];
const readFixture = (format, fileName = songFileNames[format]) =>
  readSongs(readFileSync(getSongFilePath(format)), fileName);

describe('plain text', () => {
  test('a chord sheet gets labels, inline chords, a note and a page for each verse', () => {
    expect(readFixture('chordSheet')).toMatchObject([
      {
        title: 'Tin Roof Rain',
        artist: 'The Gulls',
        note: 'Key G · Capo 2',
        pages: [
          ['[Intro] [G] [D] [Em] x2'],
          ['[Verse 1]', '[G]Rain on the [D]tin roof,', 'the [Em]kettle’s on aga[C]in [G]'],
          ['[CHORUS]', '[C]Meet me at the café', '[G]When the gutters overflow'],
          ['[Outro]', '[G] [D] [G]'],
        ],
      },
    ]);
  });

  test.each([
    ['explicit marks override verses', 'One\n\nTwo\n---\nThree', [['One', '', 'Two'], ['Three']]],
    ['a form feed is a page break', 'One\fTwo', [['One'], ['Two']]],
    ['a trailing mark is not a page break', 'One\n\nTwo\n---', [['One'], ['Two']]],
    [
      'a long rule only ends a verse',
      `One\nTwo\n${'-'.repeat(40)}\nSix\n\nTen`,
      [['One', 'Two'], ['Six'], ['Ten']],
    ],
    [
      'double spacing is removed',
      'a\n\nb\n\nc\n\n\n\nd\n\ne\n\nf',
      [
        ['a', 'b', 'c'],
        ['d', 'e', 'f'],
      ],
    ],
    ['tabs align chords', 'G\tD7\nRain on the roof', [['[G]Rain on [D7]the roof']]],
    [
      'words after a label get their own line',
      'Chorus: Row me home',
      [['[Chorus]', 'Row me home']],
    ],
    ['a label keeps its remark', 'CHORUS  2 (quiet):\nRow', [['[CHORUS 2 (quiet)]', 'Row']]],
  ])('%s', (_, text, expected) => {
    expect(readSong(text).pages).toEqual(expected);
  });

  test.each([
    'A',
    'A B C',
    'Time: the thief of Sundays',
    'Key to my heart',
    'Capo I said to him',
    'Bridge over the Ouse',
    'And she said:',
    'End',
    '#1 with a bullet',
    '{softly}',
    '<script>alert(1)</script>',
  ])('the sung line "%s" is kept as written', (line) => {
    expect(readSong(`${line}\nRow me home\nRow me home`).pages).toEqual([
      [line, 'Row me home', 'Row me home'],
    ]);
  });

  test.each([
    ['Low Tide\n========\nRow\nRow', 'x.txt', undefined],
    ['Low Tide - The Gulls\n\nRow\nRow', 'low_tide.txt', 'The Gulls'],
    ['Low Tide\nby The Gulls\n\nRow\nRow', 'Low Tide.txt', 'The Gulls'],
    ['Title: Low Tide\nArtist: The Gulls\n\nRow\nRow', 'x.txt', 'The Gulls'],
    ['Low Tide\n\nRow\nRow', '12 Low Tide.txt', undefined],
    ['Title: Low Tide\nRow\nRow\n', 'x.txt', undefined],
  ])('the heading of %j names the song', (text, fileName, artist) => {
    expect(readSong(text, fileName)).toMatchObject({
      title: 'Low Tide',
      artist,
      pages: [['Row', 'Row']],
    });
  });

  test.each(['Band: Row, row!', 'Song: all I have', 'Time: 3 in the morning', 'Book: closed'])(
    '"%s" after a sung line is not a field',
    (line) => {
      expect(readSong(`Row me home\n${line}\n\nSail on`).pages[0]).toEqual(['Row me home', line]);
    },
  );

  test.each([
    ['Oh the water', 'Oh the wind'],
    ['Low tide', 'by Monday morning'],
  ])('the sung lines "%s" and "%s" before Verse 1 are not a heading', (...lines) => {
    expect(readSong(`${lines.join('\n')}\n\nVerse 1:\nRow`, 'Low Tide.txt').pages[0]).toEqual(
      lines,
    );
  });

  test('lines that name their singer are kept below the fields', () => {
    expect(readSong('Title: Low Tide\nAnn: Row\nBo: Sail\n\nHome').pages).toEqual([
      ['Ann: Row', 'Bo: Sail'],
      ['Home'],
    ]);
  });

  test.each([
    ['Standard Tuning', undefined],
    ['Slow blues, drums count in', undefined],
    ['Low Tide\n========', undefined],
    ['Low Tide - The Gulls', 'The Gulls'],
    ['Low Tide chords by The Gulls', 'The Gulls'],
  ])('%j above a field keeps the title of the file name', (text, artist) => {
    expect(readSong(`${text}\nCapo 2\n\nRow\nSail`, 'Low Tide.txt')).toMatchObject({
      title: 'Low Tide',
      artist,
    });
  });

  test.each(['Key: G  Capo: 2', 'Key: G (capo 2)', 'Capo 2, Key G', 'Tempo: 90 | Key: G | Capo 2'])(
    'every field of "%s" is read',
    (line) => {
      expect(readSong(`${line}\n\nRow`)).toMatchObject({
        note: 'Key G · Capo 2',
        pages: [['Row']],
      });
    },
  );

  test('a first verse that opens with the title is not a heading', () => {
    expect(readSong('Low tide\nHigh hopes\n\nChorus:\nRow', 'Low Tide.txt').pages[0]).toEqual([
      'Low tide',
      'High hopes',
    ]);
  });
});

describe('ChordPro', () => {
  test('every song of a file is read, with its fields, labels and repeated chorus', () => {
    const chorus = ['[Chorus]', '[G]Slow signal, [D]let me through'];
    expect(readFixture('chordPro')).toMatchObject([
      {
        title: 'Slow Signal',
        artist: 'The Gulls',
        note: 'Key D · Capo 3',
        pages: [
          ['[Verse 1]', '[D]Red lamp on the [G]cutting', 'Frost along the [A]line'],
          chorus,
          ['[Verse 2]', 'Guard asleep in [Bm]second class'],
          chorus,
        ],
      },
      {
        title: 'Red Kite',
        artist: 'Marsh Lane',
        note: undefined,
        pages: [
          ['Red kite [Am]over the ring road', '', "Nobody's looking [C]up"],
          ['I pull onto the [G]verge'],
        ],
      },
    ]);
  });

  test('braced words within a sung line are kept', () => {
    expect(readSong('{t:One}\nRow {softly} home{c:x2}').pages).toEqual([['Row {softly} home']]);
  });

  test('a tab section without an end keeps the lyrics after it', () => {
    expect(readSong('{t:One}\nRow\n{sot}\ne|---1---3---|\n\nSail').pages).toEqual([
      ['Row'],
      ['Sail'],
    ]);
  });

  test('a second title starts a song', () => {
    expect(readSongs('{t:One}\nRow\n{t:Two}\nSail').map(({ title }) => title)).toEqual([
      'One',
      'Two',
    ]);
  });

  test.each([
    '{c:Chorus 2}\n{soc}\nRow\n{eoc}',
    '{soc}\nChorus 2:\nRow\n{eoc}',
    '{soc label="Chorus 2"}\nRow\n{eoc}',
  ])('%j has one label', (text) => {
    expect(readSong(text).pages).toEqual([['[Chorus 2]', 'Row']]);
  });

  test.each(['{t:Отлив}\n{st:Low Tide}\nRow', '{t:Low Tide}\n{st:Capo 2}\nRow'])(
    'the subtitle of %j is not an artist',
    (text) => {
      expect(readSong(text).artist).toBeUndefined();
    },
  );
});

test('OnSong names, labels and line styles are read', () => {
  expect(readFixture('onSong')).toMatchObject([
    {
      title: 'Last Orders',
      artist: 'Marsh Lane',
      note: 'Key A',
      pages: [
        ['[Verse 1]', '[A]Chairs up on the [D]tables', 'Towels across the taps'],
        ['[Crowd Part]', 'One more for the [E]road'],
      ],
    },
  ]);
});

describe('LRC', () => {
  const formatLines = (seconds) =>
    seconds.map((second) => `[00:${second}.00]Line ${second}`).join('\n');

  test('the offset, repeated timestamps and word tags are applied', () => {
    const chorus = ['Carry me over', 'Night ferry, night ferry'];
    expect(readFixture('lrc')).toMatchObject([
      {
        title: 'Night Ferry',
        artist: 'The Gulls',
        pages: [
          ['Ropes off at midnight', 'Diesel on the air'],
          chorus,
          ['Tea in a paper cup', 'Lights along the shore'],
          chorus,
        ],
        cuesMs: [2700, 4800, 6800],
      },
    ]);
  });

  test('unmarked lines make pages of four, each cued 0.8 s early', () => {
    expect(readSong(formatLines([0, 5, 10, 15, 20, 25, 30, 35])).cuesMs).toEqual([19_200]);
  });

  test('ID tags can share a line with each other and with lyrics', () => {
    expect(readSong('[ti:One [Live]][ar:Gulls][00:01.00]Row\n[00:03.00]Sail')).toMatchObject({
      title: 'One [Live]',
      artist: 'Gulls',
      pages: [['Row', 'Sail']],
    });
  });

  test('a label that names its singer is not an ID tag', () => {
    expect(readSong('[Chorus: Ann]\n[00:01.00]Row').pages).toEqual([['[Chorus: Ann]', 'Row']]);
  });

  test('a long gap starts a page', () => {
    expect(readSong(formatLines([0, 4, 8, 40, 44])).cuesMs).toEqual([39_200]);
  });

  test('an untimed translation stays with its line', () => {
    expect(readSong('[00:01.00]Marée basse\nLow tide\n[00:03.00]Rame').pages).toEqual([
      ['Marée basse', 'Low tide', 'Rame'],
    ]);
  });
});

test.each(['chordPro', 'onSong', 'lrc'])('%s is detected in a .txt file', (format) => {
  const expected = readFixture(format).map((song) => ({ ...song, fileName: 'x.txt' }));
  expect(readFixture(format, 'x.txt')).toEqual(expected);
});

describe.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a BOM', (text) => Buffer.from(`\uFEFF${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ['Windows-1252', windows1252fromString],
])('%s', (_, encode) => {
  test.each(['\n', '\r\n', '\r'])('with %j line ends gives the same song', (lineEnd) => {
    const text = readFileSync(getSongFilePath('chordSheet'), 'utf8').replace(/\r?\n/g, lineEnd);
    expect(readSongs(encode(text), songFileNames.chordSheet)).toEqual(readFixture('chordSheet'));
  });
});

test.each([
  ['an empty file', '', 'no lyrics'],
  ['a title alone', '{title: Low Tide}', 'no lyrics for “Low Tide”'],
  ['RTF', '{\\rtf1\\ansi Row}', 'not plain text'],
  ['binary content', 'PK\x03\x04\0\0Row', 'not plain text'],
  ['too many characters', 'x'.repeat(100_001), '100,001 characters'],
  ['too many pages', 'Row\n---\n'.repeat(201), '201 pages'],
])('%s is rejected with the reason', (_, text, reason) => {
  expect(readSongs(text)).toMatchObject([
    { kind: 'rejected', reason: expect.stringContaining(reason) },
  ]);
});
