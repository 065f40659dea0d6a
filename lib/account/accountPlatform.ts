import type { TextStorage } from '@/lib/storage/storedValue';
import type { ServerSettings } from '@/lib/supabase/serverSettings';

export const accountKey = 'footlines/account';
export const sessionKey = 'footlines/session';

export type ServerApi = typeof import('@/lib/supabase');

export interface AccountStorage extends TextStorage {
  removeItem(key: string): Promise<void>;
}

/** The platform services that `AccountStore` depends on. */
export interface AccountPlatform {
  storage: AccountStorage;
  /** Lazily imports the Supabase SDK, which is kept off the startup path. */
  loadServerApi(): Promise<{ api: ServerApi; settings: ServerSettings }>;
  /** Clears the sync state stored under `localId`, which marks every record as pending. */
  resetSyncState(localId: string): Promise<void>;
  removeBandData(localId: string): Promise<void>;
}
