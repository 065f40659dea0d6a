import { readFileSync } from 'node:fs';

import { LOSSLESS_TRACK_PATH, trackPath } from '@/dev/fixtures/tracks';

import { formatOfBytes, isAppleLossless } from './trackFormat';

const mp3 = readFileSync(trackPath('tone-3s.mp3'));
const aac = readFileSync(trackPath('tone-3s.m4a'));
const lossless = readFileSync(LOSSLESS_TRACK_PATH);

test.each([
  ['an mp3', 'mp3', mp3],
  ['an mp3 after padding', 'mp3', Buffer.concat([Buffer.alloc(300), mp3])],
  ['an mp3 without tags', 'mp3', Buffer.from([0xff, 0xfb, 0x90, 0x64])],
  ['AAC in an m4a', 'm4a', aac],
  ['Apple Lossless', 'm4a', lossless],
  ['a bare AAC stream', undefined, Buffer.from([0xff, 0xf1, 0x50, 0x80])],
  ['a wav', undefined, Buffer.from('RIFF....WAVEfmt ')],
  ['a web page', undefined, Buffer.from('<!doctype html>')],
  ['nothing but zeros', undefined, Buffer.alloc(64)],
])('the format of %s is %s', (_, format, bytes) => {
  expect(formatOfBytes(bytes)).toBe(format);
});

test('Apple Lossless is told by its codec, not by a word in the tags', () => {
  const taggedAac = Buffer.concat([aac, Buffer.from('Crystal Palace')]);
  expect([lossless, taggedAac, mp3].map(isAppleLossless)).toEqual([true, false, false]);
});
