import type { SyncLock } from '@/lib/sync/syncDevice';

/** A Web Lock is shared by all tabs, and released when the tab that holds it closes. */
export const withSyncLock: SyncLock = async (bandId, task) =>
  navigator.locks.request(`footlines-sync-${bandId}`, { ifAvailable: true }, (lock) =>
    lock ? task() : undefined,
  );
