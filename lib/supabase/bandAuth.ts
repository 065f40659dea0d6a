import type { AuthResponse, SupabaseClient } from '@supabase/supabase-js';

import { type Account, accountSchema } from '@/lib/account/account';
import { accountRefusal } from '@/lib/account/accountRefusal';
import { bandAddress } from '@/lib/account/bandAddress';
import type { Credentials } from '@/lib/account/credentials';

import { authProblem } from './authProblem';
import { connect } from './connect';
import type { ServerSettings } from './serverSettings';

function accountFrom({ data, error }: AuthResponse, typedName: string): Account {
  if (error) throw accountRefusal(authProblem(error));
  if (!data.session) throw accountRefusal(data.user ? 'confirmsEmail' : 'unreachable');
  const { id, user_metadata, created_at } = data.session.user;
  return {
    id,
    // An account made in Supabase's dashboard has no name of its own.
    bandName: accountSchema.shape.bandName.catch(typedName).parse(user_metadata.band_name),
    createdAt: created_at,
  };
}

export async function createBand(
  client: SupabaseClient,
  { bandName, password }: Credentials,
): Promise<Account> {
  const options = { data: { band_name: bandName } };
  const answer = await client.auth.signUp({ email: bandAddress(bandName), password, options });
  return accountFrom(answer, bandName);
}

export async function signInBand(
  client: SupabaseClient,
  { bandName, password }: Credentials,
): Promise<Account> {
  const answer = await client.auth.signInWithPassword({ email: bandAddress(bandName), password });
  return accountFrom(answer, bandName);
}

/**
 * Ends one device's session on the server. It works on a copy, in a client of its own, because the
 * SDK empties its storage when the answer comes, and by then the next band may have signed in.
 */
export async function revokeSession(
  settings: ServerSettings,
  storedSession: string,
): Promise<void> {
  const key = 'footlines/endedSession';
  const items = new Map([[key, storedSession]]);
  const { auth } = connect(
    settings,
    {
      getItem: (name) => items.get(name) ?? null,
      setItem: (name, value) => void items.set(name, value),
      removeItem: (name) => void items.delete(name),
    },
    key,
  );
  await auth.signOut({ scope: 'local' });
  await auth.dispose();
}
