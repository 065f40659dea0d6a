import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useBand } from '@/contexts/AccountContext';
import { useStoredValue } from '@/contexts/useStoredValue';
import { useLibrarySlice } from '@/hooks/useRecords';
import { bandKey } from '@/lib/storage/bandKey';
import { describeSyncState, syncStateSchema } from '@/lib/sync/syncState';

export function SyncBanner(): ReactNode {
  const { lastSyncAt } = useStoredValue(bandKey(useBand().localId, 'sync'), syncStateSchema).value;
  const pendingCount = useLibrarySlice((library) => library.pending().length);
  return (
    <Banner
      icon={RefreshCw}
      status={pendingCount > 0 ? 'warning' : 'info'}
      message={describeSyncState(lastSyncAt, pendingCount)}
    />
  );
}
