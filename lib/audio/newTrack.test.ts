import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { limits } from '@shared/limits';

import { LOSSLESS_TRACK_PATH, trackPath } from '@/dev/fixtures/tracks';
import { explain } from '@/lib/refusal';

import { checkTrack } from './newTrack';

const mp3 = readFileSync(trackPath('tone-3s.mp3'));
const aac = readFileSync(trackPath('tone-3s.m4a'));
const lossless = readFileSync(LOSSLESS_TRACK_PATH);

const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');
const plays = { sha256, lengthMs: async () => 3000 };
const doesNotPlay = { sha256, lengthMs: async () => undefined };

const chosen = (name, bytes, rest) => ({
  name,
  sizeBytes: bytes.length,
  read: jest.fn(async () => ({ bytes, uri: 'copy' })),
  release: jest.fn(),
  ...rest,
});

test('a playable file is measured and hashed, and its copy is kept', async () => {
  const file = chosen('Low Tide.MP3', mp3);
  expect(await checkTrack(file, plays)).toMatchObject({
    format: 'mp3',
    uri: 'copy',
    facts: {
      fileName: 'Low Tide.MP3',
      sizeBytes: mp3.length,
      durationMs: 3000,
      hash: await sha256(mp3),
    },
  });
  expect(file.release).not.toHaveBeenCalled();
});

test('an m4a that is called .mp3 takes its true extension', async () => {
  const { format, facts } = await checkTrack(chosen('take.mp3.mp3', aac), plays);
  expect([format, facts.fileName]).toEqual(['m4a', 'take.mp3.m4a']);
});

test.each(['.mp3', 'a.b.M4A', '50% #1 ?&.Mp3', '../夜の船 🎸.mp3'])(
  'accepts the file name %s',
  async (name) => {
    const bytes = /m4a$/i.test(name) ? aac : mp3;
    expect((await checkTrack(chosen(name, bytes), plays)).facts.fileName).toBe(name);
  },
);

test('50 MB is taken, and one byte more is refused without being read', async () => {
  await checkTrack(chosen('a.mp3', mp3, { sizeBytes: limits.trackBytes }), plays);
  const tooBig = chosen('a.mp3', mp3, { sizeBytes: limits.trackBytes + 1 });
  await expect(checkTrack(tooBig, plays)).rejects.toThrow('over the 50 MB limit');
  expect(tooBig.read).not.toHaveBeenCalled();
});

test.each([
  ['is not an mp3 or m4a file', chosen('a.wav', mp3), plays],
  ['is empty', chosen('a.mp3', Buffer.alloc(0)), plays],
  ['could not be read', chosen('a.mp3', mp3, { read: () => Promise.reject(new Error()) }), plays],
  ['does not hold mp3 or m4a audio', chosen('a.mp3', Buffer.from('<html>')), plays],
  ['does not play on this device', chosen('a.m4a', aac.subarray(0, 200)), doesNotPlay],
  ['is Apple Lossless', chosen('a.m4a', lossless), doesNotPlay],
  ['is Apple Lossless', chosen('a.m4a', lossless), plays],
  ['is Apple Lossless', chosen('misnamed.mp3', lossless), plays],
])('a file that %s is refused by name, and its copy is freed', async (reason, file, probes) => {
  expect(await checkTrack(file, probes).catch(explain)).toContain(`“${file.name}” ${reason}`);
  expect(file.release).toHaveBeenCalledTimes(1);
});
