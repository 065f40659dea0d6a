import { Refusal } from '@/lib/refusal';

// The words of IndexedDB, Android's SQLite and iOS for a full disk.
const fullDisk =
  /QuotaExceeded|SQLITE_FULL|disk is full|no space left|enough space|out of space|ENOSPC/i;

export function isDiskFull(error: unknown): boolean {
  return fullDisk.test(String(error));
}

/** Turns the device's refusal to store something into words for the band. */
export function writeFailure(cause: unknown): Refusal {
  if (cause instanceof Refusal) return cause;
  const message = isDiskFull(cause)
    ? 'Not saved: this device’s storage is full. Free some space, then try again.'
    : 'Not saved: this device’s storage could not be written. Check its free space, then try again.';
  return new Refusal(message, { cause });
}
