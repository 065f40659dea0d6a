import type { AudioFile } from '@shared/records';
import { getTrackFormat } from '@shared/trackFile';

import { formatOfBytes } from '@/lib/audio/trackFormat';
import { writeFailure } from '@/lib/storage/writeFailure';

import { runTransfer } from './runTransfer';
import { TrackError, TrackNotFoundError } from './trackErrors';
import type { TrackServices } from './trackServices';
import type { DownloadedTrack } from './trackTransport';

async function storeVerifiedTrack(
  { trackStore, transport }: TrackServices,
  audio: AudioFile,
  download: DownloadedTrack,
): Promise<void> {
  const bytes = await download.readBytes();
  if ((await transport.hashBytes(bytes)) !== audio.hash) {
    throw new TrackError(
      'The download was damaged. If the next sync fails too, delete the track in Manage Account Media and upload it again.',
    );
  }
  const format = formatOfBytes(bytes) ?? getTrackFormat(audio.fileName);
  await trackStore.keep(audio.hash, format, download.uri);
}

/** Adds the track to the track store if its SHA-256 matches. Rejects as `runTransfer` does. */
export async function downloadTrack(
  services: TrackServices,
  audio: AudioFile,
  signal: AbortSignal,
): Promise<void> {
  const download = await runTransfer(services.account, signal, (band, api) =>
    api.readTrackObject(band, audio, (object) => services.transport.downloadFile(object, signal)),
  );
  if (!download) throw new TrackNotFoundError();
  try {
    await storeVerifiedTrack(services, audio, download);
  } catch (cause) {
    if (cause instanceof TrackError) throw cause;
    throw new TrackError(writeFailure(cause).message, { cause });
  } finally {
    download.release();
  }
}
