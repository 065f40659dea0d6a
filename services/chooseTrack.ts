import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { checkTrack, type ChosenFile, type NewTrack, type TrackProbes } from '@/lib/audio/newTrack';
import { Refusal } from '@/lib/refusal';

import { chooseTrackFile } from './trackPicker';
import { openPlayerAt } from './trackPlayer';

const deviceProbes: TrackProbes = {
  async sha256(bytes) {
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
  },
  async lengthMs(uri) {
    const player = await openPlayerAt({ uri }, '');
    player?.release();
    return player?.durationMs;
  },
};

/** Asks for a file and checks it. Null if cancelled; a bad file rejects with the reason. */
export async function chooseTrack(): Promise<NewTrack | null> {
  const file = await chooseTrackFile().catch((cause: unknown) => {
    const message = 'The file could not be opened. Check that it is on this device, and try again.';
    throw new Refusal(message, { cause });
  });
  return file && checkTrack(file, deviceProbes);
}

/** Checks a drop of `files`, which must be exactly one valid track. */
export async function checkDroppedTrack(files: readonly ChosenFile[]): Promise<NewTrack> {
  const [file] = files;
  if (!file || files.length > 1) {
    throw new Refusal(
      `A song has one track, and that was ${files.length} files. Drop one mp3 or m4a file.`,
    );
  }
  return checkTrack(file, deviceProbes);
}
