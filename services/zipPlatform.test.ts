import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzip, zip } from 'react-native-zip-archive';

import { computeSha256 } from '@/dev/testing/computeSha256';
import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import {
  encodeContent,
  fixtureTrack,
  handWrittenPackage,
  mapPaths,
} from '@/dev/testing/packageFixtures';
import { exportLibrary } from '@/lib/package/exportPackage';
import { importPackage } from '@/lib/package/importPackage';

import { clearPackageCache, createCacheDirectory } from './packageCache';
import { openTrackStore, removeTracks } from './trackStore';
import { openPickedZip, zipPlatform } from './zipPlatform';

jest.mock('react-native-zip-archive', () => {
  const fake = jest.requireActual('@/dev/testing/fakeZipArchive');
  return { ...fake, unzip: jest.fn(fake.unzip), zip: jest.fn(fake.zip) };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./newId', () => ({ newId: jest.requireActual('node:crypto').randomUUID }));

beforeEach(async () => {
  jest.clearAllMocks();
  clearPackageCache();
  await removeTracks('band');
});

async function createTask() {
  return {
    library: (await createTestLibrary({})).library,
    trackStore: openTrackStore('band'),
    zipPlatform,
    account: { id: 'band', bandName: 'Café Trio' },
    signal: new AbortController().signal,
    hashBytes: async (bytes) => computeSha256(bytes),
    onProgress: () => undefined,
  };
}

async function importPickedFiles(task, files, declaredSize) {
  const entries = Object.entries(files).map(([path, content]) => {
    const bytes = [...encodeContent(content)];
    return { path, bytes, size: declaredSize ?? bytes.length };
  });
  const pickedFile = new File(Paths.cache, 'My set 100%.zip');
  pickedFile.write(JSON.stringify(entries));
  const zipFile = openPickedZip({ uri: pickedFile.uri });
  return importPackage(zipFile, task).finally(zipFile.release);
}

const listCachedFiles = (directory = Paths.cache) =>
  directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listCachedFiles(item) : item.uri));

function createBody(chunks, error) {
  const remainingChunks = [...chunks];
  return new ReadableStream({
    pull(controller) {
      if (remainingChunks.length > 0) controller.enqueue(encodeContent(remainingChunks.shift()));
      else if (error) controller.error(error);
      else controller.close();
    },
  });
}

describe('import', () => {
  test.each([
    ['forward slashes', handWrittenPackage],
    ['backslashes', mapPaths(handWrittenPackage, (path) => path.replace('/', '\\'))],
    ['URL delimiters in paths', mapPaths(handWrittenPackage, (path) => `Café #1? 100%/${path}`)],
    [
      'a BOM',
      {
        ...handWrittenPackage,
        'songs/kite.json': `\uFEFF${JSON.stringify(handWrittenPackage['songs/kite.json'])}`,
      },
    ],
  ])('extracts a package with %s into the songs directory', async (_, files) => {
    const task = await createTask();
    await importPickedFiles(task, files);
    expect(task.library.list('song').map((song) => song.title)).toEqual([
      'Night Ferry',
      'Red Kite',
    ]);
    const track = new File(Paths.document, 'songs', 'band', `${computeSha256(fixtureTrack)}.mp3`);
    expect(track.size).toBe(fixtureTrack.length);
  });

  test('leaves nothing in the cache', async () => {
    await importPickedFiles(await createTask(), handWrittenPackage);
    expect(listCachedFiles()).toEqual([]);
  });

  test.each([
    ['leads outside', { ...handWrittenPackage, '..\\outside.json': '{}' }, undefined],
    ['2 GB limit', handWrittenPackage, 1e9],
  ])('rejects with "%s" before extracting', async (expectedMessage, files, declaredSize) => {
    await expect(importPickedFiles(await createTask(), files, declaredSize)).rejects.toThrow(
      expectedMessage,
    );
    expect(unzip).not.toHaveBeenCalled();
  });

  test('rejects a file that is larger than its declared size', async () => {
    await expect(importPickedFiles(await createTask(), handWrittenPackage, 10)).rejects.toThrow(
      'damaged',
    );
  });

  test('does not extract a package that is larger than the free disk space', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(100);
    await expect(importPickedFiles(await createTask(), handWrittenPackage)).rejects.toThrow(
      'storage is full',
    );
    expect(unzip).not.toHaveBeenCalled();
  });

  test('reports a full disk during extraction', async () => {
    unzip.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
    await expect(importPickedFiles(await createTask(), handWrittenPackage)).rejects.toThrow(
      'storage is full',
    );
  });
});

describe('an extraction in progress', () => {
  const spyOnFreeBytes = () => jest.spyOn(Paths, 'availableDiskSpace', 'get');

  /** Runs `useDiskSpace` and then one second of timers before the native extraction ends. */
  function interceptExtraction(useDiskSpace) {
    const extract = unzip.getMockImplementation();
    unzip.mockImplementationOnce(async (source, target, { signal }) => {
      await extract(source, target);
      useDiskSpace(new Directory('file:///', target));
      jest.advanceTimersByTime(1000);
      if (signal.aborted) throw new Error('Operation cancelled');
    });
  }

  function writeUndeclaredBytes(outputDirectory) {
    new File(outputDirectory, 'notes.txt').write(new Uint8Array(1e6));
    spyOnFreeBytes().mockReturnValue(1e9 - 1e6);
  }

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setTimeout'] });
    spyOnFreeBytes().mockReturnValue(1e9);
  });
  afterEach(() => {
    jest.useRealTimers();
    spyOnFreeBytes().mockRestore();
  });

  test('is cancelled when it writes more than the zip declares', async () => {
    interceptExtraction(writeUndeclaredBytes);
    await expect(importPickedFiles(await createTask(), handWrittenPackage)).rejects.toThrow(
      'damaged',
    );
  });

  test('leaves nothing in the cache after it writes more than the zip declares', async () => {
    interceptExtraction(writeUndeclaredBytes);
    await expect(importPickedFiles(await createTask(), handWrittenPackage)).rejects.toThrow();
    expect(listCachedFiles()).toEqual([]);
  });

  test('continues when another app uses the disk space', async () => {
    interceptExtraction(() => spyOnFreeBytes().mockReturnValue(5e8));
    const task = await createTask();
    await importPickedFiles(task, handWrittenPackage);
    expect(task.library.list('song')).toHaveLength(2);
  });

  test('is cancelled by the signal of its task', async () => {
    const controller = new AbortController();
    interceptExtraction(() => controller.abort());
    const task = { ...(await createTask()), signal: controller.signal };
    await expect(importPickedFiles(task, handWrittenPackage)).rejects.toThrow();
    expect(unzip.mock.calls[0][2].signal.aborted).toBe(true);
  });
});

describe('export', () => {
  async function createSampleTask() {
    const task = await createTask();
    await importPickedFiles(task, handWrittenPackage);
    return task;
  }

  test('shares a zip that imports as the same library', async () => {
    const source = await createSampleTask();
    await exportLibrary(source);
    await removeTracks('band');

    const target = await createTask();
    await importPackage(openPickedZip({ uri: shareAsync.mock.calls[0][0] }), target);

    expect(target.library.entries).toEqual(source.library.entries);
    expect(await target.trackStore.has(computeSha256(fixtureTrack))).toBe(true);
  });

  test('leaves only the shared file, named after the band, in the cache', async () => {
    await exportLibrary(await createSampleTask());
    const [sharedUri] = shareAsync.mock.calls[0];
    expect(new File(sharedUri).name).toMatch(/^Footlines-Café-Trio-[\d-]+\.zip$/);
    expect(listCachedFiles()).toEqual([sharedUri]);
  });

  test('deletes the staged files when zipping fails', async () => {
    zip.mockRejectedValueOnce(new Error('unable to zip'));
    await expect(exportLibrary(await createSampleTask())).rejects.toThrow('free space');
    expect(listCachedFiles()).toEqual([]);
  });

  test('an expired shared file is deleted by the next operation', async () => {
    await exportLibrary(await createSampleTask());
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7 * 60 * 60 * 1000);
    createCacheDirectory();
    clock.mockRestore();
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('receiveZip', () => {
  test('writes the chunks to a file in order', async () => {
    const onChunk = jest.fn();
    await zipPlatform.receiveZip(createBody(['one', 'three']), onChunk);
    expect(await new File(listCachedFiles()[0]).text()).toBe('onethree');
    expect(onChunk.mock.calls).toEqual([[3], [5]]);
  });

  test('deletes the partial file when the stream fails', async () => {
    const body = createBody(['one'], new Error('connection reset'));
    await expect(zipPlatform.receiveZip(body, jest.fn())).rejects.toThrow('connection reset');
    expect(listCachedFiles()).toEqual([]);
  });
});
