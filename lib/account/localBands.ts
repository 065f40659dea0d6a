import type { Account, AccountRecord, LocalBand } from './account';
import { bandAddress } from './bandAddress';

type LocalBands = AccountRecord['bands'];

/**
 * The local data of `account`, looked up by `bandAddress` so that a deleted and recreated account
 * opens the same library. An unknown band gets an unused `localId`.
 */
export function getLocalBand(bands: LocalBands, account: Account): LocalBand {
  const existingBand = bands[bandAddress(account.bandName)];
  if (existingBand) return existingBand;
  const usedIds = new Set(Object.values(bands).map(({ localId }) => localId));
  let localId = account.id;
  for (let suffix = 2; usedIds.has(localId); suffix++) localId = `${account.id}-${suffix}`;
  return {
    localId,
    accountId: account.id,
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
