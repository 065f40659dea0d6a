import { limits } from '@shared/limits';
import * as fc from 'fast-check';

import { computeSha256 } from '@/dev/testing/computeSha256';
import { createPackageDevice } from '@/dev/testing/packageDevice';
import {
  createFixtureId,
  fixtureIds as ids,
  handWrittenPackage,
} from '@/dev/testing/packageFixtures';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { exportLibrary, exportSetlist } from './exportPackage';
import { importPackage } from './importPackage';
import { createPackageFileName } from './packageFileName';

const anyText = fc.string({ unit: 'binary', maxLength: 20 });
const anyName = anyText.map((text) => `N${text}`);
const anySong = fc.record({
  title: anyName,
  artist: fc.option(anyText, { nil: undefined }),
  unknownField: fc.jsonValue({ maxDepth: 2 }),
  pages: fc.array(anyText, { maxLength: 4 }),
  cuesMs: fc.uniqueArray(fc.nat()).map((cues) => cues.sort((left, right) => left - right)),
  trackBytes: fc
    .uint8Array({ maxLength: 3 })
    .map((bytes) => Buffer.concat([Buffer.from('ID3'), bytes])),
  hasTrackFile: fc.boolean(),
});

async function addSong({ library, tracksByHash }, id, song) {
  const { pages, cuesMs, trackBytes, hasTrackFile, ...fields } = song;
  const { title } = fields;
  const hash = computeSha256(trackBytes);
  if (hasTrackFile) tracksByHash.set(hash, new Blob([trackBytes]));
  await library.save([
    { kind: 'song', record: { ...fields, id, lyricsId: id, audioFileId: id, autoTurnId: id } },
    { kind: 'lyrics', record: { id, title, body: bodyFromPlainText(pages.join('\n---\n')) } },
    { kind: 'autoturn', record: { id, name: title, songId: id, cuesMs } },
    { kind: 'audio', record: { id, fileName: `${title}.mp3`, sizeBytes: trackBytes.length, hash } },
    { kind: 'setlist', record: { id, name: title, songIds: [id, createFixtureId(0), id] } },
  ]);
}

async function readDeviceState({ library, tracksByHash }) {
  const state = {};
  for (const [key, { hash, record }] of library.entries) state[key] = [hash, record.updatedAt];
  for (const [hash, blob] of tracksByHash) state[hash] = Buffer.from(await blob.arrayBuffer());
  return state;
}

async function importOnNewDevice(zipFile) {
  const device = await createPackageDevice();
  await importPackage(zipFile, device.task);
  return device;
}

async function createSampleDevice() {
  const device = await createPackageDevice();
  await device.importFiles(handWrittenPackage);
  return device;
}

test('exporting and then importing gives the same library', async () => {
  const property = fc.asyncProperty(fc.array(anySong, { maxLength: 5 }), async (songs) => {
    const source = await createPackageDevice();
    for (const [index, song] of songs.entries())
      await addSong(source, createFixtureId(index), song);

    await exportLibrary(source.task);
    const target = await importOnNewDevice(source.savedZips[0].zipFile);

    expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('a setlist export holds only the setlist and what its songs link to', async () => {
  const source = await createSampleDevice();
  const setlist = {
    id: createFixtureId(99),
    name: 'Encore',
    songIds: [ids.ferrySong, ids.ferrySong],
  };
  await source.library.save([{ kind: 'setlist', record: setlist }]);

  await exportSetlist(setlist.id, source.task);
  const { library, tracksByHash } = await importOnNewDevice(source.savedZips[0].zipFile);

  const importedIds = [...library.entries.values()].map(({ record }) => record.id).sort();
  expect(importedIds).toEqual([
    ids.ferrySong,
    ids.ferryLyrics,
    ids.ferryAudio,
    ids.ferryAutoTurn,
    setlist.id,
  ]);
  expect(tracksByHash.size).toBe(1);
});

test('an export with no songs still imports after its empty directories are dropped', async () => {
  const source = await createPackageDevice();
  await source.library.save([
    { kind: 'setlist', record: { id: ids.setlist, name: 'Friday', songIds: [] } },
  ]);
  await exportLibrary(source.task);
  const entries = await source.savedZips[0].zipFile.listEntries(source.task.signal);

  const target = await importOnNewDevice({
    listEntries: async () => entries.filter((entry) => !entry.isDirectory),
  });

  expect(target.library.list('setlist')).toHaveLength(1);
});

test('an export names the tracks that the device does not have', async () => {
  const device = await createSampleDevice();
  device.tracksByHash.clear();
  expect((await exportLibrary(device.task)).missingTrackNames).toEqual(['Night Ferry.mp3']);
});

test('an export that the import would reject for its size is not saved', async () => {
  const device = await createSampleDevice();
  const audio = { ...device.library.get('audio', ids.ferryAudio), sizeBytes: limits.trackBytes };
  await device.library.save(
    Array.from({ length: 41 }, (_, index) => ({
      kind: 'audio',
      record: { ...audio, id: createFixtureId(index) },
    })),
  );
  await expect(exportLibrary(device.task)).rejects.toThrow('Export one setlist at a time');
  expect(device.savedZips).toEqual([]);
});

describe('createPackageFileName', () => {
  const date = new Date(2027, 0, 15);

  test.each([
    ['The Old Mill, Friday', 'Footlines-The-Old-Mill-Friday-2027-01-15.zip'],
    ['../Jo’s "Café" 100%?', 'Footlines-Jos-Café-100-2027-01-15.zip'],
    ['夜のフェリー', 'Footlines-夜のフェリー-2027-01-15.zip'],
    ['❤️!!!', 'Footlines-2027-01-15.zip'],
  ])('maps %s to %s', (name, expected) => {
    expect(createPackageFileName(name, date)).toBe(expected);
  });

  test('returns at most 255 bytes and no reserved character for any name', () => {
    const anyLongName = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      fc.string({ maxLength: 200 }),
      fc.constant('𠀀'.repeat(200)),
    );
    const property = fc.property(anyLongName, (name) => {
      const fileName = createPackageFileName(name, date, { index: 99, count: 100 });
      expect(fileName).toMatch(/^Footlines-[^\s\p{C}/\\:*?"<>|%#.]*part-100-of-100\.zip$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(property, { seed: 6 });
  });
});
