import type { AccountRecord, StoredLibrary } from './account';
import { AccountError } from './accountError';
import type { AccountStore } from './accountStore';
import { bandAddress } from './bandAddress';
import type { Credentials } from './credentials';

/** True if a deleted account with the signed-in username left a library that Home should offer. */
export function hasOrphanedLibraryNotice({ account, orphanedLibraries }: AccountRecord): boolean {
  return orphanedLibraries.some(
    ({ address, isNoticeDismissed }) =>
      !isNoticeDismissed && account !== null && address === bandAddress(account.bandName),
  );
}

export function dismissOrphanedLibraryNotice(store: AccountStore): Promise<void> {
  const address = bandAddress(store.requireAccount().bandName);
  const orphanedLibraries = store.record.orphanedLibraries.map((library) =>
    library.address === address ? { ...library, isNoticeDismissed: true } : library,
  );
  // If the write fails, the notice stays dismissed until the next start.
  return store.stored.update({ orphanedLibraries }).catch(() => undefined);
}

function listClosedLibraries(record: AccountRecord, address: string): StoredLibrary[] {
  const orphans = record.orphanedLibraries.filter((library) => library.address === address);
  const band = record.bands[address];
  return band && band.accountId !== record.account?.id ? [band, ...orphans] : orphans;
}

async function removeLibrary(store: AccountStore, localId: string): Promise<void> {
  await store.platform.removeBandData(localId);
  await store.stored.load();
  const { bands, orphanedLibraries } = store.record;
  await store.stored.update({
    bands: Object.fromEntries(Object.entries(bands).filter(([, band]) => band.localId !== localId)),
    orphanedLibraries: orphanedLibraries.filter((library) => library.localId !== localId),
  });
}

/**
 * Calls `moveLibrary` for each library on the device that belongs to a deleted account with these
 * credentials, then removes it. A missing library and a wrong password give the same error.
 */
export async function claimOrphanedLibraries(
  store: AccountStore,
  { bandName, password }: Credentials,
  moveLibrary: (localId: string) => Promise<void>,
): Promise<void> {
  let claimedCount = 0;
  for (const library of listClosedLibraries(store.record, bandAddress(bandName))) {
    const isOwner = await store.callServer((band, api) =>
      api.verifyDeletedPassword(band, library, password),
    );
    if (!isOwner) continue;
    await moveLibrary(library.localId);
    await removeLibrary(store, library.localId);
    claimedCount++;
  }
  if (claimedCount === 0) throw new AccountError('noOrphanedLibrary');
}
