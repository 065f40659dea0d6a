import type { Entry } from './entry';

export const RETENTION_DAYS = 30;
export const DAY_MS = 86_400_000;

/**
 * The later of the two clocks that saw the deletion, so that a deleting device whose clock is
 * behind does not shorten the retention period on the others.
 */
export function getDeletionTimeMs({ record, deletedAtMs = 0 }: Entry): number {
  return Math.max(Date.parse(record.updatedAt), deletedAtMs);
}

/** The days for which a tombstone can still be restored, rounded up; 0 or less once expired. */
export function getRemainingDays(tombstone: Entry, nowMs: number): number {
  const elapsedDays = Math.floor((nowMs - getDeletionTimeMs(tombstone)) / DAY_MS);
  return RETENTION_DAYS - Math.max(elapsedDays, 0);
}

export function isExpired(tombstone: Entry, nowMs: number): boolean {
  return getRemainingDays(tombstone, nowMs) <= 0;
}
