import * as z from 'zod';

import type { StoredLibrary } from '@/lib/account/account';
import { AccountError } from '@/lib/account/accountError';
import { bandAddress } from '@/lib/account/bandAddress';
import type { PasswordChange, Recovery } from '@/lib/account/credentials';
import { type RecoveryCode, recoveryCodeSchema } from '@/lib/account/recoveryState';

import type { BandConnection } from './bandClient';
import { createMemoryStorage, withClient } from './client';
import { ServerError, unwrapResponse } from './serverError';
import type { ServerSettings } from './serverSettings';
import { listStoredTracks, removeStoredTracks } from './storedTracks';

const codeStatusSchema = z.object({ id: z.string().nullable() });
const maxDeletionAttempts = 3;

export async function issueRecoveryCode({ client }: BandConnection): Promise<RecoveryCode> {
  return recoveryCodeSchema.parse(unwrapResponse(await client.rpc('issue_recovery_code')));
}

/** The id of the band's recovery code, or null when it has none. */
export async function fetchRecoveryCodeId({ client }: BandConnection): Promise<string | null> {
  return codeStatusSchema.parse(unwrapResponse(await client.rpc('recovery_code_status'))).id;
}

/** Sets the new password, revokes all sessions, and returns the replacement code. */
export function redeemRecoveryCode(
  settings: ServerSettings,
  { bandName, code, password }: Recovery,
): Promise<RecoveryCode> {
  return withClient(settings, { storage: createMemoryStorage() }, async (client) => {
    const response = await client.rpc('redeem_recovery_code', {
      address: bandAddress(bandName),
      code,
      new_password: password,
    });
    if (response.error?.code === 'PT404') throw new AccountError('wrongCode');
    return recoveryCodeSchema.parse(unwrapResponse(response));
  });
}

export async function setPassword(
  { client }: BandConnection,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  unwrapResponse(await client.auth.updateUser({ password, current_password: currentPassword }));
}

export async function fetchPasswordDigest(
  { client }: BandConnection,
  accountId: string,
  password: string,
): Promise<string> {
  const response = await client.rpc('digest_password', { account_id: accountId, password });
  return z.string().parse(unwrapResponse(response));
}

/** True if the account `accountId` is deleted and `password` matches `passwordDigest`. */
export async function verifyDeletedPassword(
  band: BandConnection,
  { accountId, passwordDigest }: StoredLibrary,
  password: string,
): Promise<boolean> {
  try {
    return (await fetchPasswordDigest(band, accountId, password)) === passwordDigest;
  } catch (error) {
    if (error instanceof ServerError && error.code === 'PT409') return false;
    throw error;
  }
}

export async function signOutOtherDevices({ client }: BandConnection): Promise<void> {
  unwrapResponse(await client.rpc('sign_out_other_devices'));
}

/** Removes the tracks through Storage first: `delete_account` fails with PT409 while any remain. */
export async function deleteBand(band: BandConnection): Promise<void> {
  await signOutOtherDevices(band);
  // An in-flight upload can complete after the listing, so PT409 is retried.
  for (let attempt = 0; attempt < maxDeletionAttempts; attempt++) {
    const tracks = await listStoredTracks(band);
    await removeStoredTracks(
      band,
      tracks.map(({ name }) => name),
    );
    const response = await band.client.rpc('delete_account');
    if (response.error?.code !== 'PT409') return void unwrapResponse(response);
  }
  throw new AccountError('tracksRemain');
}
