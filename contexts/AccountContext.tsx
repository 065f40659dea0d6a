import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useMemo, useState } from 'react';

import { type Account, deviceAccountSchema } from '@/lib/account/account';
import type { Credentials } from '@/lib/account/credentials';
import { dropSession, openServer } from '@/services/supabase';

import { useStoredValue } from './useStoredValue';

// Who is signed in comes from our own record. Offline, the SDK's `getSession` can hang or say no one.
export const [AccountProvider, useAccount] = createContextHook(() => {
  const { value, isLoaded, update } = useStoredValue('footlines/account', deviceAccountSchema);
  const { account } = value;

  const signIn = useCallback(
    async (credentials: Credentials): Promise<void> => {
      const { calls, client } = await openServer();
      await update({ account: await calls.signInBand(client, credentials) });
    },
    [update],
  );

  const createAccount = useCallback(
    async (credentials: Credentials): Promise<void> => {
      const { calls, client } = await openServer();
      await update({ account: await calls.createBand(client, credentials) });
    },
    [update],
  );

  const signOut = useCallback(async (): Promise<void> => {
    await dropSession();
    await update({ account: null });
  }, [update]);

  return useMemo(
    () => ({ isLoaded, account, signIn, createAccount, signOut }),
    [isLoaded, account, signIn, createAccount, signOut],
  );
});

/** The signed-in band. A screen that is closing after sign-out still gets the band it showed. */
export function useBand(): Account {
  const { account } = useAccount();
  const [accountAtMount] = useState(account);
  const band = account ?? accountAtMount;
  if (!band) throw new Error('useBand was called outside the signed-in screens.');
  return band;
}
