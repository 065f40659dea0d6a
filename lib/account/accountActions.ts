import stringify from 'safe-stable-stringify';

import type { Account } from './account';
import { AccountError, getErrorCode } from './accountError';
import type { AccountStore } from './accountStore';
import type { PasswordChange } from './credentials';
import { getLocalBand } from './localBands';
import { refreshPasswordDigest } from './passwordDigest';
import { reconcileRecoveryState, type RecoveryState } from './recoveryState';

const didSucceed = (operation: Promise<unknown>): Promise<boolean> =>
  operation.then(
    () => true,
    () => false,
  );

/** Validates the session and reconciles the local `RecoveryState` with the server's code id. */
export async function checkAccount(store: AccountStore, signal?: AbortSignal): Promise<void> {
  const account = store.requireAccount();
  const initialState = getLocalBand(store.record.bands, account).recovery;
  const currentId = await store.callServer((band, api) => api.fetchRecoveryCodeId(band), signal);
  // `currentId` is stale if the recovery state changed while the request was in flight.
  const reconcileUnlessStale = (state: RecoveryState): RecoveryState =>
    stringify(state) === stringify(initialState) ? reconcileRecoveryState(state, currentId) : state;
  await store.updateAccountState(account, reconcileUnlessStale, { hasSessionEnded: false });
}

/** Replaces the session with a new one, as `issue_recovery_code` and `delete_account` require. */
async function reauthenticateBand(store: AccountStore, password: string): Promise<Account> {
  const account = store.requireAccount();
  const { api, settings } = await store.platform.loadServerApi();
  const signedIn = await api
    .signInBand(settings, { bandName: account.bandName, password })
    .catch(async (error: unknown) => {
      if (getErrorCode(error) !== 'wrongCredentials') throw error;
      // Auth reports a deleted account as wrong credentials. This rejects with `sessionEnded` then.
      await checkAccount(store);
      throw new AccountError('wrongPassword');
    });
  await store.stored.load();
  if (signedIn.account.id !== account.id || store.record.account?.id !== account.id) {
    store.revokeInBackground(signedIn.session);
    throw new AccountError('sessionEnded');
  }
  await store.replaceSession(signedIn.session);
  return account;
}

async function issueCode(store: AccountStore, account: Account): Promise<void> {
  try {
    const code = await store.callServer((band, api) => api.issueRecoveryCode(band));
    await store.updateAccountState(account, () => ({ kind: 'unsaved', ...code }));
  } catch (error) {
    // Without a response, the server may have replaced the code with one that was never received.
    if (getErrorCode(error) === 'unreachable') {
      await store.updateAccountState(account, () => ({ kind: 'needed' }));
    }
    throw error;
  }
}

export async function replaceRecoveryCode(store: AccountStore, password: string): Promise<void> {
  await issueCode(store, await reauthenticateBand(store, password));
}

/** Dismisses the recovery card and deletes any stored code. */
export function acknowledgeRecoveryState(store: AccountStore): Promise<void> {
  return store.updateAccountState(store.requireAccount(), () => ({ kind: 'acknowledged' }));
}

export function signOutOtherDevices(store: AccountStore): Promise<void> {
  return store.callServer((band, api) => api.signOutOtherDevices(band));
}

/** Resolves once the password has changed, even if a follow-up request fails. */
export async function changePassword(
  store: AccountStore,
  change: PasswordChange,
): Promise<{ areOthersSignedOut: boolean }> {
  if (change.password === change.currentPassword) throw new AccountError('samePassword');
  const account = await reauthenticateBand(store, change.currentPassword);
  try {
    await store.callServer((band, api) => api.setPassword(band, change));
  } catch (error) {
    if (getErrorCode(error) !== 'unreachable') throw error;
    // The update may have been applied with its response lost. A sign-in verifies that.
    if (!(await didSucceed(reauthenticateBand(store, change.password)))) {
      throw new AccountError('unreachable', { detail: 'The new password may already be in use.' });
    }
  }
  // A password change invalidates the recovery code on the server.
  await store.updateAccountState(account, () => ({ kind: 'needed' }));
  const areOthersSignedOut = await didSucceed(signOutOtherDevices(store));
  await didSucceed(issueCode(store, account));
  await didSucceed(refreshPasswordDigest(store, change.password));
  return { areOthersSignedOut };
}

export async function deleteAccount(
  store: AccountStore,
  { password, removeData }: { password: string; removeData: boolean },
): Promise<void> {
  const account = await reauthenticateBand(store, password);
  // The kept library can be opened again only with a password that matches this digest.
  if (!removeData) await refreshPasswordDigest(store, password);
  try {
    await store.callServer((band, api) => api.deleteBand(band));
  } catch (error) {
    const code = getErrorCode(error);
    if (!code) throw error;
    throw new AccountError(code, {
      detail: 'Some or all of the account may already be deleted.',
      cause: error,
    });
  }
  await store.stored.load();
  if (store.record.account?.id === account.id) await store.signOut({ removeData });
}
