import type { AudioFile } from '@shared/records';

export interface TrackFailure {
  audio: AudioFile;
  /** Displayed to the user. */
  message: string;
}

export interface TrackTransferOptions {
  signal: AbortSignal;
  onProgress(progress: { completedCount: number; totalCount: number; name?: string }): void;
  onTransferred(audio: AudioFile): void;
  onFailure(failure: TrackFailure): void;
}

/**
 * The track file phases of a sync. An error that affects one file goes to `onFailure`; one that
 * affects all of them rejects with an `AccountError`. With nothing to transfer, no request is made.
 */
export interface TrackSync {
  /** Runs before `audioFiles` are uploaded as records. A failed file's record stays pending. */
  uploadTracks(audioFiles: readonly AudioFile[], options: TrackTransferOptions): Promise<void>;
  /** The audio records whose files `downloadTracks` would fetch. Makes no request. */
  listMissingTracks(): Promise<AudioFile[]>;
  downloadTracks(options: TrackTransferOptions): Promise<void>;
}
