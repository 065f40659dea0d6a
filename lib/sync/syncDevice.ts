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
