import type { AudioFile } from '@shared/records';

import { findStoredHashes } from '@/lib/audio/storedHashes';

import type { TrackServices } from './trackServices';

/**
 * The pending records whose file must be sent: those that are new to the server, and those that the
 * user asked to upload again. Any other change must not bring back a track that the band deleted.
 */
export async function selectUploads(
  { account, library, trackStore }: TrackServices,
  pendingRecords: readonly AudioFile[],
  signal: AbortSignal,
): Promise<AudioFile[]> {
  const storedHashes = await findStoredHashes(trackStore, pendingRecords);
  const candidates = pendingRecords.filter(({ hash }) => storedHashes.has(hash));
  const wasSynced = ({ id }: AudioFile): boolean =>
    library.getEntry('audio', id)?.syncedHash !== undefined;
  if (!candidates.some(wasSynced)) return candidates;

  const remoteRecords = await account.callServer(
    (band, api) => api.fetchAudioRecords(band),
    signal,
  );
  const remoteById = new Map(remoteRecords.map((audio) => [audio.id, audio]));
  return candidates.filter((audio) => {
    const remote = remoteById.get(audio.id);
    return remote?.hash !== audio.hash || remote.uploadRequestedAt !== audio.uploadRequestedAt;
  });
}
