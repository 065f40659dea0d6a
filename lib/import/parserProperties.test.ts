import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import { songSchema } from '@shared/records';
import * as fc from 'fast-check';

import { cueProblems } from '@/lib/cues/cueRules';
import { lineText, pagesOf } from '@/lib/lyrics/pages';

import { readLyricsFile } from './readLyricsFile';
import { MAX_TEXT_BYTES } from './readSources';

const parameters = { seed: 7, numRuns: 400 };
const readSources = (content, fileName = 'Song.txt') =>
  readLyricsFile(new Uint8Array(Buffer.from(content)), fileName, () => 'id');

const fragment = fc.oneof(
  fc.constantFrom('\n', '\n\n', '\r', '\f', '\t', ' ', '---', '[', ']', '{', '}', ':', '#', '|'),
  fc.constantFrom(
    '{t:',
    '{soc}\n',
    '{eoc}\n',
    '{chorus}\n',
    '{ns}\n',
    '{np}\n',
    '{sot}\n',
    '{c:Chorus}',
  ),
  fc.constantFrom('\n[00:01.00]', '\n[01:07]', '[0:9:5]', '<00:02.00>', '[offset:-900]', '[ti:'),
  fc.constantFrom('Title: ', 'Key: G', 'Capo 2', 'Verse 1:', '[G]', 'Am  F', 'Row me home'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const songText = fc.array(fragment, { maxLength: 60, size: 'max' }).map((parts) => parts.join(''));
const nameSchema = songSchema.pick({ title: true, artist: true, note: true });

test('any content under any name is rejected or yields songs that the library accepts', () => {
  fc.assert(
    fc.property(
      fc.oneof(songText, fc.uint8Array()),
      fc.string({ unit: 'binary-ascii' }),
      (content, stem) => {
        const sources = readSources(content, `${stem}.txt`);
        expect(sources.length).toBeGreaterThan(0);
        for (const song of sources.filter(({ kind }) => kind === 'lyrics')) {
          expect(nameSchema.safeParse(song).error).toBeUndefined();
          expect(lyricsBodyProblem(song.body)).toBeUndefined();
          expect(pagesOf(song.body)).toHaveLength(song.pageCount);
          expect(cueProblems(song.cuesMs, song)).toEqual([]);
        }
      },
    ),
    parameters,
  );
});

test('the page of every LRC line is on show at the time of that line', () => {
  const timedLine = fc.record({ tenths: fc.nat(900), isPause: fc.boolean() });
  const offset = fc.integer({ min: -50, max: 50 });
  fc.assert(
    fc.property(
      fc.array(timedLine, { maxLength: 60, size: 'max' }),
      offset,
      (lines, offsetTenths) => {
        fc.pre(lines.some(({ isPause }) => !isPause));
        const text = lines.map(
          ({ tenths, isPause }, index) =>
            `[${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1)}]${isPause ? '' : index}`,
        );
        const [song] = readSources([`[offset:${offsetTenths * 100}]`, ...text].join('\n'));
        const pages = pagesOf(song.body).map((page) => page.map(lineText));

        expect(cueProblems(song.cuesMs, song)).toEqual([]);
        for (const [index, { tenths, isPause }] of lines.entries()) {
          const timeMs = Math.max(tenths - offsetTenths, 0) * 100;
          const pageIndex = song.cuesMs.filter((cueMs) => cueMs <= timeMs).length;
          if (!isPause) expect(pages[pageIndex]).toContain(String(index));
        }
      },
    ),
    parameters,
  );
});

// Super-linear time on a file of this size would exceed the test's timeout.
describe.each(['', 'Title: A\n\n', '{t:A}\n', '[00:01]'])(
  'a file at the size limit that starts with %j',
  (header) => {
    test.each([
      ['', '[', ''],
      ['{c:', ' ', 'x'],
      ['{c:', '{c: ', ''],
      ['[', 'G ', ''],
      ['G', ' ', '(x'],
      ['[a:', '-1', 'G'],
    ])('is parsed when it repeats %j %j %j', (prefix, unit, suffix) => {
      const text = header + prefix + unit.repeat(MAX_TEXT_BYTES / unit.length - 20) + suffix;
      expect(readSources(text)).toHaveLength(1);
    });
  },
);

test.each([
  ['chorus', `{soc}\n${'Row\n'.repeat(20_000)}{eoc}\n${'{chorus}\n'.repeat(20_000)}`],
  ['timed line', '[00:01]'.repeat(50_000) + 'Row '.repeat(50_000)],
])('a long %s that is repeated thousands of times is rejected', (_, text) => {
  expect(readSources(text)).toMatchObject([{ kind: 'rejected' }]);
});
