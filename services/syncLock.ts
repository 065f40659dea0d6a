import type { SyncLock } from '@/lib/sync/syncDevice';

const lockedBandIds = new Set<string>();

export const withSyncLock: SyncLock = async (bandId, task) => {
  if (lockedBandIds.has(bandId)) return undefined;
  lockedBandIds.add(bandId);
  try {
    return await task();
  } finally {
    lockedBandIds.delete(bandId);
  }
};
