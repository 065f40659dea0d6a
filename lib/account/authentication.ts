import type { SignIn } from '@/lib/supabase/bandAuth';

import { AccountError, getErrorCode } from './accountError';
import type { AccountStore } from './accountStore';
import { bandAddress } from './bandAddress';
import type { Credentials, Recovery } from './credentials';
import { fetchOwnershipProof } from './passwordDigest';
import type { RecoveryState } from './recoveryState';

/** Never rejects: if the request fails, the `needed` state makes Home offer a new code. */
async function issueInitialCode(
  { platform }: AccountStore,
  signedIn: SignIn,
): Promise<RecoveryState> {
  const { api, settings } = await platform.loadServerApi();
  return api.withBandClient(api.createSignInCaller(settings, signedIn), api.issueRecoveryCode).then(
    (code) => ({ kind: 'unsaved', ...code }),
    () => ({ kind: 'needed' }),
  );
}

export async function signIn(store: AccountStore, credentials: Credentials): Promise<void> {
  const { api, settings } = await store.platform.loadServerApi();
  const signedIn = await api.signInBand(settings, credentials);
  const hasPendingRecovery =
    store.record.pendingRecoveryAddress === bandAddress(credentials.bandName);
  await store.activateSignIn(signedIn, {
    ...(await fetchOwnershipProof(store, signedIn, credentials.password)),
    recovery: hasPendingRecovery ? { kind: 'needed' } : undefined,
  });
}

/** An interrupted attempt may have created the account, so a retry signs in after `nameTaken`. */
async function signUp(store: AccountStore, credentials: Credentials): Promise<SignIn> {
  const { api, settings } = await store.platform.loadServerApi();
  const address = bandAddress(credentials.bandName);
  const isRetry = store.record.pendingSignUpAddress === address;
  await store.stored.update({ pendingSignUpAddress: address });

  try {
    return await api.createBand(settings, credentials);
  } catch (error) {
    if (!isRetry && getErrorCode(error) !== 'signInUnreachable') {
      await store.stored.update({ pendingSignUpAddress: null });
    }
    if (!isRetry || getErrorCode(error) !== 'nameTaken') throw error;
  }
  return api.signInBand(settings, credentials).catch((error: unknown) => {
    throw getErrorCode(error) === 'wrongCredentials' ? new AccountError('nameTaken') : error;
  });
}

/** If a band is signed in with an ended session, its library is transferred to the new account. */
export async function createAccount(store: AccountStore, credentials: Credentials): Promise<void> {
  const { account, bands } = store.record;
  const address = bandAddress(credentials.bandName);
  if (account && address !== bandAddress(account.bandName) && address in bands) {
    throw new AccountError('nameUsedLocally');
  }
  const signedIn = await signUp(store, credentials);
  const proof = await fetchOwnershipProof(store, signedIn, credentials.password);
  const recovery = await issueInitialCode(store, signedIn);
  await store.activateSignIn(signedIn, { ...proof, recovery, isNewAccount: true });
}

/**
 * Redeems the recovery code and signs in with the new password. An interrupted attempt may have
 * consumed the code, so a retry attempts the sign-in even after `wrongCode`.
 */
export async function recoverAccount(store: AccountStore, recovery: Recovery): Promise<void> {
  const { api, settings } = await store.platform.loadServerApi();
  const address = bandAddress(recovery.bandName);
  const isRetry = store.record.pendingRecoveryAddress === address;
  await store.stored.update({ pendingRecoveryAddress: address });

  const code = await api.redeemRecoveryCode(settings, recovery).catch(async (error: unknown) => {
    if (isRetry && getErrorCode(error) === 'wrongCode') return null;
    if (!isRetry && getErrorCode(error) !== 'unreachable') {
      await store.stored.update({ pendingRecoveryAddress: null });
    }
    throw error;
  });
  const signedIn = await api.signInBand(settings, recovery).catch((error: unknown) => {
    throw getErrorCode(error) === 'wrongCredentials' ? new AccountError('wrongCode') : error;
  });
  await store.activateSignIn(signedIn, {
    ...(await fetchOwnershipProof(store, signedIn, recovery.password)),
    recovery: code ? { kind: 'unsaved', ...code } : await issueInitialCode(store, signedIn),
  });
}
