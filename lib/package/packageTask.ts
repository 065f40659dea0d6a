import { AccountError } from '@/lib/account/accountError';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Library } from '@/lib/library/library';

import type { ZipPlatform } from './zipFile';

export interface PackageProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The dependencies of one import, export or download. */
export interface PackageTask {
  library: Library;
  trackStore: TrackStore;
  zipPlatform: ZipPlatform;
  account: { id: string; bandName: string };
  signal: AbortSignal;
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  onProgress(progress: PackageProgress): void;
}

// React Native's `AbortSignal` has no `throwIfAborted`.
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AccountError('cancelled');
}
