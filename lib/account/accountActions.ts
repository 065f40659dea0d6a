import type { Account } from './account';
import { AccountError, getErrorCode } from './accountError';
import type { PasswordChange } from './credentials';
import type { AccountStore } from './accountStore';
import { reconcileRecoveryState } from './recoveryState';

const succeeds = (step: Promise<unknown>): Promise<boolean> =>
  step.then(
    () => true,
    () => false,
  );

/** Validates the session and reconciles the local `RecoveryState` with the server's code id. */
export async function checkAccount(store: AccountStore, signal?: AbortSignal): Promise<void> {
  const account = store.requireAccount();
  const before = JSON.stringify(store.record.bands);
  const currentId = await store.callServer((band, api) => api.fetchRecoveryCodeId(band), signal);
  // A response is stale if the recovery state changed while the request was in flight.
  const isResponseStale = (): boolean => JSON.stringify(store.record.bands) !== before;
  await store.updateAccountState(
    account,
    (state) => (isResponseStale() ? state : reconcileRecoveryState(state, currentId)),
    {
      hasSessionEnded: false,
    },
  );
}

/** Replaces the session with a new one, as `issue_recovery_code` and `delete_account` require. */
async function confirmPassword(store: AccountStore, password: string): Promise<Account> {
  const account = store.requireAccount();
  const { api, settings } = await store.platform.loadServerApi();
  const signedIn = await api
    .signInBand(settings, { bandName: account.bandName, password })
    .catch((error: unknown) => {
      throw getErrorCode(error) === 'wrongCredentials' ? new AccountError('wrongPassword') : error;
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
    if (getErrorCode(error) === 'unreachable')
      await store.updateAccountState(account, () => ({ kind: 'needed' }));
    throw error;
  }
}

export async function replaceRecoveryCode(store: AccountStore, password: string): Promise<void> {
  await issueCode(store, await confirmPassword(store, password));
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
  const account = await confirmPassword(store, change.currentPassword);
  try {
    await store.callServer((band, api) => api.setPassword(band, change));
  } catch (error) {
    if (getErrorCode(error) !== 'unreachable') throw error;
    // The update may have been applied with its response lost. A sign-in verifies that.
    if (!(await succeeds(confirmPassword(store, change.password)))) {
      throw new AccountError('unreachable', 'The new password may already be in use.');
    }
  }
  // A password change invalidates the recovery code on the server.
  await store.updateAccountState(account, () => ({ kind: 'needed' }));
  const areOthersSignedOut = await succeeds(signOutOtherDevices(store));
  await succeeds(issueCode(store, account));
  return { areOthersSignedOut };
}

export async function deleteAccount(
  store: AccountStore,
  { password, removeData }: { password: string; removeData: boolean },
): Promise<void> {
  const account = await confirmPassword(store, password);
  try {
    await store.callServer((band, api) => api.deleteBand(band));
  } catch (error) {
    const code = getErrorCode(error);
    if (!code) throw error;
    throw new AccountError(code, 'Some or all of the account may already be deleted.');
  }
  await store.stored.load();
  if (store.record.account?.id === account.id) await store.signOut({ removeData });
}
