import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { findTimingProblem } from '@/lib/cues/timingProblem';
import { openLibrary } from '@/lib/library/library';

import { bodyFromPlainText } from './plainText';
import { saveLyrics } from './saveLyrics';

let library, ids;

beforeEach(async () => {
  const sample = sampleLibrary({
    songs: [
      { title: 'Low Tide', pages: ['One', 'Two'], cuesMs: [2000] },
      { title: 'Low Tide live', cuesMs: [3000] },
    ],
  });
  ids = sample.ids;
  library = await openLibrary(memoryRecordStore());
  await library.save(sample.changes);
});

const createBody = (pages) => bodyFromPlainText(pages.join('\n---\n'));
const getLyrics = () => library.get('lyrics', ids.lyrics['Low Tide']);
const getCues = (title = 'Low Tide') => library.get('autoturn', ids.autoTurns[title]);
const savePages = (pages, overrides) =>
  saveLyrics(library, {
    base: getLyrics(),
    title: 'Low Tide',
    body: createBody(pages),
    ...overrides,
  });

test.each([
  ['adds', ['One', 'Two', 'Three']],
  ['removes', ['One']],
])('an edit that %s a page is saved and marks the cues', async (_name, pages) => {
  const { timingProblem } = await savePages(pages);
  expect(getLyrics().body).toBe(createBody(pages));
  expect(getCues().cuesMs).toEqual([2000]);
  expect(timingProblem).toContain('timed for 2 pages');
  expect(findTimingProblem(library, getCues())).toBe(timingProblem);
});

test('an edit that keeps the page count does not write the cues', async () => {
  const expected = getCues();
  await savePages(['One more time', 'Two']);
  expect(getCues()).toBe(expected);
});

test('restoring the page count clears the mark', async () => {
  await savePages(['One', 'Two', 'Three']);
  await savePages(['One', 'Two']);
  expect(findTimingProblem(library, getCues())).toBeUndefined();
});

test('marks the cues of every song that shares the lyrics', async () => {
  await savePages(['One', 'Two'], { songId: ids.songs['Low Tide live'] });
  await savePages(['One', 'Two', 'Three']);
  expect(findTimingProblem(library, getCues('Low Tide live'))).toContain('timed for 2 pages');
});

test('keeps a concurrent edit of the body as a conflict copy', async () => {
  const base = getLyrics();
  await savePages(['Other tab', 'Two']);
  await savePages(['This tab', 'Two'], { base });
  expect(library.list('lyrics')).toMatchObject([
    { title: 'Low Tide', body: createBody(['This tab', 'Two']) },
    { title: 'Low Tide (conflict)', body: createBody(['Other tab', 'Two']) },
  ]);
});
