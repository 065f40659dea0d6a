import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MenuRow } from '@/components/ui/MenuRow';
import { useBand } from '@/contexts/AccountContext';
import { useSync } from '@/contexts/SyncContext';
import { useLibrarySlice } from '@/hooks/useRecords';
import { describeSyncFailure } from '@/lib/sync/syncMessages';
import { describeSyncState } from '@/lib/sync/syncState';

const openSyncScreen = (): void => router.navigate('/sync');

/** The last sync time and the pending count, with an invitation on a newly signed-in device. */
export function SyncBanner(): ReactNode {
  const { lastSyncAt, isLoaded, isSyncing, error, results } = useSync();
  const { isCreatedOnDevice } = useBand();
  const pendingCount = useLibrarySlice((library) => library.pending().length);
  const failure = describeSyncFailure(error, results);

  return (
    <>
      <Banner
        icon={RefreshCw}
        status={pendingCount > 0 || failure ? 'warning' : 'info'}
        message={describeSyncState(lastSyncAt, pendingCount)}
        detail={isSyncing ? 'Syncing…' : failure?.message}
        onPress={openSyncScreen}
      />
      {isLoaded && !lastSyncAt && !isCreatedOnDevice && !isSyncing && (
        <MenuRow
          icon={CloudDownload}
          title="Get your band’s songs"
          detail="Bring the lyrics, setlists and tracks onto this device"
          chevron
          onPress={openSyncScreen}
        />
      )}
    </>
  );
}
