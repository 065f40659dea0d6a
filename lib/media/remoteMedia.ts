import type { AudioFile, Song } from '@shared/records';

import type { AccountStore } from '@/lib/account/accountStore';

/** The band's stored tracks, with the server's records, which this device may not have synced. */
export interface RemoteMedia {
  storedTracks: readonly { name: string; sizeBytes: number }[];
  audioRecords: readonly AudioFile[];
  songs: readonly Song[];
  quotaBytes: number;
}

export function fetchRemoteMedia(
  account: AccountStore,
  signal?: AbortSignal,
): Promise<RemoteMedia> {
  return account.callServer(async (band, api) => {
    const [storedTracks, audioRecords, songs, usage] = await Promise.all([
      api.listStoredTracks(band),
      api.fetchAudioRecords(band),
      api.fetchSongRecords(band),
      api.fetchTrackUsage(band),
    ]);
    return { storedTracks, audioRecords, songs, quotaBytes: usage.trackQuotaBytes };
  }, signal);
}
