import * as fc from 'fast-check';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { openLibrary } from '@/lib/library/library';

import { findGigProblems } from './gigCheck';

const readySong = { title: 'Anchor', pages: ['One', 'Two'], track: 'tone-3s.mp3', cuesMs: [1000] };

async function createFixture(songs) {
  const { changes, tracksByHash, ids } = sampleLibrary({ songs });
  const library = await openLibrary(memoryRecordStore(new Map()));
  await library.save(changes);
  const trackStore = { has: async (hash) => tracksByHash.has(hash) };
  const findProblems = (titles) =>
    findGigProblems(
      library,
      trackStore,
      titles.map((title) => ids.songs[title]),
    );
  return { library, trackStore, findProblems };
}

const getTypes = (problems) => problems.map((problem) => problem.type);

test.each([
  ['a complete song', {}, []],
  ['a song played without a track', { track: undefined, cuesMs: undefined }, []],
  ['a track that is not on this device', { trackMissing: true }, ['missingTrack']],
  ['no lyrics', { pages: undefined }, ['missingLyrics']],
  ['lyrics without words', { pages: [' '], cuesMs: undefined }, ['missingLyrics']],
  ['more cues than page turns', { cuesMs: [1000, 2000] }, ['invalidCues']],
  ['a cue after the end of the track', { cuesMs: [9000] }, ['invalidCues']],
])('checks %s', async (_name, overrides, expected) => {
  const { findProblems } = await createFixture([{ ...readySong, ...overrides }]);
  expect(getTypes(await findProblems(['Anchor']))).toEqual(expected);
});

test.each([
  ['song', 'missingSong'],
  ['audio', 'missingTrack'],
  ['lyrics', 'missingLyrics'],
  ['autoturn', 'missingCues'],
])('reports a link to an absent %s record as %s', async (kind, expected) => {
  const { library, findProblems } = await createFixture([readySong]);
  await library.save([{ kind, record: { ...library.list(kind)[0], deleted: true } }]);
  expect(getTypes(await findProblems(['Anchor']))).toEqual([expected]);
});

test('reports a track as missing when the store cannot be read', async () => {
  const { trackStore, findProblems } = await createFixture([readySong]);
  trackStore.has = () => Promise.reject(new Error('Read failed'));
  expect(getTypes(await findProblems(['Anchor']))).toEqual(['missingTrack']);
});

test('reports each faulty song once, in setlist order', async () => {
  const { findProblems } = await createFixture([
    readySong,
    { title: 'Beacon' },
    { ...readySong, title: 'Compass', track: 'tone-8s.mp3', trackMissing: true },
  ]);
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom('Anchor', 'Beacon', 'Compass')),
    async (titles) => {
      const reportedTitles = (await findProblems(titles)).map((problem) => problem.song.title);
      expect(reportedTitles).toEqual([...new Set(titles)].filter((title) => title !== 'Anchor'));
    },
  );
  await fc.assert(property, { seed: 7 });
});
