import type { Account, AccountRecord, LocalBand, StoredLibrary } from './account';
import { bandAddress } from './bandAddress';

type LocalBands = AccountRecord['bands'];

/** The local data stored under the username of `account`, or else that of a new library. */
export function getLocalBand(
  bands: LocalBands,
  account: Account,
  orphanedLibraries: readonly StoredLibrary[] = [],
): LocalBand {
  const existingBand = bands[bandAddress(account.bandName)];
  if (existingBand) return existingBand;
  const usedIds = new Set(
    [...Object.values(bands), ...orphanedLibraries].map(({ localId }) => localId),
  );
  let localId = account.id;
  for (let suffix = 2; usedIds.has(localId); suffix++) localId = `${account.id}-${suffix}`;
  return {
    localId,
    accountId: account.id,
    passwordDigest: null,
    isCreatedOnDevice: false,
    recovery: { kind: 'acknowledged' },
  };
}

export function setLocalBand(bands: LocalBands, account: Account, band: LocalBand): LocalBands {
  return { ...bands, [bandAddress(account.bandName)]: { ...band, accountId: account.id } };
}

export function omitLocalBand(bands: LocalBands, account: Account): LocalBands {
  const address = bandAddress(account.bandName);
  return Object.fromEntries(Object.entries(bands).filter(([other]) => other !== address));
}

export function createOrphanedLibrary(
  { localId, accountId, passwordDigest }: LocalBand,
  account: Account,
): AccountRecord['orphanedLibraries'][number] {
  const address = bandAddress(account.bandName);
  return { localId, accountId, passwordDigest, address, isNoticeDismissed: false };
}
