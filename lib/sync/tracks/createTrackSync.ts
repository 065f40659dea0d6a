import type { AudioFile } from '@shared/records';
import { getStoredTrackName } from '@shared/trackFile';
import dayjs from 'dayjs';

import { findStoredHashes } from '@/lib/audio/storedHashes';
import { groupBy } from '@/lib/groupBy';
import type { TrackSync, TrackTransferOptions } from '@/lib/sync/trackSync';

import { listTracksByPriority } from './downloadOrder';
import { downloadTrack } from './downloadTrack';
import type { NotFoundCache } from './notFoundCache';
import { selectUploads } from './selectUploads';
import { TrackError, TrackNotFoundError } from './trackErrors';
import type { TrackServices } from './trackServices';
import { createTrackUploader } from './trackUploader';

// Sequential: one file is in memory, and on a slow connection the most urgent one completes first.
async function transferEach(
  tracks: readonly AudioFile[],
  transfer: (audio: AudioFile) => Promise<void>,
  { onProgress, onTransferred, onFailure }: TrackTransferOptions,
): Promise<void> {
  for (const [index, audio] of tracks.entries()) {
    onProgress({ completedCount: index, totalCount: tracks.length, name: audio.fileName });
    try {
      await transfer(audio);
      onTransferred(audio);
    } catch (error) {
      if (!(error instanceof TrackError)) throw error;
      onFailure({ audio, message: error.message });
    }
  }
}

export function createTrackSync(services: TrackServices, notFoundCache: NotFoundCache): TrackSync {
  async function listMissingTracks(): Promise<AudioFile[]> {
    const tracks = listTracksByPriority(services.library, dayjs().format('YYYY-MM-DD'));
    const storedHashes = await findStoredHashes(services.trackStore, tracks);
    const notFoundHashes = await notFoundCache.listHashes();
    return tracks.filter(({ hash }) => !storedHashes.has(hash) && !notFoundHashes.has(hash));
  }

  async function downloadMissingTrack(audio: AudioFile, signal: AbortSignal): Promise<void> {
    try {
      await downloadTrack(services, audio, signal);
    } catch (error) {
      if (error instanceof TrackNotFoundError) await notFoundCache.addHash(audio.hash);
      throw error;
    }
  }

  return {
    listMissingTracks,

    async uploadTracks(pendingRecords, options) {
      const records = await selectUploads(services, pendingRecords, options.signal);
      // Records that share a file send it once, and all stay pending if it fails.
      const recordsByObjectName = groupBy(records, getStoredTrackName);
      const tracks = [...recordsByObjectName.values()].flatMap(([first]) => first ?? []);
      await transferEach(tracks, createTrackUploader(services, options.signal), {
        ...options,
        onFailure(failure) {
          for (const audio of recordsByObjectName.get(getStoredTrackName(failure.audio)) ?? []) {
            options.onFailure({ ...failure, audio });
          }
        },
      });
    },

    async downloadTracks(options) {
      const tracks = await listMissingTracks();
      await transferEach(tracks, (audio) => downloadMissingTrack(audio, options.signal), options);
    },
  };
}
