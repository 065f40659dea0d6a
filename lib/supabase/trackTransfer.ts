import type { AudioFile } from '@shared/records';
import * as z from 'zod';

import { QuotaExceededError } from '@/lib/sync/tracks/trackErrors';
import type { TrackObject } from '@/lib/sync/tracks/trackTransport';

import type { BandConnection } from './bandClient';
import { ServerError, unwrapResponse } from './serverError';
import { openTrackObject } from './trackObject';

const trackUsageSchema = z.object({ trackBytes: z.number(), trackQuotaBytes: z.number() });

const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof ServerError && error.status === status;

/** Unlike a Storage request, this fails with `sessionEnded` if the session has ended. */
export async function fetchTrackUsage({
  client,
}: BandConnection): Promise<z.infer<typeof trackUsageSchema>> {
  return trackUsageSchema.parse(unwrapResponse(await client.rpc('storage_usage')));
}

async function exceedsQuota(band: BandConnection, audio: AudioFile): Promise<boolean> {
  const { trackBytes, trackQuotaBytes } = await fetchTrackUsage(band);
  return trackBytes + audio.sizeBytes > trackQuotaBytes;
}

/** Returns the result of `read`, or null if Storage does not hold the track. */
export async function readTrackObject<Result>(
  band: BandConnection,
  audio: AudioFile,
  read: (object: TrackObject) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await read(openTrackObject(band, audio));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    // Storage also responds with 404 when the session has ended.
    await fetchTrackUsage(band);
    return null;
  }
}

/** Throws `QuotaExceededError` if uploading `audio` would, without sending the file. */
export async function assertTrackFits(band: BandConnection, audio: AudioFile): Promise<void> {
  if (!(await exceedsQuota(band, audio))) return;
  const storedUrl = await readTrackObject(band, audio, (object) => object.createDownloadUrl());
  if (storedUrl === null) throw new QuotaExceededError();
}

/** Resolves once Storage holds the track, whether or not `write` was the first to store it. */
export async function writeTrackObject(
  band: BandConnection,
  audio: AudioFile,
  write: (object: TrackObject) => Promise<void>,
): Promise<void> {
  try {
    await write(openTrackObject(band, audio));
  } catch (error) {
    if (hasStatus(error, 403) && (await exceedsQuota(band, audio))) throw new QuotaExceededError();
    if (!hasStatus(error, 409)) throw error;
    // The stored copy may be due for purging before its new record arrives.
    unwrapResponse(await band.client.rpc('renew_track', { hash: audio.hash }));
  }
}
