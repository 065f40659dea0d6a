import type { AudioFile } from '@shared/records';
import { getStoredTrackName, getTrackFormat } from '@shared/trackFile';
import * as z from 'zod';

import { AccountError } from '@/lib/account/accountError';
import { trackMimeTypes } from '@/lib/audio/trackFormat';
import type { TrackObject } from '@/lib/sync/tracks/trackTransport';

import type { BandConnection } from './bandClient';
import { ServerError, unwrapResponse } from './serverError';

// The URL only has to be valid when the download starts.
const signedUrlLifetimeSeconds = 300;

const uploadResponseSchema = z.union([
  z.object({ Key: z.string() }),
  z.object({ statusCode: z.coerce.number(), message: z.string() }),
]);

function parseUploadResponse(body: string): z.infer<typeof uploadResponseSchema> {
  try {
    return uploadResponseSchema.parse(JSON.parse(body));
  } catch {
    // Not a Storage response: a captive portal can answer with HTTP 200.
    throw new AccountError('unreachable');
  }
}

function assertUploaded(body: string): void {
  const response = parseUploadResponse(body);
  if ('Key' in response) return;
  throw new ServerError(response.statusCode, undefined, new Error(response.message));
}

export function openTrackObject({ client, bandId }: BandConnection, audio: AudioFile): TrackObject {
  const bucket = client.storage.from('audio');
  const path = `${bandId}/${getStoredTrackName(audio)}`;

  return {
    contentType: trackMimeTypes[getTrackFormat(audio.fileName)],
    uploadBlob: async (blob) => void unwrapResponse(await bucket.upload(path, blob)),
    // Without `no-store` the browser's HTTP cache keeps a second copy, also after sign-out.
    downloadBlob: async () =>
      unwrapResponse(await bucket.download(path, {}, { cache: 'no-store' })),

    async uploadWithSignedUrl(put) {
      const { signedUrl } = unwrapResponse(await bucket.createSignedUploadUrl(path));
      assertUploaded(await put(signedUrl));
    },

    async createDownloadUrl() {
      return unwrapResponse(await bucket.createSignedUrl(path, signedUrlLifetimeSeconds)).signedUrl;
    },
  };
}
