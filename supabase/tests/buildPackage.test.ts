import { randomUUID } from 'node:crypto';

import { getRecordPath } from '@shared/packageLayout';

import { runningEmulator, startEmulator } from '@/dev/emulator';
import { attachTrack, createSyncedBand } from '@/dev/testing/syncFixtures';
import { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { unzipFiles } from '@/dev/testing/zipFiles';

const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey } =
  runningEmulator() ?? startEmulator();

const invokeFunction = ({ account }, body) =>
  account.callServer(({ client }) => client.functions.invoke('build-package', { body }));

async function listPackagePaths(device, body) {
  const { data } = await invokeFunction(device, body);
  return Object.keys(await unzipFiles(new Uint8Array(await data.arrayBuffer())));
}

let band;
let audio;

beforeAll(async () => {
  band = await createSyncedBand();
  audio = await attachTrack(band.phone, band.ids.song, randomUUID());
  await band.phone.sync();
});

test('a request with no body returns the band’s records and tracks', async () => {
  const expectedPaths = [...band.phone.library.entries.values()].map(({ kind, record }) =>
    getRecordPath(kind, record.id),
  );
  expect((await listPackagePaths(band.phone)).sort()).toEqual(
    [...expectedPaths, 'account.json', `audio/${audio.id}.mp3`].sort(),
  );
});

test('another band gets none of them, even with a record that has the track’s hash', async () => {
  const [otherBand] = await SyncTestDevice.createBand(1);
  await otherBand.library.save([{ kind: 'audio', record: audio }]);
  await otherBand.sync();
  const paths = await listPackagePaths(otherBand, {
    bandId: band.phone.account.requireAccount().id,
  });
  expect(paths).toEqual(['account.json', 'songs/.keep', `audio/${audio.id}.json`]);
});

test.each([
  ['the anon key', { Authorization: `Bearer ${anonKey}` }],
  ['no token', {}],
])('a request with %s returns 401', async (_, headers) => {
  const response = await fetch(`${url}/functions/v1/build-package`, {
    method: 'POST',
    headers: { apikey: anonKey, ...headers },
  });
  expect(response.status).toBe(401);
});

test('the unexpired token of a revoked session returns 401', async () => {
  await band.phone.account.callServer((connection, api) => api.signOutOtherDevices(connection));
  expect((await invokeFunction(band.tablet)).response.status).toBe(401);
});

test.each([
  [{ partIndex: 1 }, 400],
  [{ maxPartBytes: 100_000_001 }, 400],
  [{ version: 'outdated' }, 409],
])('the body %j returns %d', async (body, expectedStatus) => {
  expect((await invokeFunction(band.phone, body)).response.status).toBe(expectedStatus);
});
