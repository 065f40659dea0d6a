import type { SyncLock } from '@/lib/sync/syncDevice';

// A suspended tab keeps its lock and receives no messages.
const PREEMPT_TIMEOUT_MS = 15_000;

/** Names both the Web Lock and the BroadcastChannel that asks its holder to cancel. */
const getLockName = (bandId: string): string => `footlines-sync-${bandId}`;

/** A Web Lock is shared by all tabs, and released when the tab that holds it closes. */
export const syncLock: SyncLock = {
  async tryRun(bandId, sync, cancelSync) {
    const channel = new BroadcastChannel(getLockName(bandId));
    channel.addEventListener('message', cancelSync);
    try {
      return await navigator.locks.request(getLockName(bandId), { ifAvailable: true }, (lock) =>
        lock ? sync() : undefined,
      );
    } finally {
      channel.close();
    }
  },

  async preempt(bandId, task) {
    const channel = new BroadcastChannel(getLockName(bandId));
    channel.postMessage('cancel');
    channel.close();
    const signal = AbortSignal.timeout(PREEMPT_TIMEOUT_MS);
    await navigator.locks.request(getLockName(bandId), { signal }, task);
  },
};
