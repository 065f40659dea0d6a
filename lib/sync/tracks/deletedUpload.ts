import type { AudioFile } from '@shared/records';

/** The `deletedUpload` value that marks the current upload of `audio` as deleted from `bandId`. */
export function createDeletedUpload(audio: AudioFile, bandId: string): AudioFile['deletedUpload'] {
  return { bandId, requestedAt: audio.uploadRequestedAt };
}

/**
 * The marker is never cleared. It stops matching after a new upload request, including one from an
 * app version that does not know the field, and in another band that imports the record.
 */
export function isUploadDeleted(audio: AudioFile, bandId: string): boolean {
  const { deletedUpload, uploadRequestedAt } = audio;
  return deletedUpload?.bandId === bandId && deletedUpload.requestedAt === uploadRequestedAt;
}
