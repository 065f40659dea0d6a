import type { AudioFile } from '@shared/records';

import { findStoredHashes } from '@/lib/audio/storedHashes';

import { isUploadDeleted } from './deletedUpload';
import type { TrackServices } from './trackServices';

/**
 * A file is sent if its record is new to the server, or the user asked to upload it again. Any other
 * change to the record must not bring back a track that the band deleted from the account.
 */
export function needsUpload(local: AudioFile, remote: AudioFile | undefined): boolean {
  return remote?.hash !== local.hash || remote.uploadRequestedAt !== local.uploadRequestedAt;
}

/** Those of `pendingRecords` whose file must be sent and is on this device. */
export async function selectUploads(
  { account, library, trackStore }: TrackServices,
  pendingRecords: readonly AudioFile[],
  signal: AbortSignal,
): Promise<AudioFile[]> {
  const storedHashes = await findStoredHashes(trackStore, pendingRecords);
  const candidates = pendingRecords.filter(
    (audio) => storedHashes.has(audio.hash) && !isUploadDeleted(audio, account.requireAccount().id),
  );
  const wasSynced = ({ id }: AudioFile): boolean =>
    library.getEntry('audio', id)?.syncedHash !== undefined;
  if (!candidates.some(wasSynced)) return candidates;

  // A synced record can be absent from the server after a purge or a restore from a backup.
  return account.callServer(async (band, api) => {
    const remoteById = new Map(
      (await api.fetchAudioRecords(band)).map((audio) => [audio.id, audio]),
    );
    const uploads: AudioFile[] = [];
    for (const audio of candidates) {
      const remote = remoteById.get(audio.id);
      // A record that was deleted before its first sync reached the server without its file.
      const wasNeverLive = remote?.deleted && !(await api.hasEarlierAudioVersion(band, audio.id));
      if (wasNeverLive || needsUpload(audio, remote)) uploads.push(audio);
    }
    return uploads;
  }, signal);
}
