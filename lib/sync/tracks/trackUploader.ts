import type { AudioFile } from '@shared/records';

import { runTransfer } from './runTransfer';
import { QuotaExceededError, TrackError } from './trackErrors';
import type { TrackServices } from './trackServices';
import type { TrackObject } from './trackTransport';

/** Uploads the file at `sourceUri`, which defaults to the track store's copy. */
export type TrackUploader = (audio: AudioFile, sourceUri?: string) => Promise<void>;

/** Returns the upload function for one batch of tracks. It rejects as `runTransfer` does. */
export function createTrackUploader(
  { account, trackStore, transport }: TrackServices,
  signal: AbortSignal,
): TrackUploader {
  let hasExceededQuota = false;

  async function sendStoredFile(audio: AudioFile, object: TrackObject): Promise<void> {
    const source = await trackStore.locate(audio.hash);
    if (!source) throw new TrackError('The file is no longer on this device.');
    try {
      await transport.uploadFile(object, source.uri, signal);
    } finally {
      source.release?.();
    }
  }

  return async (audio, sourceUri) => {
    const sendFile = (object: TrackObject): Promise<void> =>
      sourceUri ? transport.uploadFile(object, sourceUri, signal) : sendStoredFile(audio, object);
    try {
      await runTransfer(account, signal, async (band, api) => {
        // Storage checks the quota only after it has received the whole file.
        if (hasExceededQuota) await api.assertTrackFits(band, audio);
        await api.writeTrackObject(band, audio, sendFile);
      });
    } catch (error) {
      hasExceededQuota ||= error instanceof QuotaExceededError;
      throw error;
    }
  };
}
