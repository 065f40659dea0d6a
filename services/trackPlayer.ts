import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';

import type { TrackPlayer } from '@/lib/audio/trackPlayer';
import type { TrackAddress } from '@/lib/audio/trackStore';

import { DevicePlayer } from './devicePlayer';

// Every field, because one that is left out goes back to the platform's default.
const STAGE_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

const LOAD_RECHECK_MS = 500;
const LOAD_TIMEOUT_MS = 10_000;

/** A player that is ready to start, or null if the file does not play. It takes over the address. */
export async function openPlayerAt(
  address: TrackAddress,
  title: string,
): Promise<TrackPlayer | null> {
  let native: AudioPlayer | undefined;
  function free(): void {
    // `remove` stops the platform resuming it after a call; `release` frees the decoder.
    native?.remove();
    native?.release();
    address.release?.();
  }

  try {
    await setAudioModeAsync(STAGE_AUDIO_MODE);
    // An iOS audio session that stays active spares each start the wait for it.
    native = createAudioPlayer({ uri: address.uri }, { keepAudioSessionActive: true });
    return new DevicePlayer(native, await loadedLengthMs(native), title, free);
  } catch {
    free();
    return null;
  }
}

function loadedLengthMs(native: AudioPlayer): Promise<number> {
  return new Promise((resolve, reject) => {
    const subscription = native.addListener('playbackStatusUpdate', (status) => {
      if (status.error) fail(status.error);
      else if (status.isLoaded) check(status.duration);
    });
    // Safari on iOS reads a file's length, but reports nothing until it is played.
    const recheck = setInterval(() => check(native.duration), LOAD_RECHECK_MS);
    const deadline = setTimeout(() => fail('The track did not load.'), LOAD_TIMEOUT_MS);

    function stopWaiting(): void {
      subscription.remove();
      clearInterval(recheck);
      clearTimeout(deadline);
    }
    function check(seconds: number): void {
      if (seconds <= 0) return;
      stopWaiting();
      resolve(Math.ceil(seconds * 1000));
    }
    function fail(reason: string): void {
      stopWaiting();
      reject(new Error(reason));
    }
  });
}
