import type { AudioFile } from '@shared/records';

import { AccountError, getErrorCode } from '@/lib/account/accountError';
import { explain } from '@/lib/refusal';
import type { TrackServices } from '@/lib/sync/tracks/trackServices';
import { createTrackUploader, type TrackUploader } from '@/lib/sync/tracks/trackUploader';

import { DeferredUploadError } from './mediaActions';

export interface UploadJob {
  name: string;
  run(uploadAudio: TrackUploader): Promise<AudioFile>;
  /** Frees the job's temporary file. Called once, whether or not the job ran. */
  release?(): void;
}

export type UploadJobResult = { name: string } & (
  | { status: 'uploaded'; audio: AudioFile }
  | { status: 'deferred' | 'rejected'; message: string }
  | { status: 'cancelled' }
);

interface UploadQueueOptions {
  signal: AbortSignal;
  onResult(result: UploadJobResult): void;
}

function toFailedResult(name: string, error: unknown): UploadJobResult {
  if (getErrorCode(error) === 'cancelled') return { name, status: 'cancelled' };
  return error instanceof DeferredUploadError
    ? { name, status: 'deferred', message: explain(error.cause) }
    : { name, status: 'rejected', message: explain(error) };
}

/** Runs `jobs` one at a time, and reports exactly one result for each, in order. */
export async function runUploadQueue(
  services: TrackServices,
  jobs: readonly UploadJob[],
  { signal, onResult }: UploadQueueOptions,
): Promise<void> {
  const uploadAudio = createTrackUploader(services, signal);
  let connectionError: AccountError | undefined;

  // Once the connection has failed, the remaining jobs do not each wait for a timeout.
  const uploadWhileConnected: TrackUploader = async (audio, sourceUri) => {
    if (connectionError) throw connectionError;
    try {
      await uploadAudio(audio, sourceUri);
    } catch (error) {
      if (error instanceof AccountError) connectionError = error;
      throw error;
    }
  };

  for (const { name, run, release } of jobs) {
    try {
      if (signal.aborted) throw new AccountError('cancelled');
      onResult({ name, status: 'uploaded', audio: await run(uploadWhileConnected) });
    } catch (error) {
      onResult(toFailedResult(name, error));
    } finally {
      release?.();
    }
  }
}
