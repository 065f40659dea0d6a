import type { Library } from '@/lib/library/library';
import type { StoredValue } from '@/lib/storage/storedValue';

import type { ManifestCache } from './manifest';
import type { RecordServer } from './recordServer';
import type { SyncState } from './syncState';
import type { TrackSync } from './trackSync';

/** The dependencies of a sync, for one band on one device. */
export interface SyncDevice {
  library: Library;
  server: RecordServer;
  tracks: TrackSync;
  state: StoredValue<SyncState>;
  manifestCache: ManifestCache;
  now: () => number;
}

/** Allows one sync of a band at a time on the device, across browser tabs. */
export interface SyncLock {
  /** Runs `sync`, or resolves with undefined if the lock is held. `cancelSync` must end `sync`. */
  tryRun<Result>(
    bandId: string,
    sync: () => Promise<Result>,
    cancelSync: () => void,
  ): Promise<Result | undefined>;
  /** Cancels a running sync, waits for its last write, then runs `task` under the lock. */
  preempt(bandId: string, task: () => Promise<void>): Promise<void>;
}
