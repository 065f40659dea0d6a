import { runningEmulator } from '@/dev/emulator';
import { connectDatabase } from '@/dev/testing/database';
import { addSongWithTrack, createTrackDevices } from '@/dev/testing/trackFixtures';
import { deleteRecord } from '@/lib/library/deletion';
import { fetchRemoteMedia } from '@/lib/media/remoteMedia';

const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey } = runningEmulator();
const sql = connectDatabase();
afterAll(() => sql.end());

const requestPurge = (headers) =>
  fetch(`${url}/functions/v1/purge-tombstones`, { method: 'POST', headers });

async function runScheduledPurge() {
  const [{ secret }] = await sql`select secret from private.purge_schedule`;
  expect((await requestPurge({ 'X-Purge-Secret': secret })).status).toBe(200);
}

async function advanceDays(device, dayCount) {
  const { id } = device.account.requireAccount();
  const age = sql`make_interval(days => ${dayCount})`;
  await sql`update manifest set received_at = received_at - ${age} where band_id = ${id}`;
  await sql`update private.track_references set last_referenced_at = last_referenced_at - ${age} where band_id = ${id}`;
  await sql`update storage.objects set created_at = created_at - ${age} where starts_with(name, ${id})`;
}

/** A band with a live song and a song that was deleted `dayCount` days ago, each with a track. */
async function createBandWithTombstone(dayCount) {
  const [device] = await createTrackDevices();
  await addSongWithTrack(device, 'Live');
  const { songId, audio } = await addSongWithTrack(device, 'Deleted');
  await device.sync();
  await deleteRecord(device.library, 'song', songId);
  await device.sync();
  await advanceDays(device, dayCount);
  return { device, deletedAudio: audio };
}

async function readServerState(device) {
  const { songs, storedTracks } = await fetchRemoteMedia(device.account);
  return { titles: songs.map(({ title }) => title).sort(), trackCount: storedTracks.length };
}

test('keeps a tombstone and its track for 30 days', async () => {
  const { device } = await createBandWithTombstone(29);
  await runScheduledPurge();
  expect(await readServerState(device)).toEqual({ titles: ['Deleted', 'Live'], trackCount: 2 });
});

test('removes a tombstone and its track after 30 days', async () => {
  const { device, deletedAudio } = await createBandWithTombstone(31);
  await runScheduledPurge();

  expect(await readServerState(device)).toEqual({ titles: ['Live'], trackCount: 1 });
  const download = device.account.callServer((band, api) =>
    api.readTrackObject(band, deletedAudio, (object) => object.downloadBlob()),
  );
  expect(await download).toBeNull();
});

test('rejects every caller but the schedule', async () => {
  const { device } = await createBandWithTombstone(31);
  const { data } = await device.account.callServer(({ client }) => client.auth.getSession());
  const callerHeaders = [
    {},
    { apikey: anonKey, Authorization: `Bearer ${anonKey}` },
    { apikey: anonKey, Authorization: `Bearer ${data.session.access_token}` },
    { 'X-Purge-Secret': '' },
    { 'X-Purge-Secret': '0'.repeat(64) },
  ];

  const responses = await Promise.all(callerHeaders.map(requestPurge));

  expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401]);
  expect(await readServerState(device)).toEqual({ titles: ['Deleted', 'Live'], trackCount: 2 });
});
