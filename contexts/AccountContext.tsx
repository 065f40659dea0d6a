import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { accountKey } from '@/lib/account/accountPlatform';
import { AccountStore } from '@/lib/account/accountStore';
import { getLocalBand } from '@/lib/account/localBands';
import { hasOrphanedLibraryNotice } from '@/lib/account/orphanedLibraries';
import { accountPlatform } from '@/services/accountPlatform';
import { subscribeToOtherTabWrites } from '@/services/otherTabs';

// Routing uses the persisted `AccountRecord`: offline, the SDK's `getSession` hangs or returns
// null.
export const [AccountProvider, useAccount] = createContextHook(() => {
  const [accountStore] = useState(() => new AccountStore(accountPlatform));
  const { subscribe, snapshot, load } = accountStore.stored;
  const { value, isLoaded } = useSyncExternalStore(subscribe, snapshot);

  useEffect(() => {
    void load();
    return subscribeToOtherTabWrites(accountKey, () => void load());
  }, [load]);

  return useMemo(() => {
    const { account, bands, hasSessionEnded } = value;
    if (!account) return { isLoaded, accountStore, account, band: null };
    const { bandName, createdAt } = account;
    const { localId, recovery, isCreatedOnDevice } = getLocalBand(bands, account);
    const band = {
      accountId: account.id,
      bandName,
      createdAt,
      localId,
      recovery,
      isCreatedOnDevice,
      hasSessionEnded,
      hasOrphanedLibrary: hasOrphanedLibraryNotice(value),
    };
    return { isLoaded, accountStore, account, band };
  }, [isLoaded, value, accountStore]);
});

type Band = NonNullable<ReturnType<typeof useAccount>['band']>;

/** The signed-in band. While unmounting after sign-out, returns the band captured at mount. */
export function useBand(): Band {
  const { band: current } = useAccount();
  const [bandAtMount] = useState(current);
  const band = current ?? bandAtMount;
  if (!band) throw new Error('useBand was called outside the signed-in screens.');
  return band;
}
