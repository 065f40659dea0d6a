import { Platform } from 'react-native';

import { device } from '@/dev/testing/fakeExpoAudio';

import { openPlayerAt } from './trackPlayer';

jest.mock('expo-audio', () => jest.requireActual('@/dev/testing/fakeExpoAudio'));
jest.useFakeTimers();
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function open(uri = 'file:///track.mp3') {
  const address = { uri, release: jest.fn() };
  const opening = openPlayerAt(address, 'Low Tide');
  await wait(10_000);
  const player = await opening;
  const events = [];
  player?.subscribe((event) => events.push(event));
  return { player, native: device.players.at(-1), events, address };
}

async function openAndPlay(forMs) {
  const opened = await open();
  opened.player.play();
  await wait(forMs);
  return opened;
}

test('a track plays with the silent switch on and the screen locked', async () => {
  const { player, native, events } = await openAndPlay(2000);
  expect(device.mode).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    allowsRecording: false,
  });
  expect([player.positionMs(), native.loudness, events]).toEqual([2000, 1, []]);
  expect(native.isOnLockScreen).toBe(Platform.OS === 'android');
  player.pause();
  expect(native.isOnLockScreen).toBe(false);
});

test.each(['corrupt', 'stalled'])('a %s file gives no player, and is freed', async (name) => {
  const { player, native, address } = await open(`file:///${name}.m4a`);
  expect([player, native.isRemoved, native.isReleased]).toEqual([null, true, true]);
  expect(address.release).toHaveBeenCalledTimes(1);
});

test.each([0, 0.4])('a volume of %d that is set at rest holds when it plays', async (volume) => {
  const { player, native } = await openAndPlay(1000);
  player.pause();
  player.setVolume(volume);
  player.play();
  expect(native.loudness).toBe(volume);
  player.setVolume(1);
  expect(native.loudness).toBe(1);
});

test('a call interrupts, and the phone’s own resuming is never heard', async () => {
  const { player, native, events } = await openAndPlay(3000);
  native.pause();
  await wait(30_000);
  native.play();
  expect(native.loudness).toBe(0);
  await wait(1000);
  expect([native.paused, events]).toEqual([true, ['interrupted']]);
  player.play();
  expect([native.loudness, player.positionMs()]).toEqual([1, 3000]);
});

test('a start that is refused during a call counts as an interruption', async () => {
  const { player, native, events } = await open();
  native.isInCall = true;
  player.play();
  await wait(1000);
  expect(events).toEqual(['interrupted']);
});

test('a late status from a stop does not interrupt the next start', async () => {
  const { player, native, events } = await openAndPlay(1000);
  player.pause();
  player.seekTo(0);
  player.play();
  await wait(500);
  expect([events, native.loudness, player.positionMs()]).toEqual([[], 1, 500]);
});

test('the end is reported once, and a rewind does not play on', async () => {
  const { player, native, events } = await openAndPlay(1000);
  native.finish();
  await wait(100);
  expect([events, player.positionMs()]).toEqual([['ended'], 25_000]);
  await player.seekTo(0);
  expect(native.paused).toBe(true);
});

test('an error part-way stops the track and is reported', async () => {
  const { native, events } = await openAndPlay(1000);
  native.report({ error: 'Cannot decode' });
  await wait(100);
  expect([events, native.paused]).toEqual([['failed'], true]);
});

test('a released player is silent, and safe to call', async () => {
  const { player, native, events } = await openAndPlay(100);
  player.release();
  player.play();
  await player.seekTo(0);
  await wait(1000);
  expect([native.paused, native.isReleased, player.positionMs(), events]).toEqual([
    true,
    true,
    100,
    [],
  ]);
});
