import type { AudioFile } from '@shared/records';

import { runTransfer } from './runTransfer';
import { QuotaExceededError, TrackError } from './trackErrors';
import type { TrackServices } from './trackServices';
import type { TrackObject } from './trackTransport';

export type TrackUploader = (audio: AudioFile) => Promise<void>;

/** Returns the upload function for one batch of tracks. It rejects as `runTransfer` does. */
export function createTrackUploader(
  { account, trackStore, transport }: TrackServices,
  signal: AbortSignal,
): TrackUploader {
  let hasExceededQuota = false;

  async function sendFile(audio: AudioFile, object: TrackObject): Promise<void> {
    const source = await trackStore.locate(audio.hash);
    if (!source) throw new TrackError('The file is no longer on this device.');
    try {
      await transport.uploadFile(object, source.uri, signal);
    } finally {
      source.release?.();
    }
  }

  return async (audio) => {
    try {
      await runTransfer(account, signal, async (band, api) => {
        // Storage checks the quota only after it has received the whole file.
        if (hasExceededQuota) await api.assertTrackFits(band, audio);
        await api.writeTrackObject(band, audio, (object) => sendFile(audio, object));
      });
    } catch (error) {
      hasExceededQuota ||= error instanceof QuotaExceededError;
      throw error;
    }
  };
}
