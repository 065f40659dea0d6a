import type { Library } from '@/lib/library/library';
import type { StoredValue } from '@/lib/storage/storedValue';

import type { RecordServer } from './recordServer';
import type { SyncState } from './syncState';
import type { TrackSync } from './trackSync';

/** The dependencies of a sync, for one band on one device. */
export interface SyncDevice {
  library: Library;
  server: RecordServer;
  tracks: TrackSync;
  state: StoredValue<SyncState>;
  now: () => number;
}

/** Runs `task`, or resolves with undefined if a sync of `bandId` is already running on the device. */
export type SyncLock = <Result>(
  bandId: string,
  task: () => Promise<Result>,
) => Promise<Result | undefined>;
