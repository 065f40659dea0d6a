import { isEqual } from '@/lib/library/merge';
import { createStoredValue, type StoredValue } from '@/lib/storage/storedValue';
import type { BandConnection } from '@/lib/supabase/bandClient';
import type { SignIn } from '@/lib/supabase/bandAuth';

import {
  type Account,
  type AccountRecord,
  accountRecordSchema,
  type OwnershipProof,
} from './account';
import { type AccountPlatform, accountKey, type ServerApi, sessionKey } from './accountPlatform';
import { AccountError, getErrorCode } from './accountError';
import { createOrphanedLibrary, getLocalBand, setLocalBand, omitLocalBand } from './localBands';
import { type RecoveryState, redactRecoveryCode } from './recoveryState';

type BandCall<Result> = (connection: BandConnection, api: ServerApi) => Promise<Result>;

interface ActivationOptions extends OwnershipProof {
  recovery?: RecoveryState;
  isNewAccount?: boolean;
}

/** The device's authentication state. Reading it never requires the network. */
export class AccountStore {
  readonly stored: StoredValue<AccountRecord>;

  constructor(readonly platform: AccountPlatform) {
    this.stored = createStoredValue(platform.storage, accountKey, accountRecordSchema);
  }

  get record(): AccountRecord {
    return this.stored.snapshot().value;
  }

  requireAccount(): Account {
    const { account } = this.record;
    if (!account) throw new AccountError('sessionEnded');
    return account;
  }

  /**
   * Runs `call` with a Supabase client authenticated as the signed-in band. Rejects with an
   * `AccountError`, and sets `hasSessionEnded` if its code is `sessionEnded`. `call` must be
   * idempotent: it is retried once if the server rejects the access token.
   */
  async callServer<Result>(call: BandCall<Result>, signal?: AbortSignal): Promise<Result> {
    const account = this.requireAccount();
    const { api, settings } = await this.platform.loadServerApi();
    const caller = { settings, storage: this.platform.storage, bandId: account.id, signal };
    try {
      return await api.withBandClient(caller, (connection) => call(connection, api));
    } catch (error) {
      if (getErrorCode(error) === 'sessionEnded') {
        await this.updateAccountState(account, redactRecoveryCode, { hasSessionEnded: true });
      }
      throw error;
    }
  }

  /**
   * Updates the state of `account`, unless it was signed out in the meantime, in any tab. If the
   * write fails, the change still applies in memory.
   */
  async updateAccountState(
    account: Account,
    updateRecovery: (state: RecoveryState) => RecoveryState,
    change?: Pick<AccountRecord, 'hasSessionEnded'>,
  ): Promise<void> {
    await this.stored.load();
    if (this.record.account?.id !== account.id) return;
    const bands = this.mapRecoveryState(account, updateRecovery);
    // localStorage has no transactions, so a redundant write could undo another tab's sign-out.
    if (isEqual(this.record, { ...this.record, ...change, bands })) return;
    await this.stored.update({ ...change, bands }).catch(() => undefined);
  }

  /**
   * Persists a sign-in. The library of another account id is transferred to `account` only if it is
   * open on the device or `ownsPreviousLibrary` is set, because anyone can reuse a deleted username.
   */
  async activateSignIn(
    { account, session }: SignIn,
    { recovery, isNewAccount = false, passwordDigest, ownsPreviousLibrary }: ActivationOptions,
  ): Promise<void> {
    await this.stored.load();
    const previousAccount = this.record.account;
    const owner = isNewAccount && previousAccount ? previousAccount : account;
    const bands = previousAccount
      ? this.mapRecoveryState(previousAccount, redactRecoveryCode)
      : this.record.bands;
    const otherBands = omitLocalBand(bands, owner);
    const storedBand = getLocalBand(bands, owner, this.record.orphanedLibraries);
    const canOpenStoredBand =
      ownsPreviousLibrary || [account.id, previousAccount?.id].includes(storedBand.accountId);
    const orphanedLibraries = [...this.record.orphanedLibraries];
    if (!canOpenStoredBand) orphanedLibraries.push(createOrphanedLibrary(storedBand, owner));
    const band = canOpenStoredBand
      ? storedBand
      : getLocalBand(otherBands, account, orphanedLibraries);
    const isSameAccount = band.accountId === account.id;

    if (!isSameAccount) await this.platform.resetSyncState(band.localId);
    await this.replaceSession(session);
    await this.stored.update({
      account,
      hasSessionEnded: false,
      pendingSignUpAddress: null,
      pendingRecoveryAddress: null,
      orphanedLibraries,
      bands: setLocalBand(otherBands, account, {
        ...band,
        passwordDigest: passwordDigest ?? (isSameAccount ? band.passwordDigest : null),
        isCreatedOnDevice: isNewAccount || (isSameAccount && band.isCreatedOnDevice),
        recovery: recovery ?? band.recovery,
      }),
    });
  }

  async setPasswordDigest(account: Account, passwordDigest: string): Promise<void> {
    await this.stored.load();
    if (this.record.account?.id !== account.id) return;
    const band = { ...getLocalBand(this.record.bands, account), passwordDigest };
    await this.stored.update({ bands: setLocalBand(this.record.bands, account, band) });
  }

  /**
   * Works offline. Removes the data first, so that an error is displayed before the screen
   * unmounts.
   */
  async signOut({ removeData }: { removeData: boolean }): Promise<void> {
    const account = this.requireAccount();
    if (removeData) {
      await this.platform.removeBandData(getLocalBand(this.record.bands, account).localId);
    }
    const bands = this.mapRecoveryState(account, redactRecoveryCode);
    try {
      await this.stored.update({
        account: null,
        hasSessionEnded: false,
        bands: removeData ? omitLocalBand(bands, account) : bands,
      });
    } finally {
      // Last, because a tab that finds `account` without a session writes the record back.
      await this.replaceSession(null);
    }
  }

  /** Stores `session` (null deletes it) and revokes the previous one in the background. */
  async replaceSession(session: string | null): Promise<void> {
    const { storage } = this.platform;
    const previousSession = await storage.getItem(sessionKey);
    await (session === null
      ? storage.removeItem(sessionKey)
      : storage.setItem(sessionKey, session));
    if (previousSession !== null) this.revokeInBackground(previousSession);
  }

  revokeInBackground(session: string): void {
    this.platform
      .loadServerApi()
      .then(({ api, settings }) => api.revokeSession(settings, session))
      // If revocation fails, the session stays on the server but no device holds its tokens.
      .catch(() => undefined);
  }

  private mapRecoveryState(
    account: Account,
    update: (state: RecoveryState) => RecoveryState,
  ): AccountRecord['bands'] {
    const band = getLocalBand(this.record.bands, account);
    return setLocalBand(this.record.bands, account, { ...band, recovery: update(band.recovery) });
  }
}
