import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@/dev/testing/database';
import { clearFaults, dropRequest, injectFault } from '@/dev/testing/networkFaults';
import { backUpBand } from '@/dev/testing/syncDatabase';
import { editRecord, getNames, syncInOrder } from '@/dev/testing/syncFixtures';
import { TestDevice } from '@/dev/testing/testDevice';
import {
  addSongWithTrack,
  createRandomTrack,
  createTrackDevices,
} from '@/dev/testing/trackFixtures';
import { findStoredHashes } from '@/lib/audio/storedHashes';
import { deleteRecord } from '@/lib/library/deletion';
import { attachmentOf } from '@/lib/song/saveSong';

import { describeTrackDeletion } from './describeTrack';
import { deleteStoredTrack, uploadDeviceTrack, uploadNewTrack } from './mediaActions';
import { listMediaTracks } from './mediaList';
import { fetchRemoteMedia } from './remoteMedia';
import { runUploadQueue } from './uploadQueue';

const sql = connectDatabase();
let laptop, phone;

beforeEach(async () => ([laptop, phone] = await createTrackDevices()));
afterEach(clearFaults);
afterAll(() => sql.end());

async function listTracks({ account, library, trackStore }) {
  const deviceHashes = await findStoredHashes(trackStore, library.list('audio'));
  const bandId = account.requireAccount().id;
  return listMediaTracks(library, bandId, deviceHashes, await fetchRemoteMedia(account));
}

const listStatuses = async (device) =>
  (await listTracks(device)).map(({ name, status }) => `${name}: ${status}`);

async function runJobs(jobs, { signal } = new AbortController()) {
  const statuses = [];
  await runUploadQueue(laptop, jobs, { signal, onResult: ({ status }) => statuses.push(status) });
  return statuses;
}

function createFileJob(name, track = createRandomTrack(name)) {
  const runUpload = (uploader) =>
    uploadNewTrack(laptop, uploader, attachmentOf(laptop.library, track, randomUUID()));
  return { name, hash: track.facts.hash, run: runUpload, release: jest.fn() };
}

describe('listing', () => {
  test('a device that has not synced lists real names, sizes and songs', async () => {
    const track = createRandomTrack('Tide.mp3', 4321);
    await addSongWithTrack(laptop, 'Low Tide', track);
    await addSongWithTrack(laptop, 'High Tide', track);
    await laptop.sync();

    expect(await listTracks(phone)).toMatchObject([
      { name: 'Tide.mp3', sizeBytes: 4321, songs: [{ title: 'High Tide' }, { title: 'Low Tide' }] },
    ]);
  });

  test('records of two devices for one file are one track', async () => {
    const track = createRandomTrack('Tide.mp3');
    await addSongWithTrack(laptop, 'A', track);
    await addSongWithTrack(phone, 'B', track);
    await laptop.sync();
    expect(await listTracks(phone)).toMatchObject([{ songs: [{ title: 'A' }, { title: 'B' }] }]);
  });

  test('an unsynced local change overrides the server’s record', async () => {
    const { songId } = await addSongWithTrack(laptop, 'A');
    await laptop.sync();
    await deleteRecord(laptop.library, 'song', songId);

    const [track] = await listTracks(laptop);
    expect(describeTrackDeletion(track)).toContain('“A” in Recently deleted');
  });

  test('lists more than 100 objects, including those without a record', async () => {
    const { device } = await TestDevice.createBand();
    await device.uploadTracks(101);

    const names = (await listTracks({ ...phone, account: device.store })).map(({ name }) => name);
    expect(names).toEqual(Array(101).fill(expect.stringMatching(/^Unnamed track/)));
  });
});

describe('upload', () => {
  test('other devices list an upload by name at once, and nothing is pending', async () => {
    await runJobs([createFileJob('A.mp3'), createFileJob('B.mp3')]);
    expect(await listStatuses(phone)).toEqual(['A.mp3: stored', 'B.mp3: stored']);
    expect(laptop.library.pending()).toEqual([]);
  });

  test('the same file twice is one track', async () => {
    const track = createRandomTrack('A.mp3');
    const statuses = await runJobs([createFileJob('A.mp3', track), createFileJob('A.mp3', track)]);
    expect(statuses).toEqual(['uploaded', 'uploaded']);
    expect(laptop.library.list('audio')).toHaveLength(1);
  });

  test('a failed file stays pending and the next sync uploads it', async () => {
    const jobs = [createFileJob('A.mp3'), createFileJob('B.mp3')];
    injectFault(jobs[0].hash, dropRequest);
    expect(await runJobs(jobs)).toEqual(['deferred', 'uploaded']);
    expect(await listStatuses(laptop)).toEqual(['A.mp3: pending', 'B.mp3: stored']);

    clearFaults();
    await laptop.sync();
    expect(await listStatuses(phone)).toEqual(['A.mp3: stored', 'B.mp3: stored']);
  });

  test('offline, only the first file is attempted', async () => {
    const uploadFile = jest.spyOn(laptop.transport, 'uploadFile');
    injectFault('http', dropRequest);
    const statuses = await runJobs([createFileJob('A.mp3'), createFileJob('B.mp3')]);
    expect(statuses).toEqual(['deferred', 'deferred']);
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  test('cancelling keeps completed files, discards the rest and releases all', async () => {
    const jobs = ['A.mp3', 'B.mp3', 'C.mp3'].map((name) => createFileJob(name));
    const controller = new AbortController();
    injectFault(jobs[1].hash, (forward) => {
      controller.abort();
      return forward();
    });

    expect(await runJobs(jobs, controller)).toEqual(['uploaded', 'cancelled', 'cancelled']);
    expect(await listStatuses(laptop)).toEqual(['A.mp3: stored']);
    expect(jobs.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  test('does not hide a server restore from the next sync', async () => {
    const { songId } = await addSongWithTrack(laptop, 'A');
    await laptop.sync();
    const restoreBackup = await backUpBand(sql, laptop.account.requireAccount().id);
    await editRecord(laptop, 'song', songId, { title: 'Edited' });
    await addSongWithTrack(laptop, 'New');
    await laptop.sync();
    await restoreBackup();

    await runJobs([createFileJob('B.mp3')]);
    await syncInOrder(laptop, phone);

    expect(getNames(phone, 'song')).toEqual(['Edited', 'New']);
  });
});

describe('delete', () => {
  const deleteFirstTrack = async (device) =>
    deleteStoredTrack(device, (await listTracks(device))[0]);

  test('a device that holds the file keeps it and does not upload it again', async () => {
    await addSongWithTrack(laptop, 'A');
    await laptop.sync();
    await phone.sync();
    await deleteFirstTrack(phone);

    await phone.sync();
    await laptop.sync();
    expect(await listStatuses(laptop)).toEqual(['A.mp3: deviceOnly']);
  });

  test('a track whose record was still pending is not uploaded again', async () => {
    await addSongWithTrack(laptop, 'A');
    injectFault('save_records', dropRequest);
    await expect(laptop.sync()).rejects.toMatchObject({ code: 'unreachable' });
    clearFaults();
    await deleteFirstTrack(laptop);

    await laptop.sync();
    expect(await listStatuses(laptop)).toEqual(['A.mp3: deviceOnly']);
  });

  test('an unused track leaves the library of every device', async () => {
    await runJobs([createFileJob('A.mp3')]);
    await phone.sync();
    await deleteFirstTrack(laptop);

    await phone.sync();
    expect(phone.library.list('audio')).toEqual([]);
  });

  test('an unused track leaves every library when a device that never synced it deletes it', async () => {
    await runJobs([createFileJob('A.mp3')]);
    await deleteFirstTrack(phone);

    await laptop.sync();
    expect(laptop.library.list('audio')).toEqual([]);
    expect(await phone.sync()).toEqual([]);
  });

  test('a song that attached the track on another device keeps it', async () => {
    await runJobs([createFileJob('A.mp3')]);
    await phone.sync();
    const [{ id: audioFileId }] = phone.library.list('audio');
    await phone.library.save([
      { kind: 'song', record: { id: randomUUID(), title: 'A', audioFileId } },
    ]);
    await deleteFirstTrack(laptop);

    await phone.sync();
    expect(await listStatuses(phone)).toEqual(['A.mp3: deviceOnly']);
  });

  test('uploading on request restores the track for a device that found it missing', async () => {
    const { audio } = await addSongWithTrack(laptop, 'A');
    await laptop.sync();
    await deleteFirstTrack(laptop);
    await phone.sync();

    const [track] = await listTracks(laptop);
    await runJobs([
      { name: 'A.mp3', run: (uploader) => uploadDeviceTrack(laptop, uploader, track) },
    ]);
    await phone.sync();
    expect(await phone.trackStore.has(audio.hash)).toBe(true);
  });

  test('marking the record does not undo an earlier deletion of its song', async () => {
    const { songId } = await addSongWithTrack(laptop, 'A');
    await syncInOrder(laptop, phone);
    await deleteRecord(phone.library, 'song', songId);
    await deleteFirstTrack(laptop);

    await syncInOrder(phone, laptop);
    expect(laptop.library.list('audio')).toEqual([]);
  });

  test('another band that receives the record and the file uploads the track', async () => {
    const track = createRandomTrack('A.mp3');
    await addSongWithTrack(laptop, 'A', track);
    await laptop.sync();
    await deleteFirstTrack(laptop);
    const [otherBandDevice] = await createTrackDevices();
    const [record] = laptop.library.list('audio');
    await otherBandDevice.trackStore.keep(record.hash, 'mp3', track.uri);
    await otherBandDevice.library.save([{ kind: 'audio', record }]);

    await otherBandDevice.sync();
    expect(await listStatuses(otherBandDevice)).toEqual(['A.mp3: stored']);
  });

  describe('followed by a restore of a backup that predates the track', () => {
    let restoreBackup;

    beforeEach(async () => {
      restoreBackup = await backUpBand(sql, laptop.account.requireAccount().id);
    });

    // `backUpBand` covers only records. A real restore also loses the newer Storage objects.
    const removeStorageObject = ({ hash }) =>
      laptop.account.callServer((band, api) => api.removeStoredTracks(band, [`${hash}.mp3`]));

    test('the deleting device does not upload the track again', async () => {
      await addSongWithTrack(laptop, 'A');
      await laptop.sync();
      await deleteFirstTrack(laptop);
      await restoreBackup();

      await laptop.sync();
      expect(await listStatuses(laptop)).toEqual(['A.mp3: deviceOnly']);
    });

    test('a device that has synced since the deletion does not upload the track again', async () => {
      await addSongWithTrack(laptop, 'A');
      await laptop.sync();
      await deleteFirstTrack(phone);
      await laptop.sync();
      await restoreBackup();

      await laptop.sync();
      expect(await listStatuses(laptop)).toEqual(['A.mp3: deviceOnly']);
    });

    test.each([
      ['a song’s track', () => addSongWithTrack(laptop, 'A'), ['A.mp3: deviceOnly']],
      ['an unused track', () => runJobs([createFileJob('A.mp3')]), []],
    ])('the deletion of %s reaches a device that missed it', async (_, addTrack, expected) => {
      await addTrack();
      await syncInOrder(laptop, phone);
      await deleteFirstTrack(laptop);
      await restoreBackup();

      await syncInOrder(laptop, phone);
      expect(await listStatuses(phone)).toEqual(expected);
    });

    test('a track that was attached again after the deletion is uploaded', async () => {
      const track = createRandomTrack('A.mp3');
      const { audio } = await addSongWithTrack(laptop, 'A', track);
      await laptop.sync();
      await deleteFirstTrack(laptop);
      await addSongWithTrack(laptop, 'Reprise', track);
      await laptop.sync();
      await restoreBackup();
      await removeStorageObject(audio);

      await laptop.sync();
      expect(await listStatuses(laptop)).toEqual(['A.mp3: stored']);
    });
  });
});
