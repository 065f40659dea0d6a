import type { AuthResponse, SupabaseClient, User } from '@supabase/supabase-js';

import type { Account } from '@/lib/account/account';
import { sessionKey } from '@/lib/account/accountPlatform';
import { AccountError, getErrorCode } from '@/lib/account/accountError';
import { bandAddress } from '@/lib/account/bandAddress';
import type { Credentials } from '@/lib/account/credentials';

import type { Caller } from './bandClient';
import { createMemoryStorage, withClient } from './client';
import { unwrapResponse } from './serverError';
import type { ServerSettings } from './serverSettings';

/** A sign-in result that is not persisted yet. `session` is in the SDK's serialized format. */
export interface SignIn {
  account: Account;
  session: string;
}

function toAccount({ id, user_metadata, created_at }: User, typedName: string): Account {
  // For a user created in the Supabase dashboard, `band_name` is missing or maps to another
  // address.
  const name: unknown = user_metadata.band_name;
  const isUsable = typeof name === 'string' && bandAddress(name) === bandAddress(typedName);
  return { id, bandName: isUsable ? name : typedName, createdAt: created_at };
}

function startSession(
  settings: ServerSettings,
  typedName: string,
  authenticate: (auth: SupabaseClient['auth']) => Promise<AuthResponse>,
): Promise<SignIn> {
  const storage = createMemoryStorage();
  return withClient(settings, { storage }, async ({ auth }) => {
    const { user } = unwrapResponse(await authenticate(auth));
    if (!user) throw new AccountError('unreachable');
    const session = await storage.getItem(sessionKey);
    if (session === null) throw new AccountError('emailConfirmationEnabled');
    return { account: toAccount(user, typedName), session };
  }).catch((error: unknown) => {
    throw getErrorCode(error) === 'unreachable' ? new AccountError('signInUnreachable') : error;
  });
}

export function createBand(
  settings: ServerSettings,
  { bandName, password }: Credentials,
): Promise<SignIn> {
  const options = { data: { band_name: bandName } };
  return startSession(settings, bandName, (auth) =>
    auth.signUp({ email: bandAddress(bandName), password, options }),
  );
}

export function signInBand(
  settings: ServerSettings,
  { bandName, password }: Credentials,
): Promise<SignIn> {
  return startSession(settings, bandName, (auth) =>
    auth.signInWithPassword({ email: bandAddress(bandName), password }),
  );
}

/** A `Caller` for a session that is not persisted yet. */
export function createSignInCaller(settings: ServerSettings, { account, session }: SignIn): Caller {
  return { settings, storage: createMemoryStorage(session), bandId: account.id };
}

/**
 * Revokes `session` on the server. Uses in-memory storage, because the SDK clears its storage on
 * response, which could delete a newer session.
 */
export async function revokeSession(settings: ServerSettings, session: string): Promise<void> {
  await withClient(settings, { storage: createMemoryStorage(session) }, ({ auth }) =>
    auth.signOut({ scope: 'local' }),
  );
}
