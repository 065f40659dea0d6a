import type { AuthError, Session, SupabaseClient } from '@supabase/supabase-js';

import { AccountError } from '@/lib/account/accountError';
import { type AccountStorage, sessionKey } from '@/lib/account/accountPlatform';

import { withClient } from './client';
import { ServerError, unwrapResponse } from './serverError';
import { createErrorResponse, fetchFromServer } from './serverFetch';
import type { ServerSettings } from './serverSettings';
import { rejectOnAbort } from './timeouts';

export interface Caller {
  settings: ServerSettings;
  storage: AccountStorage;
  bandId: string;
  signal?: AbortSignal;
}

export interface BandConnection {
  client: SupabaseClient;
  /** The Auth user id: the `band_id` column, and the prefix of the band's Storage paths. */
  bandId: string;
}

type SessionResponse =
  { data: { session: Session | null }; error: null } | { data: unknown; error: AuthError };

/** Returns the access token from `loadSession`, provided that it belongs to `caller.bandId`. */
async function getAccessToken(
  caller: Caller,
  loadSession: () => Promise<SessionResponse>,
): Promise<string> {
  const initialSession = await caller.storage.getItem(sessionKey);
  const response = await loadSession();
  // The error is stale if a concurrent call, sign-in or tab replaced the session in the meantime.
  if (response.error && initialSession !== (await caller.storage.getItem(sessionKey))) {
    return getAccessToken(caller, loadSession);
  }
  const { session } = unwrapResponse(response);
  if (session?.user.id !== caller.bandId) throw new AccountError('sessionEnded');
  return session.access_token;
}

const isTokenRejected = (error: unknown): boolean =>
  error instanceof ServerError && [401, 403].includes(error.status) && error.code !== 'PT403';

/** Runs `call` with a client that sends requests only with the token of `caller.bandId`. */
export function withBandClient<Result>(
  caller: Caller,
  call: (connection: BandConnection) => Promise<Result>,
): Promise<Result> {
  let client: SupabaseClient;
  const requireToken = (): Promise<string> =>
    getAccessToken(caller, () => client.auth.getSession());

  /** Overrides the SDK's `Authorization`, which holds any stored session or else the anon key. */
  async function fetchWithBandToken(url: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    // A refresh is never cancelled: its response holds the only copy of the rotated refresh token.
    if (String(url).includes('/auth/v1/token')) return fetchFromServer(url, init);
    const token = await requireToken().catch(() => null);
    if (token === null) return createErrorResponse();
    const headers = new Headers(init?.headers);
    headers.set('Authorization', `Bearer ${token}`);
    return fetchFromServer(url, { ...init, headers }, caller.signal);
  }

  async function runCall(): Promise<Result> {
    await requireToken();
    try {
      return await call({ client, bandId: caller.bandId });
    } catch (error) {
      // Throws the underlying error if a request was skipped because no token was available.
      await requireToken();
      throw error;
    }
  }

  async function runCallWithRetry(): Promise<Result> {
    try {
      return await runCall();
    } catch (error) {
      if (!isTokenRejected(error)) throw error;
      // A device clock that runs behind hides token expiry, so force a refresh and retry once.
      await getAccessToken(caller, () => client.auth.refreshSession());
      return runCall();
    }
  }

  // The SDK deletes the session after most refresh errors. Only `AccountStore` may delete it.
  const storage = { ...caller.storage, removeItem: () => undefined };
  const result = withClient(caller.settings, { storage, fetch: fetchWithBandToken }, (created) => {
    client = created;
    return runCallWithRetry();
  });
  return rejectOnAbort(result, caller.signal, new AccountError('cancelled'));
}
