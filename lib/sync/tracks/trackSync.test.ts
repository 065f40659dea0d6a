import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@/dev/testing/database';
import { clearFaults, dropRequest, dropResponse, injectFault } from '@/dev/testing/networkFaults';
import {
  addSongWithTrack,
  createRandomTrack,
  createTrackDevices,
} from '@/dev/testing/trackFixtures';
import { deleteRecord } from '@/lib/library/deletion';
import { restoreRecord } from '@/lib/library/restore';

const sql = connectDatabase();
let laptop, phone;

beforeEach(async () => ([laptop, phone] = await createTrackDevices()));
afterEach(clearFaults);
afterAll(() => sql.end());

async function addTracks(...titles) {
  const tracks = [];
  for (const title of titles) tracks.push((await addSongWithTrack(laptop, title)).audio);
  return tracks;
}

function recordRequests(urlPart = '') {
  const methods = [];
  injectFault(urlPart, (forward, init) => {
    methods.push(init?.method);
    return forward();
  });
  return methods;
}

const hasFiles = (device, tracks) =>
  Promise.all(tracks.map(({ hash }) => device.trackStore.has(hash)));
const getFailures = (results) =>
  results.filter(({ message }) => message).map(({ name, message }) => `${name}: ${message}`);
const listPendingIds = (device) => device.library.pending().map(({ id }) => id);
const countStoredTracks = async () =>
  (await laptop.account.callServer((band, api) => api.listStoredTracks(band))).length;
const removeStoredTrack = ({ hash }) =>
  laptop.account.callServer((band, api) => api.removeStoredTracks(band, [`${hash}.mp3`]));
const setQuota = (bytes) =>
  sql`update private.bands set track_quota_bytes = ${bytes} where id = ${laptop.account.requireAccount().id}`;

describe('upload', () => {
  test('a track reaches another device byte for byte', async () => {
    const track = createRandomTrack('Low Tide #2?.mp3', 300_000);
    await addSongWithTrack(laptop, 'Low Tide', track);
    await laptop.sync();
    await phone.sync();

    const readBase64 = async (uri) =>
      Buffer.from(await (await fetch(uri)).arrayBuffer()).toString('base64');
    const { uri } = await phone.trackStore.locate(track.facts.hash);
    expect(await readBase64(uri)).toBe(await readBase64(track.uri));
  });

  test('a failing file keeps only its own record pending', async () => {
    const [failing] = await addTracks('A', 'B');
    injectFault(failing.hash, dropRequest);

    expect(getFailures(await laptop.sync())).toEqual([expect.stringMatching(/^A.*interrupt/)]);
    expect(listPendingIds(laptop)).toEqual([failing.id]);
    expect(await countStoredTracks()).toBe(1);
  });

  test.each([
    ['request', dropRequest],
    ['response', dropResponse],
  ])('the next sync completes an upload whose %s was lost', async (_, fault) => {
    const tracks = await addTracks('A');
    injectFault(tracks[0].hash, fault);
    await laptop.sync();
    clearFaults();

    expect(getFailures(await laptop.sync())).toEqual([]);
    await phone.sync();
    expect(await hasFiles(phone, tracks)).toEqual([true]);
  });

  test('losing the connection stops the sync at the first file', async () => {
    await addTracks('A', 'B');
    const onProgress = jest.fn(({ name }) => name && injectFault('http', dropRequest));

    await expect(laptop.sync({ onProgress })).rejects.toMatchObject({ code: 'unreachable' });
    expect(onProgress.mock.calls.map(([{ name }]) => name)).toEqual(['A.mp3']);
  });

  test('a full quota is named, and a smaller file is still uploaded', async () => {
    const { audio } = await addSongWithTrack(laptop, 'A', createRandomTrack('A.mp3', 5000));
    await addTracks('B');
    await setQuota(2000);

    expect(getFailures(await laptop.sync())).toEqual([
      expect.stringMatching(/^A.*storage is full/),
    ]);
    expect(listPendingIds(laptop)).toEqual([audio.id]);
  });

  test('after one quota rejection, files that cannot fit are not sent', async () => {
    await addTracks('A', 'B', 'C');
    await setQuota(0);
    const uploadRequests = recordRequests('/object/audio/');

    expect(getFailures(await laptop.sync())).toHaveLength(3);
    expect(uploadRequests).toHaveLength(1);
  });

  test('a record whose file is not on the device is uploaded without it', async () => {
    const [audio] = await addTracks('A');
    await laptop.trackStore.remove(audio.hash);
    await laptop.sync();
    expect(listPendingIds(laptop)).toEqual([]);
  });

  test('restoring a song that was deleted before its first sync uploads its track', async () => {
    const { songId } = await addSongWithTrack(laptop, 'A');
    await deleteRecord(laptop.library, 'song', songId);
    await laptop.sync();
    await restoreRecord(laptop.library, 'song', songId);
    await laptop.sync();
    expect(await countStoredTracks()).toBe(1);
  });
});

describe('two records that share a file', () => {
  let audio, copyId;

  beforeEach(async () => {
    [audio] = await addTracks('A');
    copyId = randomUUID();
    await laptop.library.save([{ kind: 'audio', record: { ...audio, id: copyId } }]);
  });

  test('upload it once', async () => {
    const uploadRequests = recordRequests('/object/audio/');
    await laptop.sync();
    expect(uploadRequests).toHaveLength(1);
  });

  test('both stay pending if it fails', async () => {
    injectFault(audio.hash, dropRequest);
    await laptop.sync();
    expect(listPendingIds(laptop).sort()).toEqual([audio.id, copyId].sort());
  });
});

describe('download', () => {
  let tracks;

  beforeEach(async () => {
    tracks = await addTracks('A', 'B');
    await laptop.sync();
  });

  const corruptBody = async () => new Response(new Uint8Array(1000));
  const truncateBody = async () =>
    new Response(
      new ReadableStream({ pull: (stream) => stream.error(new TypeError('terminated')) }),
    );
  const failOnServer = async () => Response.json({ message: 'Internal' }, { status: 500 });

  test.each([
    ['a wrong hash', corruptBody, /^A.*damaged/],
    ['a truncated body', truncateBody, /^A.*interrupted/],
    ['a server error', failOnServer, /^A.*interrupted/],
  ])('%s fails one file, which the next sync retries', async (_, fault, expectedFailure) => {
    injectFault(tracks[0].hash, fault);
    expect(getFailures(await phone.sync())).toEqual([expect.stringMatching(expectedFailure)]);
    expect(await hasFiles(phone, tracks)).toEqual([false, true]);

    clearFaults();
    await phone.sync();
    expect(await hasFiles(phone, tracks)).toEqual([true, true]);
  });

  test('a full device is named as the cause', async () => {
    jest.spyOn(phone.trackStore, 'keep').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(getFailures(await phone.sync())).toEqual([
      expect.stringMatching(/^A.*device’s storage is full/),
    ]);
  });

  test('cancelling keeps the completed files and stores no partial one', async () => {
    const controller = new AbortController();
    injectFault(tracks[1].hash, (forward) => {
      controller.abort();
      return forward();
    });

    await expect(phone.sync(controller)).rejects.toMatchObject({ code: 'cancelled' });
    expect(await hasFiles(phone, tracks)).toEqual([true, false]);
  });

  test('a session that ends during the sync is not mistaken for a deleted track', async () => {
    injectFault(tracks[0].hash, async (forward) => {
      await laptop.account.callServer((band, api) => api.signOutOtherDevices(band));
      return forward();
    });
    await expect(phone.sync()).rejects.toMatchObject({ code: 'sessionEnded' });
  });
});

describe('after a remote delete', () => {
  let track, songId, audio;

  beforeEach(async () => {
    track = createRandomTrack('A.mp3');
    ({ songId, audio } = await addSongWithTrack(laptop, 'A', track));
    await laptop.sync();
    await removeStoredTrack(audio);
  });

  test('a new device reports the track once', async () => {
    expect(getFailures(await phone.sync())).toEqual([expect.stringMatching(/lyrics only/)]);
    expect(await phone.sync()).toEqual([]);
  });

  test('a sync with nothing changed is 1 request on each device', async () => {
    await phone.sync();
    const requests = recordRequests();
    await laptop.sync();
    await phone.sync();
    expect(requests).toHaveLength(2);
  });

  test('deleting and restoring the song does not upload the track again', async () => {
    await deleteRecord(laptop.library, 'song', songId);
    await laptop.sync();
    await restoreRecord(laptop.library, 'song', songId);
    await laptop.sync();
    expect(await countStoredTracks()).toBe(0);
  });

  test('attaching the file again uploads it, and other devices retry it', async () => {
    await phone.sync();
    await addSongWithTrack(laptop, 'Reprise', track);
    await laptop.sync();
    await phone.sync();
    expect(await hasFiles(phone, [audio])).toEqual([true]);
  });
});
