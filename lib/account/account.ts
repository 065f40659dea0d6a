import * as z from 'zod';

import { recoveryStateSchema } from './recoveryState';

const accountSchema = z.looseObject({
  id: z.string().min(1),
  bandName: z.string().min(1),
  createdAt: z.string(),
});

export type Account = z.infer<typeof accountSchema>;

const storedLibrarySchema = z.looseObject({
  /** The storage namespace of the band's data. Stays the same when the account is recreated. */
  localId: z.string().min(1),
  /** The id of the account that the local sync state refers to. */
  accountId: z.string(),
  /** The server's `digest_password` of the password last used for `accountId` on this device. */
  passwordDigest: z.string().nullable().catch(null),
});

export type StoredLibrary = z.infer<typeof storedLibrarySchema>;

export interface OwnershipProof {
  passwordDigest: string | null;
  /** True if the sign-in's password is also that of a deleted account with this username. */
  ownsPreviousLibrary: boolean;
}

const orphanedLibrarySchema = storedLibrarySchema.extend({
  /** The `bandAddress` of the deleted account. */
  address: z.string(),
  isNoticeDismissed: z.boolean().catch(false),
});

const localBandSchema = storedLibrarySchema.extend({
  /** True if this device created the account `accountId`. */
  isCreatedOnDevice: z.boolean().catch(false),
  recovery: recoveryStateSchema.catch({ kind: 'acknowledged' }),
});

export type LocalBand = z.infer<typeof localBandSchema>;

/** The persisted authentication state of this device. */
export const accountRecordSchema = z.looseObject({
  account: accountSchema.nullable().catch(null),
  /** True once the server has reported this device's session as revoked or missing. */
  hasSessionEnded: z.boolean().catch(false),
  /** Every band with data on this device, keyed by `bandAddress`. */
  bands: z.record(z.string(), localBandSchema).catch({}),
  /** Libraries of deleted accounts whose entry in `bands` was replaced by a newer account. */
  orphanedLibraries: z.array(orphanedLibrarySchema).catch([]),
  /** The `bandAddress` of a sign-up request whose outcome is unknown. */
  pendingSignUpAddress: z.string().nullable().catch(null),
  /** The `bandAddress` of a recovery request whose outcome is unknown. */
  pendingRecoveryAddress: z.string().nullable().catch(null),
});

export type AccountRecord = z.infer<typeof accountRecordSchema>;
