import type { SupabaseClient } from '@supabase/supabase-js';

import { type AccountStorage, sessionKey } from '@/lib/account/accountPlatform';
import { AccountError } from '@/lib/account/accountError';

import { withClient } from './client';
import { createErrorResponse, isAuthRequest, serverFetch } from './serverFetch';
import { unwrapResponse, ServerError } from './serverError';
import type { ServerSettings } from './serverSettings';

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

/** Returns the access token of `caller.bandId`, refreshing it if it has expired. */
async function getAccessToken(client: SupabaseClient, caller: Caller): Promise<string> {
  const before = await caller.storage.getItem(sessionKey);
  const response = await client.auth.getSession();
  // A concurrent call or another tab refreshed or replaced the session.
  if (response.error && before !== (await caller.storage.getItem(sessionKey))) {
    return getAccessToken(client, caller);
  }
  const { session } = unwrapResponse(response);
  if (session?.user.id !== caller.bandId) throw new AccountError('sessionEnded');
  return session.access_token;
}

/** Pins the request to `caller.bandId`. The SDK would send any stored session, or the anon key. */
async function fetchWithBandToken(
  client: SupabaseClient,
  caller: Caller,
  url: RequestInfo | URL,
  init?: RequestInit,
): Promise<Response> {
  const token = await getAccessToken(client, caller).catch(() => null);
  if (token === null) return createErrorResponse();
  const headers = new Headers(init?.headers);
  headers.set('Authorization', `Bearer ${token}`);
  return serverFetch(url, { ...init, headers }, caller.signal);
}

const isTokenRejected = (error: unknown): boolean =>
  error instanceof ServerError && [401, 403].includes(error.status) && error.code !== 'PT403';

/** Runs `call` with a client that sends requests only with the token of `caller.bandId`. */
export function withBandClient<Result>(
  caller: Caller,
  call: (connection: BandConnection) => Promise<Result>,
): Promise<Result> {
  let client: SupabaseClient;
  // The SDK deletes the session after most refresh errors. Only `AccountStore` may delete it.
  const storage = { ...caller.storage, removeItem: () => undefined };
  // A refresh is never aborted: its response holds the only copy of the rotated refresh token.
  const send: typeof fetch = (url, init) =>
    isAuthRequest(url) ? serverFetch(url, init) : fetchWithBandToken(client, caller, url, init);

  async function attempt(): Promise<Result> {
    await getAccessToken(client, caller);
    try {
      return await call({ client, bandId: caller.bandId });
    } catch (error) {
      if (caller.signal?.aborted) throw new AccountError('cancelled');
      // Throws the underlying error if a request was skipped because no token was available.
      await getAccessToken(client, caller);
      throw error;
    }
  }

  return withClient(caller.settings, { storage, send }, (createdClient) => {
    client = createdClient;
    return attempt().catch(async (error: unknown) => {
      if (!isTokenRejected(error)) throw error;
      // A device clock that runs behind hides token expiry, so force a refresh and retry once.
      unwrapResponse(await client.auth.refreshSession());
      return attempt();
    });
  });
}
