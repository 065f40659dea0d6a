import type { AccountStore } from '@/lib/account/accountStore';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Library } from '@/lib/library/library';

import type { TrackTransport } from './trackTransport';

export interface TrackServices {
  account: AccountStore;
  library: Library;
  trackStore: TrackStore;
  transport: TrackTransport;
}
