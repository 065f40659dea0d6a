import { createHash, randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { createMemoryTrackStore } from '@/dev/testing/memoryTrackStore';
import { checkTrack } from '@/lib/audio/newTrack';
import { findTimingProblem } from '@/lib/cues/timingProblem';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { getCueWarning, summarizeOutcomes } from './describeImport';
import { planImport } from './planImport';
import { readSources } from './readSources';
import { runImport } from './runImport';

const TRACK_DURATION_MS = 30_000;
const LRC = '[00:01]One\n[00:05]Two\n\n[00:10]Three\n[00:15]Four';

const services = {
  createId: randomUUID,
  readTags: async () => ({}),
  checkTrack: (file) =>
    checkTrack(file, {
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      lengthMs: async () => TRACK_DURATION_MS,
    }),
};

function createFile([name, content]) {
  const bytes = new Uint8Array(Buffer.from(content));
  const read = async () => ({ bytes, uri: URL.createObjectURL(new Blob([bytes])) });
  return { name, sizeBytes: bytes.length, read, release: jest.fn() };
}

async function createDevice(songs = []) {
  const { library, ids } = await createTestLibrary({ songs });
  const blobsByHash = new Map();
  const trackStore = createMemoryTrackStore(blobsByHash);

  /** `getEdits` receives the source ids by file name. */
  async function planFiles(files, getEdits = () => []) {
    const sources = await readSources(Object.entries(files).map(createFile), services);
    const edits = new Map(
      getEdits(Object.fromEntries(sources.map(({ fileName, id }) => [fileName, id]))),
    );
    return planImport(library, { sources, edits, storedHashes: new Set(blobsByHash.keys()) });
  }
  const runItems = (items, control) =>
    runImport(items, { library, trackStore, createId: randomUUID }, control);
  const importFiles = async (files, getEdits) => runItems(await planFiles(files, getEdits));
  const listPairs = () =>
    library
      .list('song')
      .map((song) => [song.title, library.get('audio', song.audioFileId)?.fileName]);
  return { library, ids, blobsByHash, trackStore, planFiles, runItems, importFiles, listPairs };
}

describe('pairing', () => {
  test.each([
    'dont_go.mp3',
    '03 - The Gulls - Don’t Go.mp3',
    '12 Dont Go.mp3',
    'Dont Go - Live.mp3',
    'Dont Go (no vocals).mp3',
    "Don't Go - The Gulls.mp3",
    "DON'T GO (backing track).mp3",
  ])('%s joins its lyrics', async (fileName) => {
    const device = await createDevice();
    await device.importFiles({ "Don't Go.txt": 'Stay', [fileName]: 'ID3a' });
    expect(device.listPairs()).toEqual([["Don't Go", fileName]]);
  });

  test('equal file names pair whatever the title field says', async () => {
    const device = await createDevice();
    await device.importFiles({ 'a1.cho': '{t:Low Tide}\nRow', 'a1.mp3': 'ID3a' });
    expect(device.listPairs()).toEqual([['Low Tide', 'a1.mp3']]);
  });

  test('one title by two artists makes two songs, each with its track', async () => {
    const device = await createDevice();
    await device.importFiles({
      'Gulls - Home.txt': 'Row',
      'Marsh - Home.txt': 'Walk',
      '01 - Marsh - Home.mp3': 'ID3a',
      '02 - Gulls - Home.mp3': 'ID3b',
    });
    expect(device.listPairs()).toEqual([
      ['Home', '02 - Gulls - Home.mp3'],
      ['Home (Marsh)', '01 - Marsh - Home.mp3'],
    ]);
  });

  test('a song named after its artist gets its own track', async () => {
    const device = await createDevice();
    await device.importFiles({
      'Gulls.txt': 'Row',
      'Gulls - Away.mp3': 'ID3a',
      'Gulls - Gulls.mp3': 'ID3b',
    });
    expect(device.listPairs()).toEqual([
      ['Away', 'Gulls - Away.mp3'],
      ['Gulls', 'Gulls - Gulls.mp3'],
    ]);
  });

  test('a track joins a library song', async () => {
    const device = await createDevice([{ title: 'Low Tide', pages: ['Row'] }]);
    await device.importFiles({ '01 low tide.mp3': 'ID3a' });
    expect(device.listPairs()).toEqual([['Low Tide', '01 low tide.mp3']]);
  });

  test('a chosen track overrides the names', async () => {
    const device = await createDevice();
    await device.importFiles({ 'A.txt': 'Row', 'B.txt': 'Sail', 'A.mp3': 'ID3a' }, (ids) => [
      [ids['B.txt'], { trackId: ids['A.mp3'] }],
    ]);
    expect(device.listPairs()).toEqual([
      ['A', undefined],
      ['B', 'A.mp3'],
    ]);
  });

  test('a chosen library song receives a track of another name', async () => {
    const device = await createDevice([{ title: 'Low Tide' }]);
    await device.importFiles({ 'mix.mp3': 'ID3a' }, (ids) => [
      [ids['mix.mp3'], { songId: device.ids.songs['Low Tide'] }],
    ]);
    expect(device.listPairs()).toEqual([['Low Tide', 'mix.mp3']]);
  });

  test('audio that two songs share is stored once', async () => {
    const device = await createDevice();
    await device.importFiles({ 'A.txt': 'Row', 'B.txt': 'Sail', 'A.mp3': 'ID3a', 'B.mp3': 'ID3a' });
    expect(device.listPairs()).toEqual([
      ['A', 'A.mp3'],
      ['B', 'A.mp3'],
    ]);
  });
});

test('a leading number is removed only if it continues a zero-padded sequence', async () => {
  const device = await createDevice();
  await device.importFiles({
    '09 Away.txt': 'Row',
    '10 Home.txt': 'Sail',
    '11_Kite.mp3': 'ID3a',
    '99 Steps.txt': 'Climb',
  });
  expect(
    device.library
      .list('song')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['99 Steps', 'Away', 'Home', 'Kite']);
});

describe('cues', () => {
  test('of two lyrics files for one song, the timed one is imported', async () => {
    const { library, importFiles } = await createDevice();
    await importFiles({ 'A.txt': 'Row', 'A.lrc': LRC, 'A.mp3': 'ID3a' });
    const [song] = library.list('song');
    expect(library.list('autoturn')).toMatchObject([
      { id: song.autoTurnId, songId: song.id, cuesMs: [9200], pageCount: 2 },
    ]);
  });

  test('cues after the end of the track are dropped, with a warning', async () => {
    const { library, importFiles } = await createDevice();
    const [outcome] = await importFiles({ 'A.lrc': `${LRC}\n\n[00:50]Five`, 'A.mp3': 'ID3a' });
    expect(getCueWarning(outcome)).toContain('ends before page 3');
    expect(findTimingProblem(library, library.list('autoturn')[0])).toBeUndefined();
  });

  test('cues are not added to a song with other lyrics', async () => {
    const { library, importFiles } = await createDevice([{ title: 'A', pages: ['Row', 'Sail'] }]);
    await importFiles({ 'A.lrc': LRC, 'A.mp3': 'ID3a' });
    expect(library.list('autoturn')).toEqual([]);
  });
});

describe('a second import', () => {
  test('of any files changes nothing', async () => {
    const stem = fc.constantFrom('Home', 'home', '01 Home', 'Gulls - Home', 'Marsh - Home', 'Away');
    const file = fc.oneof(
      fc.tuple(
        stem.map((name) => `${name}.txt`),
        fc.constantFrom('Row', 'Sail', LRC, '{t:Away}\nFly'),
      ),
      fc.tuple(
        stem.map((name) => `${name}.mp3`),
        fc.constantFrom('ID3a', 'ID3b', 'ID3c'),
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(file, { maxLength: 8 }), async (entries) => {
        const { library, importFiles } = await createDevice();
        await importFiles(Object.fromEntries(entries));
        const expected = new Map(library.entries);
        await importFiles(Object.fromEntries(entries));
        expect(library.entries).toEqual(expected);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('recognises a renamed song, and is not called a success', async () => {
    const { importFiles } = await createDevice();
    await importFiles({ 'A.txt': 'Row' }, (ids) => [[ids['A.txt'], { name: { title: 'B' } }]]);
    expect(summarizeOutcomes(await importFiles({ 'A.txt': 'Row' }))).toEqual({
      status: 'warning',
      message: 'Nothing was imported',
      detail: '1 skipped.',
    });
  });

  test('keeps edited lyrics', async () => {
    const { library, importFiles } = await createDevice([{ title: 'A', pages: ['Edited'] }]);
    const [outcome] = await importFiles({ 'A.txt': 'Row' });
    expect(outcome.action.reason).toContain('“A” already has other lyrics');
    expect(library.list('lyrics')).toMatchObject([{ body: bodyFromPlainText('Edited') }]);
  });

  test('restores a missing track file', async () => {
    const { blobsByHash, importFiles } = await createDevice();
    await importFiles({ 'A.mp3': 'ID3a' });
    blobsByHash.clear();
    await importFiles({ 'A.mp3': 'ID3a' });
    expect(blobsByHash.size).toBe(1);
  });

  test('of a stale preview makes no duplicate', async () => {
    const device = await createDevice();
    const staleItems = await device.planFiles({ 'A.txt': 'Row', 'B.txt': 'Sail' });
    await device.importFiles({ 'A.txt': 'Row' });
    await device.runItems(staleItems);
    expect(device.library.list('song').map(({ title }) => title)).toEqual(['A', 'B']);
  });
});

describe('failures', () => {
  test('bad files are skipped with their reasons, and the rest are imported', async () => {
    const { importFiles } = await createDevice();
    const outcomes = await importFiles({
      'a.jpg': 'x',
      'b.mp3': 'text',
      'c.wav': 'RIFF',
      'd.txt': 'x'.repeat(2 ** 21 + 1),
      'e.txt': 'Row',
      '.DS_Store': 'x',
      '._e.txt': 'x',
    });
    expect(outcomes.map(({ action, status }) => action.reason ?? status)).toEqual([
      expect.stringContaining('not a lyrics file or a track'),
      expect.stringContaining('does not hold mp3 or m4a audio'),
      expect.stringContaining('not an mp3 or m4a'),
      expect.stringContaining('2 MB limit'),
      'imported',
    ]);
  });

  test('a track that cannot be stored fails only its song', async () => {
    const device = await createDevice();
    jest.spyOn(device.trackStore, 'keep').mockRejectedValue(new Error('ENOSPC'));
    const outcomes = await device.importFiles({ 'A.txt': 'Row', 'B.mp3': 'ID3a', 'C.txt': 'Sail' });
    expect(outcomes).toMatchObject([
      { status: 'imported' },
      { status: 'failed', errorMessage: expect.stringContaining('storage is full') },
      { status: 'imported' },
    ]);
  });

  test('cancelling keeps the songs imported so far', async () => {
    const device = await createDevice();
    const controller = new AbortController();
    const items = await device.planFiles({
      'A.mp3': 'ID3a',
      'B.mp3': 'ID3b',
      'C.mp3': 'ID3c',
      'D.mp3': 'ID3d',
    });
    const outcomes = await device.runItems(items, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(summarizeOutcomes(outcomes)).toEqual({
      status: 'warning',
      message: '3 songs imported',
      detail: 'Cancelled with 1 song to go.',
    });
    expect(device.listPairs()).toEqual([
      ['A', 'A.mp3'],
      ['B', 'B.mp3'],
      ['C', 'C.mp3'],
    ]);
  });
});
