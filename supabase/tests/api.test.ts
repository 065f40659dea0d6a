// What pgTAP's single connection cannot show: the app's own hash, and devices that call at once.
import { randomBytes, randomUUID } from 'node:crypto';

import { limits } from '@shared/limits';
import { createClient } from '@supabase/supabase-js';
import * as fc from 'fast-check';
import stringify from 'safe-stable-stringify';

import { runningEmulator, startEmulator } from '@/dev/emulator';
import { newTestLogin } from '@/dev/logins';
import { bandAddress } from '@/lib/account/bandAddress';
import { recordHash } from '@/lib/library/recordHash';

const server = runningEmulator() ?? startEmulator();

const newDevice = () =>
  createClient(server.EXPO_PUBLIC_SUPABASE_URL, server.EXPO_PUBLIC_SUPABASE_ANON_KEY, {
    auth: { persistSession: false, autoRefreshToken: false },
    // The SDK asks for a WebSocket, which Node 20 lacks and nothing here opens.
    realtime: { transport: class {} },
  });

async function newBand(deviceCount = 1) {
  const { username, password } = newTestLogin();
  const login = { email: bandAddress(username), password };
  const devices = Array.from({ length: deviceCount }, newDevice);
  const { data } = await devices[0].auth.signUp(login);
  for (const device of devices.slice(1)) await device.auth.signInWithPassword(login);
  return { id: data.user.id, address: login.email, devices };
}

const answer = async (request) => (await request.throwOnError()).data;

const newRecord = (fields) => ({
  id: randomUUID(),
  updatedAt: '2026-05-01T20:30:00.000+01:00',
  deleted: false,
  ...fields,
});

async function save(device, kind, records, baseHash = null) {
  const changes = records.map(({ updatedAt, ...content }) => {
    return { kind, id: content.id, updatedAt, baseHash, content: stringify(content) };
  });
  const { results } = await answer(device.rpc('save_records', { changes }));
  return results.map(({ outcome }) => outcome);
}

test('a record with any unknown field comes back with the hash that the app gave it', async () => {
  const [device] = (await newBand()).devices;
  const storable = fc
    .jsonValue({ stringUnit: 'binary' })
    .filter((value) => !JSON.stringify(value).includes('\\u0000'));
  const songs = fc.sample(storable, { seed: 4, numRuns: 200 }).map((added) => newRecord({ added }));

  await save(device, 'song', songs);

  const rows = await answer(device.from('songs').select().order('revision'));
  const { entries } = await answer(device.rpc('read_changes'));
  expect(rows.map(({ record }) => recordHash(record))).toEqual(songs.map(recordHash));
  expect(entries.map(({ hash }) => hash)).toEqual(songs.map(recordHash));
});

test('the longest setlist fits, and so do the longest lyrics in the shortest lines', async () => {
  const [device] = (await newBand()).devices;
  const songIds = Array.from({ length: limits.setlistEntries }, () => randomUUID());
  const line = { type: 'paragraph', content: [{ type: 'text', text: '🎸' }] };
  const content = Array(limits.lyricsCharacters / 2).fill(line);
  const body = JSON.stringify({ type: 'doc', content });

  expect(await save(device, 'setlist', [newRecord({ songIds })])).toEqual(['saved']);
  expect(await save(device, 'lyrics', [newRecord({ body })])).toEqual(['saved']);
});

test('of the devices that edit one version at once, exactly one wins', async () => {
  const { devices } = await newBand(5);
  let song = newRecord({});
  await save(devices[0], 'song', [song]);

  for (let round = 0; round < 10; round++) {
    const edits = devices.map((_, editor) => ({ ...song, round, editor }));
    const baseHash = recordHash(song);
    const outcomes = await Promise.all(
      devices.map((device, editor) => save(device, 'song', [edits[editor]], baseHash)),
    );
    song = (await answer(devices[0].from('songs').select().single())).record;

    expect(outcomes.flat().sort()).toEqual(['lost', 'lost', 'lost', 'lost', 'saved']);
    expect(song).toEqual(edits[outcomes.flat().indexOf('saved')]);
  }
});

test('a device that reads while others write misses nothing', async () => {
  const [reader, ...writers] = (await newBand(4)).devices;
  const seen = new Set();
  let since = 0;
  async function catchUp() {
    const page = await answer(reader.rpc('read_changes', { since, page_size: 7 }));
    for (const { id } of page.entries) seen.add(id);
    since = page.revision;
    if (page.more) await catchUp();
  }

  for (let round = 0; round < 5; round++) {
    // Unequal sizes, so that a save that starts first can finish last.
    const batches = [30, 5, 1].map((length) => Array.from({ length }, newRecord));
    await Promise.all([...writers.map((device, n) => save(device, 'song', batches[n])), catchUp()]);
  }
  await catchUp();

  expect(seen.size).toBe(5 * 36);
});

test('a code redeemed by several devices at once lets one in, with its password', async () => {
  const { address, devices } = await newBand();
  const { code } = await answer(devices[0].rpc('issue_recovery_code'));
  const passwords = ['première 🎸', 'deuxième 🎸', 'troisième 🎸'];

  const tries = await Promise.all(
    passwords.map((password) =>
      newDevice().rpc('redeem_recovery_code', { address, code, new_password: password }),
    ),
  );

  expect(tries.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  const password = passwords[tries.findIndex(({ error }) => !error)];
  const signIn = await newDevice().auth.signInWithPassword({ email: address, password });
  expect(signIn.error).toBeNull();
  expect((await devices[0].rpc('read_changes')).error.code).toBe('PT401');
  expect((await devices[0].auth.refreshSession()).error.code).toBe('refresh_token_not_found');
});

test('of an upload and a deletion at once, exactly one succeeds', async () => {
  for (let round = 0; round < 5; round++) {
    const { id, devices } = await newBand(2);
    const key = `${id}/${randomBytes(32).toString('hex')}.mp3`;

    const answers = await Promise.all([
      devices[0].storage.from('audio').upload(key, randomBytes(64), { contentType: 'audio/mpeg' }),
      devices[1].rpc('delete_account'),
    ]);

    expect(answers.filter(({ error }) => !error)).toHaveLength(1);
  }
});
