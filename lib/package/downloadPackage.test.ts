// Runs against the emulator's `build-package` function and the real sync.
import { randomUUID } from 'node:crypto';

import { createPackageDevice } from '@/dev/testing/packageDevice';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { attachTrack, createSyncedBand, editRecord, getNames } from '@/dev/testing/syncFixtures';
import { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { deleteRecord } from '@/lib/library/deletion';
import { DAY_MS } from '@/lib/library/retention';

import { importAccountPackage, saveAccountPackage } from './downloadPackage';
import { importPackage } from './importPackage';

const noChanges = { downloadCount: 0, uploadCount: 0, conflictCount: 0 };
const oneSongPerPart = 1;

afterEach(() => jest.restoreAllMocks());

function openPackageDevice({ library, trackStore, account }, overrides) {
  return createPackageDevice({
    library,
    trackStore,
    account: account.requireAccount(),
    ...overrides,
  });
}

async function downloadInto(device, maxPartBytes, overrides) {
  const { task } = await openPackageDevice(device, overrides);
  return importAccountPackage(device.account, task, maxPartBytes);
}

async function saveParts(device, maxPartBytes) {
  const { task, savedZips } = await openPackageDevice(device);
  await saveAccountPackage(device.account, task, maxPartBytes);
  return savedZips;
}

async function importSavedPart(device, { zipFile }) {
  return importPackage(zipFile, (await openPackageDevice(device)).task);
}

/** `phone` has synced two songs with lyrics and tracks, and a setlist. `tablet` is empty. */
async function createBandWithEmptyTablet() {
  const [phone, tablet] = await SyncTestDevice.createBand(2);
  const { changes, ids } = sampleLibrary({
    songs: ['A', 'B'].map((title) => ({ title, pages: ['One', 'Two'], cuesMs: [1000] })),
    setlists: [{ name: 'Friday', songs: ['B', 'A'] }],
  });
  await phone.library.save(changes);
  for (const songId of Object.values(ids.songs)) await attachTrack(phone, songId, randomUUID());
  await phone.sync();
  return { phone, tablet, ids };
}

describe('importAccountPackage', () => {
  test('leaves the next sync nothing to transfer', async () => {
    const { tablet } = await createBandWithEmptyTablet();
    const items = await downloadInto(tablet, oneSongPerPart);
    expect(items.map(({ group, warning }) => warning ?? group)).toEqual(Array(9).fill('added'));
    expect(await tablet.countChanges()).toEqual(noChanges);
  });

  test('applies an edit and a deletion from the account', async () => {
    const { phone, tablet, ids } = await createSyncedBand();
    await editRecord(phone, 'song', ids.otherSong, { title: 'Black Kite' });
    await deleteRecord(phone.library, 'song', ids.song);
    await phone.sync();
    await downloadInto(tablet, oneSongPerPart);
    expect(getNames(tablet, 'song')).toEqual(['Black Kite']);
    expect(await tablet.countChanges()).toEqual(noChanges);
  });

  test('keeps an unsynced edit, which the next sync merges', async () => {
    const { phone, tablet, ids } = await createSyncedBand();
    await editRecord(tablet, 'song', ids.song, { artist: 'Tablet' });
    await editRecord(phone, 'song', ids.song, { note: 'Phone' });
    await phone.sync();
    await downloadInto(tablet);
    await tablet.sync();
    expect(tablet.library.get('song', ids.song)).toMatchObject({ artist: 'Tablet', note: 'Phone' });
  });

  test('imports an audio record whose file was removed from the account', async () => {
    const { phone, tablet } = await createBandWithEmptyTablet();
    const [{ hash }] = phone.library.list('audio');
    await phone.account.callServer(({ client, bandId }) =>
      client.storage.from('audio').remove([`${bandId}/${hash}.mp3`]),
    );
    const items = await downloadInto(tablet);
    expect(items.flatMap((item) => item.warning ?? [])).toEqual(['Its file is missing']);
  });

  test('keeps the completed parts when it is cancelled', async () => {
    const { tablet } = await createBandWithEmptyTablet();
    const controller = new AbortController();
    const onProgress = ({ label }) => label.includes('part 2') && controller.abort();
    const download = downloadInto(tablet, oneSongPerPart, {
      signal: controller.signal,
      onProgress,
    });
    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(getNames(tablet, 'song')).toEqual(['A']);
  });

  test('reports an ended session', async () => {
    const [phone, tablet] = await SyncTestDevice.createBand(2);
    await phone.account.callServer((band, api) => api.signOutOtherDevices(band));
    await expect(downloadInto(tablet)).rejects.toMatchObject({ code: 'sessionEnded' });
  });
});

describe('saveAccountPackage', () => {
  test('saves parts that each import on their own', async () => {
    const { phone, tablet } = await createBandWithEmptyTablet();
    const [, secondPart] = await saveParts(phone, oneSongPerPart);
    const items = await importSavedPart(tablet, secondPart);
    expect(secondPart.fileName).toMatch(/-part-2-of-3\.zip$/);
    expect(items.map(({ kind, warning }) => warning ?? kind)).toEqual([
      'song',
      'lyrics',
      'autoturn',
      'audio',
    ]);
  });

  test('no part is larger than its planned size', async () => {
    const { phone } = await createBandWithEmptyTablet();
    const { partSizes } = await phone.account.callServer((band, api) =>
      api.fetchPackagePlan(band, oneSongPerPart),
    );
    const parts = await saveParts(phone, oneSongPerPart);
    expect(parts.map(({ zipFile }, index) => zipFile.sizeBytes <= partSizes[index])).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('fails if the account changes between parts', async () => {
    const { phone, tablet, ids } = await createSyncedBand();
    const { task } = await openPackageDevice(tablet);
    const { receiveZip } = task.zipPlatform;
    jest.spyOn(task.zipPlatform, 'receiveZip').mockImplementationOnce(async (...parameters) => {
      await editRecord(phone, 'song', ids.song, { note: 'Capo 2' });
      await phone.sync();
      return receiveZip(...parameters);
    });
    await expect(saveAccountPackage(tablet.account, task, oneSongPerPart)).rejects.toThrow(
      'Another device changed',
    );
  });

  test('does not save a truncated part', async () => {
    const [phone] = await SyncTestDevice.createBand(1);
    const { task, savedZips } = await openPackageDevice(phone);
    const { receiveZip } = task.zipPlatform;
    jest.spyOn(task.zipPlatform, 'receiveZip').mockImplementation(async (body, onChunk) => {
      const zipBlob = await new Response(body).blob();
      return receiveZip(zipBlob.slice(0, -30).stream(), onChunk);
    });
    await expect(saveAccountPackage(phone.account, task)).rejects.toThrow('cut off');
    expect(savedZips).toEqual([]);
  });
});

describe('importing a saved account package', () => {
  test('causes no conflict after the account has changed', async () => {
    const { phone, tablet, ids } = await createBandWithEmptyTablet();
    const [part] = await saveParts(phone);
    await editRecord(phone, 'song', ids.songs.A, { title: 'Renamed' });
    await phone.sync();
    await importSavedPart(tablet, part);
    expect(await tablet.countChanges()).toEqual({ ...noChanges, downloadCount: 1 });
  });

  test('does not replace a version that was synced later', async () => {
    const { phone, ids } = await createSyncedBand();
    const [part] = await saveParts(phone);
    await editRecord(phone, 'song', ids.song, { title: 'High Tide' });
    await phone.sync();
    await importSavedPart(phone, part);
    expect(phone.library.get('song', ids.song).title).toBe('High Tide');
  });

  test('leaves the records pending in another band', async () => {
    const [part] = await saveParts((await createSyncedBand()).phone);
    const [otherBand] = await SyncTestDevice.createBand(1);
    await importSavedPart(otherBand, part);
    expect(otherBand.library.pending()).toHaveLength(5);
  });

  test('leaves the records pending once the account could have purged them', async () => {
    const { phone, tablet } = await createBandWithEmptyTablet();
    const [part] = await saveParts(phone);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);
    await importSavedPart(tablet, part);
    expect(tablet.library.pending()).toHaveLength(9);
  });
});

// Last, because it can block the event loop until the emulator closes its keep-alive sockets.
test('a download reads past 1,000 rows', async () => {
  const [phone, tablet] = await SyncTestDevice.createBand(2);
  const songs = Array.from({ length: 1010 }, (_, index) => ({
    title: `${index}`,
    pages: ['La'],
  }));
  await phone.library.save(sampleLibrary({ songs }).changes);
  await phone.sync();
  await downloadInto(tablet);
  expect(tablet.library.entries.size).toBe(2020);
});
