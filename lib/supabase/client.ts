import { createClient, type SupabaseClient, type SupportedStorage } from '@supabase/supabase-js';

import { type AccountStorage, sessionKey } from '@/lib/account/accountPlatform';

import { fetchFromServer } from './serverFetch';
import { toAccountError } from './serverError';
import type { ServerSettings } from './serverSettings';

interface ClientOptions {
  storage: SupportedStorage;
  fetch?: typeof fetch;
}

/** Session storage for a client that must not modify the persisted session. */
export function createMemoryStorage(session?: string): AccountStorage {
  const items = new Map([[sessionKey, session]]);
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/**
 * Runs `operation` with a new client and maps `ServerError` to `AccountError`. Clients are not
 * reused, because each caches a failed token refresh for 60 seconds.
 */
export async function withClient<Result>(
  settings: ServerSettings,
  { storage, fetch = fetchFromServer }: ClientOptions,
  operation: (client: SupabaseClient) => Promise<Result>,
): Promise<Result> {
  const client = createClient(settings.supabaseUrl, settings.supabaseAnonKey, {
    // `getSession` refreshes an expired token on demand, so no background timer is needed.
    auth: { storage, storageKey: sessionKey, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch },
  });
  try {
    return await operation(client);
  } catch (error) {
    throw toAccountError(error);
  } finally {
    await client.auth.dispose();
  }
}
