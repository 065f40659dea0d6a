import type { SyncLock } from '@/lib/sync/syncDevice';

interface LockHolder {
  released: Promise<unknown>;
  cancel: (() => void) | undefined;
}

const holdersByBandId = new Map<string, LockHolder>();

function holdLock<Result>(
  bandId: string,
  task: () => Promise<Result>,
  cancel?: () => void,
): Promise<Result> {
  const result = task().finally(() => holdersByBandId.delete(bandId));
  holdersByBandId.set(bandId, { released: result.catch(() => undefined), cancel });
  return result;
}

export const syncLock: SyncLock = {
  async tryRun(bandId, sync, cancelSync) {
    return holdersByBandId.has(bandId) ? undefined : holdLock(bandId, sync, cancelSync);
  },

  async preempt(bandId, task) {
    const holder = holdersByBandId.get(bandId);
    if (!holder) return holdLock(bandId, task);
    holder.cancel?.();
    await holder.released;
    return syncLock.preempt(bandId, task);
  },
};
