import { createClient, type SupabaseClient, type SupportedStorage } from '@supabase/supabase-js';

import type { ServerSettings } from './serverSettings';

const requestTimeoutMs = 8000;

// A venue's Wi-Fi often accepts a request and never answers it.
const fetchWithTimeout: typeof fetch = (input, init) =>
  fetch(input, { ...init, signal: init?.signal ?? AbortSignal.timeout(requestTimeoutMs) });

/** A client that keeps its session in `storage` and uses the network only when it is called. */
export function connect(
  settings: ServerSettings,
  storage: SupportedStorage,
  storageKey: string,
): SupabaseClient {
  return createClient(settings.supabaseUrl, settings.supabaseAnonKey, {
    // The SDK renews an expired token on the next call, so no timer need run during a gig.
    auth: { storage, storageKey, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: fetchWithTimeout },
  });
}
