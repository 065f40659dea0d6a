import type { SignIn } from '@/lib/supabase/bandAuth';

import type { OwnershipProof, StoredLibrary } from './account';
import { AccountError, getErrorCode } from './accountError';
import type { AccountStore } from './accountStore';
import { bandAddress } from './bandAddress';

/**
 * Requests the digests that `AccountStore.activateSignIn` needs. A network failure rejects, so
 * that no library is created without a digest, unless the device already has one for the account.
 */
export async function fetchOwnershipProof(
  store: AccountStore,
  signedIn: SignIn,
  password: string,
): Promise<OwnershipProof> {
  const { api, settings } = await store.platform.loadServerApi();
  const { id, bandName } = signedIn.account;
  const stored: StoredLibrary | undefined = store.record.bands[bandAddress(bandName)];
  const isSameAccount = stored?.accountId === id;
  try {
    return await api.withBandClient(api.createSignInCaller(settings, signedIn), async (band) => ({
      passwordDigest: await api.fetchPasswordDigest(band, id, password),
      ownsPreviousLibrary:
        !!stored && !isSameAccount && (await api.verifyDeletedPassword(band, stored, password)),
    }));
  } catch (error) {
    const hasDigest = isSameAccount && stored.passwordDigest !== null;
    if (getErrorCode(error) === 'unreachable' && !hasDigest) {
      store.revokeInBackground(signedIn.session);
      throw new AccountError('signInUnreachable', { cause: error });
    }
    return { passwordDigest: null, ownsPreviousLibrary: false };
  }
}

/** Stores the digest of the signed-in account's current `password`. Requires a fresh session. */
export async function refreshPasswordDigest(store: AccountStore, password: string): Promise<void> {
  const account = store.requireAccount();
  const passwordDigest = await store.callServer((band, api) =>
    api.fetchPasswordDigest(band, account.id, password),
  );
  await store.setPasswordDigest(account, passwordDigest);
}
