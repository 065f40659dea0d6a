// The signed URLs that phones use, and Storage's access rules, against the local emulator.
import { createClient } from '@supabase/supabase-js';

import { runningEmulator } from '@/dev/emulator';
import { connectDatabase } from '@/dev/testing/database';
import { clearFaults, injectFault } from '@/dev/testing/networkFaults';
import { TestDevice } from '@/dev/testing/testDevice';
import { QuotaExceededError } from '@/lib/sync/tracks/trackErrors';

import { readTrackObject, writeTrackObject } from './trackTransfer';

const audio = { fileName: 'Low Tide.M4A', hash: 'ab'.repeat(32), sizeBytes: 5 };
const sql = connectDatabase();
let account;

// Some emulators return `signedUrl`, where hosted Storage returns the `url` that the SDK reads.
async function normalizeSignResponse(forward) {
  const response = await forward();
  const body = await response.json();
  const url = body.url ?? body.signedUrl?.replace('/storage/v1', '');
  return Response.json({ ...body, url }, { status: response.status });
}

beforeEach(async () => {
  account = (await TestDevice.createBand()).device.store;
  injectFault('/object/upload/sign/', normalizeSignResponse);
});
afterEach(clearFaults);
afterAll(() => sql.end());

async function putFile(url, contentType) {
  const headers = { 'Content-Type': contentType };
  return (await fetch(url, { method: 'PUT', headers, body: 'audio' })).text();
}

const uploadFixture = (put = putFile) =>
  account.callServer((band) =>
    writeTrackObject(band, audio, (object) =>
      object.uploadWithSignedUrl((url) => put(url, object.contentType)),
    ),
  );

const getDownloadUrl = () =>
  account.callServer((band) =>
    readTrackObject(band, audio, (object) => object.createDownloadUrl()),
  );

test('a track is uploaded and downloaded through signed URLs', async () => {
  await uploadFixture();
  const response = await fetch(await getDownloadUrl());
  expect(await response.text()).toBe('audio');
});

test('a track that is not stored has no download URL', async () => {
  expect(await getDownloadUrl()).toBeNull();
});

test('a track that is already stored is not sent again', async () => {
  await uploadFixture();
  const put = jest.fn();
  await uploadFixture(put);
  expect(put).not.toHaveBeenCalled();
});

test('the quota applies to a signed upload', async () => {
  await sql`update private.bands set track_quota_bytes = 4 where id = ${account.requireAccount().id}`;
  await expect(uploadFixture()).rejects.toBeInstanceOf(QuotaExceededError);
  expect(await getDownloadUrl()).toBeNull();
});

test('a captive portal’s page does not count as an upload', async () => {
  await expect(uploadFixture(async () => '<html>Free Wi-Fi</html>')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

describe.each(['another band', 'anon'])('%s', (caller) => {
  async function callAsOutsider(call) {
    const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key } = runningEmulator();
    if (caller === 'anon')
      return call(createClient(url, key, { auth: { autoRefreshToken: false } }));
    const { device } = await TestDevice.createBand();
    return device.store.callServer(({ client }) => call(client));
  }

  test('cannot list, read, sign, add or remove the band’s tracks', async () => {
    await uploadFixture();
    const bandId = account.requireAccount().id;
    const storedPath = `${bandId}/${audio.hash}.m4a`;
    const newPath = `${bandId}/${audio.hash}.mp3`;

    const responses = await callAsOutsider((client) => {
      const bucket = client.storage.from('audio');
      return Promise.all([
        bucket.list(bandId),
        bucket.download(storedPath),
        bucket.createSignedUrl(storedPath, 60),
        bucket.createSignedUploadUrl(newPath),
        bucket.upload(newPath, new Uint8Array(1), { contentType: 'audio/mpeg' }),
        bucket.remove([storedPath]),
      ]);
    });

    expect(responses.map(({ data }) => data ?? [])).toEqual([[], [], [], [], [], []]);
    expect(await getDownloadUrl()).not.toBeNull();
  });
});
