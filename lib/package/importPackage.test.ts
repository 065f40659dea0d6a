import { readFileSync } from 'node:fs';

import { limits } from '@shared/limits';

import { LOSSLESS_TRACK_PATH, trackPath } from '@/dev/fixtures/tracks';
import { computeSha256 } from '@/dev/testing/computeSha256';
import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { createPackageDevice } from '@/dev/testing/packageDevice';
import {
  createFixtureId,
  fixtureIds as ids,
  fixtureTrack,
  handWrittenPackage,
  mapPaths,
} from '@/dev/testing/packageFixtures';
import { zipFiles } from '@/dev/testing/zipFiles';
import { deleteRecord } from '@/lib/library/deletion';
import { markSynced } from '@/lib/library/entry';
import { openLibrary } from '@/lib/library/library';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

const patchFile = (path, fields) => ({
  ...handWrittenPackage,
  [path]: { ...handWrittenPackage[path], ...fields },
});

async function createImportedDevice(files = handWrittenPackage) {
  const device = await createPackageDevice();
  return { ...device, items: await device.importFiles(files) };
}

function expectEmptyDevice({ library, tracksByHash }) {
  expect([...library.entries.keys(), ...tracksByHash.keys()]).toEqual([]);
}

describe('a hand-written package', () => {
  test('adds every record', async () => {
    const { items } = await createImportedDevice();
    expect(items.map(({ group, kind, name }) => `${group} ${kind} ${name}`)).toEqual([
      'added song Night Ferry',
      'added song Red Kite',
      'added lyrics Night Ferry',
      'added lyrics Red Kite',
      'added setlist Friday',
      'added autoturn Night Ferry',
      'added audio Night Ferry.mp3',
    ]);
  });

  test('converts a plain-text body, keeps updatedAt and drops pages', async () => {
    const { library } = await createImportedDevice();
    expect(library.get('lyrics', ids.ferryLyrics)).toEqual({
      id: ids.ferryLyrics,
      title: 'Night Ferry',
      body: bodyFromPlainText('Lamps along the quay\n---\nCarry us to sea'),
      updatedAt: '2026-05-01T20:00:00Z',
      deleted: false,
    });
  });

  test('leaves its records pending', async () => {
    expect((await createImportedDevice()).library.pending()).toHaveLength(7);
  });

  const trackById = {
    'audio/Night Ferry.mp3': undefined,
    [`audio/${ids.ferryAudio}.mp3`]: fixtureTrack,
  };
  test.each([
    ['by fileName', handWrittenPackage],
    ['by id', { ...handWrittenPackage, ...trackById }],
    [
      'by id with no audio record',
      { ...handWrittenPackage, ...trackById, 'audio/ferry.json': undefined },
    ],
    ['with no hash or size', patchFile('audio/ferry.json', { hash: '', sizeBytes: undefined })],
    [
      'by a decomposed, upper-case file name',
      mapPaths(patchFile('audio/ferry.json', { fileName: 'Caf\u00e9.mp3' }), (path) =>
        path.replace('Night Ferry.mp3', 'CAFE\u0301.MP3'),
      ),
    ],
  ])('stores a track %s', async (_, files) => {
    const { library, tracksByHash } = await createImportedDevice(files);
    const hash = computeSha256(fixtureTrack);
    expect(library.get('audio', ids.ferryAudio)).toMatchObject({
      hash,
      sizeBytes: fixtureTrack.length,
    });
    expect(computeSha256(new Uint8Array(await tracksByHash.get(hash).arrayBuffer()))).toBe(hash);
  });

  test('corrects the extension of a misnamed track', async () => {
    const { library } = await createImportedDevice({
      ...patchFile('audio/ferry.json', { hash: undefined }),
      'audio/Night Ferry.mp3': readFileSync(trackPath('tone-3s.m4a')),
    });
    expect(library.get('audio', ids.ferryAudio).fileName).toBe('Night Ferry.m4a');
  });

  test.each([
    ['2026-05-01 20:00+0530', '2026-05-01T20:00:00+05:30'],
    ['2026-05-01', '2026-05-01T00:00:00Z'],
    ['2026-05-01T20:00:00.123456', '2026-05-01T20:00:00.123456Z'],
    ['2026-05-01T20:00:00+02:00', '2026-05-01T20:00:00+02:00'],
  ])('reads updatedAt %s as %s', async (updatedAt, expected) => {
    const { library } = await createImportedDevice(patchFile('songs/kite.json', { updatedAt }));
    expect(library.get('song', ids.kiteSong).updatedAt).toBe(expected);
  });

  test('preserves an unknown field', async () => {
    const { library } = await createImportedDevice(patchFile('songs/kite.json', { capo: null }));
    expect(library.get('song', ids.kiteSong).capo).toBeNull();
  });

  test.each([
    [{ 'lyrics/kite.json': undefined }, 'Red Kite: Its lyrics are missing'],
    [{ 'audio/Night Ferry.mp3': undefined }, 'Night Ferry.mp3: Its file is missing'],
    [{ 'songs/kite.json': undefined }, 'Friday: 1 song missing'],
    [{ 'songs/new.json.txt': '{}' }, 'songs/new.json.txt: Nothing in the package uses it'],
  ])('warns about case %#', async (changes, expected) => {
    const { items } = await createImportedDevice({ ...handWrittenPackage, ...changes });
    const warnings = items.filter((item) => item.warning);
    expect(warnings.map(({ name, warning }) => `${name}: ${warning}`)).toEqual([expected]);
  });
});

const prefixPaths = (prefix) => mapPaths(handWrittenPackage, (path) => prefix + path);

test.each([
  [
    'Finder',
    {
      ...prefixPaths('My set/'),
      'My set/': '',
      'My set/songs/.DS_Store': 'x',
      '__MACOSX/My set/songs/._kite.json': 'x',
    },
  ],
  [
    'Explorer',
    {
      ...mapPaths(prefixPaths('Set/'), (path) => path.replaceAll('/', '\\')),
      'Set\\audio\\Thumbs.db': 'x',
      'Set\\songs\\': '',
    },
  ],
  ['a wrapping directory named songs', { ...prefixPaths('songs/'), 'songs/': '' }],
  ['two wrapping directories', prefixPaths('Set/Set/')],
  ['a ./ prefix', prefixPaths('./')],
  ['upper-case paths', mapPaths(handWrittenPackage, (path) => path.toUpperCase())],
  [
    'null and empty fields',
    patchFile('songs/kite.json', { artist: null, audioFileId: '', deleted: null }),
  ],
  [
    'a BOM',
    {
      ...handWrittenPackage,
      'songs/kite.json': `\uFEFF${JSON.stringify(handWrittenPackage['songs/kite.json'])}\r\n`,
    },
  ],
  [
    'UTF-16',
    {
      ...handWrittenPackage,
      'songs/kite.json': Buffer.from(
        `\uFEFF${JSON.stringify(handWrittenPackage['songs/kite.json'])}`,
        'utf16le',
      ),
    },
  ],
])('the variant "%s" imports like the clean package', async (_, files) => {
  const expected = await createImportedDevice();
  const actual = await createImportedDevice(files);
  expect(actual.library.entries).toEqual(expected.library.entries);
  expect(actual.items).toEqual(expected.items);
});

describe('a rejected package changes nothing', () => {
  const addFile = (path, content) => ({ ...handWrittenPackage, [path]: content });
  const invalidAudio = { ...handWrittenPackage['audio/ferry.json'], id: 'track-2' };

  test.each([
    [
      'no songs/ folder',
      mapPaths(handWrittenPackage, (path) => (path.startsWith('songs/') ? undefined : path)),
    ],
    ['no songs/ folder', { 'songs/lyrics/kite.json': handWrittenPackage['lyrics/kite.json'] }],
    ['two packages, a/songs/ and b/songs/', { ...prefixPaths('a/'), ...prefixPaths('b/') }],
    [
      'songs/kite.json, field “title”: This field is missing',
      patchFile('songs/kite.json', { title: undefined }),
    ],
    [
      'songs/kite.json, field “title”: This must be text',
      patchFile('songs/kite.json', { title: 1999 }),
    ],
    [
      'field “updatedAt”: This must be a time',
      patchFile('songs/kite.json', { updatedAt: '01/02/2026' }),
    ],
    [
      'field “id”: songs/ferry.json has the same id',
      patchFile('songs/kite.json', { id: ids.ferrySong }),
    ],
    ['field “tags”: This holds a character', patchFile('songs/kite.json', { tags: ['\0'] })],
    [
      'field “cover”: This takes the item over',
      patchFile('songs/kite.json', { cover: 'x'.repeat(70_000) }),
    ],
    [
      'setlists/friday.json, field “songIds[1]”',
      patchFile('setlists/friday.json', { songIds: [ids.kiteSong, 'x'] }),
    ],
    [
      'autoturn/ferry.json, field “cuesMs”: Each cue',
      patchFile('autoturn/ferry.json', { cuesMs: [2, 1] }),
    ],
    [
      'field “body”: These lyrics have 100,001',
      patchFile('lyrics/kite.json', { body: 'a'.repeat(100_001) }),
    ],
    [
      'field “body”: These lyrics are damaged',
      patchFile('lyrics/kite.json', { body: '{"type":"doc"' }),
    ],
    [
      'audio/ferry.json, field “hash”: This is not',
      patchFile('audio/ferry.json', { hash: 'a'.repeat(64) }),
    ],
    ['audio/last.json, field “id”', addFile('audio/last.json', invalidAudio)],
    ['does not hold mp3 or m4a audio', addFile('audio/Night Ferry.mp3', '<html>')],
    ['Apple Lossless', addFile('audio/Night Ferry.mp3', readFileSync(LOSSLESS_TRACK_PATH))],
    ['songs/kite.json: This file is not valid JSON', addFile('songs/kite.json', '{"title": }')],
    ['songs/kite.json: This file must hold one item', addFile('songs/kite.json', '[]')],
    [
      'field “gigDate”: This must be a date such as',
      patchFile('setlists/friday.json', { gigDate: '01/02/2027' }),
    ],
    ['Two files have this name', addFile('songs/KITE.json', '{}')],
  ])('case %#: %s', async (expectedMessage, files) => {
    const device = await createPackageDevice();
    await expect(device.importFiles(files)).rejects.toThrow(expectedMessage);
    expectEmptyDevice(device);
  });

  test('a truncated zip', async () => {
    const bytes = (await zipFiles(handWrittenPackage)).slice(0, -100);
    await expect((await createPackageDevice()).importZip(bytes)).rejects.toThrow('is damaged');
  });

  test('an entry that inflates past its declared size', async () => {
    const bytes = Buffer.from(await zipFiles({ 'songs/a.json': ' '.repeat(1_000_000) }));
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(10, uncompressedSizeOffset);
    await expect((await createPackageDevice()).importZip(bytes)).rejects.toThrow('is damaged');
  });

  test('an encrypted zip', async () => {
    const bytes = await zipFiles(handWrittenPackage, { password: 'secret', zipCrypto: true });
    await expect((await createPackageDevice()).importZip(bytes)).rejects.toThrow('has a password');
  });

  test('a failed record write removes the stored tracks', async () => {
    const write = () => Promise.reject(new Error('ENOSPC'));
    const library = await openLibrary({ ...memoryRecordStore(), write });
    const device = await createPackageDevice({ library });
    await expect(device.importFiles(handWrittenPackage)).rejects.toThrow('storage is full');
    expectEmptyDevice(device);
  });

  test('cancelling during a track copy removes the track', async () => {
    const controller = new AbortController();
    const onProgress = ({ label }) => label.startsWith('Copying') && controller.abort();
    const device = await createPackageDevice({ signal: controller.signal, onProgress });
    await expect(device.importFiles(handWrittenPackage)).rejects.toThrow();
    expectEmptyDevice(device);
  });

  test('a rollback keeps a track that was already on the device', async () => {
    const device = await createImportedDevice();
    await expect(device.importFiles(addFile('audio/last.json', invalidAudio))).rejects.toThrow(
      'UUID',
    );
    expect(device.tracksByHash.size).toBe(1);
  });

  test('the library song limit', async () => {
    const songs = Array.from({ length: limits.librarySongs - 1 }, (_, index) => ({
      title: `${index}`,
    }));
    const { library } = await createTestLibrary({ songs });
    const device = await createPackageDevice({ library });
    await expect(device.importFiles(handWrittenPackage)).rejects.toThrow('10,000 songs');
    expect(library.entries.size).toBe(songs.length);
  });
});

describe('an existing id', () => {
  const newer = { updatedAt: '2099-01-01T00:00:00Z' };

  test.each([
    ['2026-05-01T20:00:01Z', 'updated', 'Black Kite'],
    ['2026-05-01T20:00:00Z', 'skipped', 'Red Kite'],
    ['2026-05-01T21:00:00+02:00', 'skipped', 'Red Kite'],
  ])('with updatedAt %s is %s', async (updatedAt, expectedGroup, expectedTitle) => {
    const device = await createImportedDevice();
    const items = await device.importFiles(
      patchFile('songs/kite.json', { title: 'Black Kite', updatedAt }),
    );
    expect(items.find((item) => item.name === 'Black Kite').group).toBe(expectedGroup);
    expect(device.library.get('song', ids.kiteSong).title).toBe(expectedTitle);
  });

  test('stays deleted when the deletion is newer', async () => {
    const device = await createImportedDevice(patchFile('songs/kite.json', newer));
    await deleteRecord(device.library, 'song', ids.kiteSong);
    await device.importFiles(handWrittenPackage);
    expect(device.library.get('song', ids.kiteSong)).toBeUndefined();
  });

  test('is removed from setlists by a newer tombstone', async () => {
    const device = await createImportedDevice();
    await device.importFiles(patchFile('songs/kite.json', { ...newer, deleted: true }));
    expect(device.library.get('setlist', ids.setlist).songIds).toEqual([ids.ferrySong]);
  });

  test('returns to its setlists when a newer record replaces its tombstone', async () => {
    const device = await createImportedDevice();
    await deleteRecord(device.library, 'song', ids.kiteSong);
    await device.importFiles(patchFile('songs/kite.json', newer));
    expect(device.library.get('setlist', ids.setlist).songIds).toEqual([
      ids.kiteSong,
      ids.ferrySong,
    ]);
  });

  test('that was deleted since is reported with the reason', async () => {
    const device = await createImportedDevice();
    await deleteRecord(device.library, 'song', ids.kiteSong);
    const items = await device.importFiles(handWrittenPackage);
    expect(items.find(({ key }) => key === `song/${ids.kiteSong}`).warning).toBe(
      'Deleted since. See Recently deleted',
    );
  });

  test('that came unedited from an earlier package gets no conflict copy', async () => {
    const store = memoryRecordStore();
    for (const files of [
      handWrittenPackage,
      patchFile('songs/kite.json', { ...newer, note: 'Capo 2' }),
    ]) {
      await (await createPackageDevice({ library: await openLibrary(store) })).importFiles(files);
    }
    expect((await openLibrary(store)).list('song')).toHaveLength(2);
  });

  describe('with an unsynced edit', () => {
    const editedBody = bodyFromPlainText('Edited on the bus');
    const newerPackage = patchFile('lyrics/kite.json', { ...newer, body: 'From the package' });
    const listCopies = ({ library }) =>
      library.list('lyrics').filter((lyrics) => lyrics.conflictOf);

    async function createEditedDevice() {
      const device = await createImportedDevice();
      const record = { ...device.library.get('lyrics', ids.kiteLyrics), body: editedBody };
      await device.library.save([{ kind: 'lyrics', record }]);
      return device;
    }

    test('is replaced by a newer record', async () => {
      const device = await createEditedDevice();
      await device.importFiles(newerPackage);
      expect(device.library.get('lyrics', ids.kiteLyrics).body).toBe(
        bodyFromPlainText('From the package'),
      );
    });

    test.each([
      ['record', newerPackage],
      ['tombstone', patchFile('lyrics/kite.json', { ...newer, deleted: true })],
    ])(
      'keeps the edit in one conflict copy when a newer %s is imported twice',
      async (_, files) => {
        const device = await createEditedDevice();
        await device.importFiles(files);
        await device.importFiles(files);
        expect(listCopies(device)).toMatchObject([
          { body: editedBody, conflictOf: ids.kiteLyrics },
        ]);
      },
    );

    test('is reported with the name of its conflict copy', async () => {
      const items = await (await createEditedDevice()).importFiles(newerPackage);
      expect(items.filter((item) => item.warning)).toMatchObject([
        { group: 'updated', warning: 'Your version is kept as “Red Kite (conflict)”' },
      ]);
    });

    test('gets no conflict copy once the edit is synced', async () => {
      const device = await createEditedDevice();
      const entry = device.library.getEntry('lyrics', ids.kiteLyrics);
      await device.library.runExclusive((writer) =>
        writer.write([markSynced(entry, { hash: entry.hash, revision: 1 })]),
      );
      await device.importFiles(newerPackage);
      expect(listCopies(device)).toEqual([]);
    });
  });

  test('gets its missing track back', async () => {
    const device = await createImportedDevice();
    device.tracksByHash.clear();
    const items = await device.importFiles(handWrittenPackage);
    expect(items.filter((item) => item.group === 'updated')).toMatchObject([{ kind: 'audio' }]);
    expect(device.tracksByHash.size).toBe(1);
  });
});

test('a record that only shares a name with an existing one is added', async () => {
  const device = await createImportedDevice();
  await device.importFiles(patchFile('songs/kite.json', { id: createFixtureId(99) }));
  expect(device.library.findIdsByName('song', 'Red Kite')).toHaveLength(2);
});
