import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { HttpError } from './http.ts';
import { getRequiredEnv } from './runtime.ts';

export interface AuthenticatedBand {
  /** Sends the caller's token, so row-level security applies to every query. */
  client: SupabaseClient;
  bandId: string;
}

const rejectedTokenStatuses = [400, 401, 403, 404];

/** An outage must not be reported as 401, which the app treats as an expired token. */
function createAuthError(upstreamStatus = 0): HttpError {
  return rejectedTokenStatuses.includes(upstreamStatus)
    ? new HttpError(401, 'unauthorized', 'Expected the access token of an active session.')
    : new HttpError(503, 'unavailable', `Session check failed with status ${upstreamStatus}.`);
}

/** Throws HTTP 401 unless `request` has the access token of a session that is still active. */
export async function authenticateBand(request: Request): Promise<AuthenticatedBand> {
  const token = request.headers.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createAuthError(401);

  const client = createClient(getRequiredEnv('SUPABASE_URL'), getRequiredEnv('SUPABASE_ANON_KEY'), {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers: { Authorization: `Bearer ${token}` } },
  });
  const { data, error } = await client.auth.getUser(token);
  if (error) throw createAuthError(error.status);

  // A token outlives its session. This RPC applies the session check that the policies use.
  const sessionCheck = await client.rpc('read_changes', { page_size: 1 });
  if (sessionCheck.error) throw createAuthError(sessionCheck.status);

  return { client, bandId: data.user.id };
}
