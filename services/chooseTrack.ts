import { Platform } from 'react-native';

import { checkTrack, type ChosenFile, type NewTrack, type TrackProbes } from '@/lib/audio/newTrack';
import { trackFormats, trackMimeTypes } from '@/lib/audio/trackFormat';
import { Refusal } from '@/lib/refusal';

import { openFilePicker } from './filePicker';
import { hashBytes } from './hashBytes';
import { openPlayerAt } from './trackPlayer';

const trackTypes = Platform.select<string | string[]>({
  web: trackFormats.flatMap((format) => [`.${format}`, trackMimeTypes[format]]),
  // All audio, because file providers disagree about the type of an m4a.
  default: 'audio/*',
});

const deviceProbes: TrackProbes = {
  sha256: hashBytes,
  async lengthMs(uri) {
    const player = await openPlayerAt({ uri }, '');
    player?.release();
    return player?.durationMs;
  },
};

export function checkTrackFile(file: ChosenFile): Promise<NewTrack> {
  return checkTrack(file, deviceProbes);
}

/** Returns the picked files, unchecked. Empty if the picker is cancelled. */
export function pickTrackFiles(options: { multiple: boolean }): Promise<ChosenFile[]> {
  return openFilePicker({ ...options, type: trackTypes }).catch((cause: unknown) => {
    const message = 'The file could not be opened. Check that it is on this device, and try again.';
    throw new Refusal(message, { cause });
  });
}

/** Asks for a file and checks it. Null if cancelled; a bad file rejects with the reason. */
export async function chooseTrack(): Promise<NewTrack | null> {
  const [file] = await pickTrackFiles({ multiple: false });
  return file ? checkTrackFile(file) : null;
}

/** Checks a drop of `files`, which must be exactly one valid track. */
export async function checkDroppedTrack(files: readonly ChosenFile[]): Promise<NewTrack> {
  const [file] = files;
  if (!file || files.length > 1) {
    throw new Refusal(
      `A song has one track, and that was ${files.length} files. Drop one mp3 or m4a file.`,
    );
  }
  return checkTrackFile(file);
}
