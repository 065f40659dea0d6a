import type { Account, AccountRecord, LocalBand } from './account';
import { bandAddress } from './bandAddress';

type LocalBands = AccountRecord['bands'];

/**
 * The local data of `account`, looked up by `bandAddress` so that a deleted and recreated account
 * opens the same library. An unknown band gets an unused `localId`.
 */
export function getLocalBand(bands: LocalBands, account: Account): LocalBand {
  const known = bands[bandAddress(account.bandName)];
  if (known) return known;
  const taken = new Set(Object.values(bands).map(({ localId }) => localId));
  let localId = account.id;
  for (let copy = 2; taken.has(localId); copy++) localId = `${account.id}-${copy}`;
  return { localId, accountId: account.id, recovery: { kind: 'acknowledged' } };
}

export function setLocalBand(bands: LocalBands, account: Account, band: LocalBand): LocalBands {
  return { ...bands, [bandAddress(account.bandName)]: { ...band, accountId: account.id } };
}

export function omitLocalBand(bands: LocalBands, account: Account): LocalBands {
  const address = bandAddress(account.bandName);
  return Object.fromEntries(Object.entries(bands).filter(([other]) => other !== address));
}
