import { File, Paths, UploadType } from 'expo-file-system';

import { AccountError } from '@/lib/account/accountError';
import { isDiskFull, writeFailure } from '@/lib/storage/writeFailure';
import { TrackError } from '@/lib/sync/tracks/trackErrors';
import type { TrackTransport } from '@/lib/sync/tracks/trackTransport';

import { hashBytes } from './hashBytes';
import { newId } from './newId';

/** The native errors have no code that separates a full disk from a network failure. */
function toTransferError(cause: unknown): Error {
  return isDiskFull(cause)
    ? new TrackError(writeFailure(cause).message, { cause })
    : new AccountError('unreachable');
}

/** Streams between files and signed URLs in native code. */
export const trackTransport: TrackTransport = {
  hashBytes,

  uploadFile: (object, sourceUri, signal) =>
    object.uploadWithSignedUrl(async (signedUrl) => {
      try {
        const { body } = await new File(sourceUri).upload(signedUrl, {
          httpMethod: 'PUT',
          uploadType: UploadType.BINARY_CONTENT,
          // The `mimeType` option applies only to multipart uploads.
          headers: { 'Content-Type': object.contentType },
          // Offline, an iOS background session waits for a connection instead of failing.
          sessionType: 'foreground',
          signal,
        });
        return body;
      } catch (error) {
        throw toTransferError(error);
      }
    }),

  async downloadFile(object, signal) {
    const signedUrl = await object.createDownloadUrl();
    // In the cache directory, so the system reclaims a partial file if the app is killed.
    const file = new File(Paths.cache, `${newId()}.download`);
    function release(): void {
      if (file.exists) file.delete();
    }

    try {
      await File.downloadFileAsync(signedUrl, file, { signal });
    } catch (error) {
      release();
      throw toTransferError(error);
    }
    return { uri: file.uri, readBytes: () => file.bytes(), release };
  },
};
