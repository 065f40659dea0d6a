import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useLibrary } from '@/contexts/LibraryContext';
import { useSync } from '@/contexts/SyncContext';
import { useLibrarySlice } from '@/hooks/useRecords';
import { useSyncCounts } from '@/hooks/useSyncCounts';
import { useTrackSync } from '@/hooks/useTrackSync';
import { describeProgress, describeSyncFailure } from '@/lib/sync/syncMessages';
import { describeSyncState } from '@/lib/sync/syncState';

import { SyncCountTiles } from './SyncCountTiles';

/** The three counts, the status or the progress, and "Sync now" or "Cancel". */
export function SyncControls(): ReactNode {
  const { lastSyncAt, isSyncing, progress, results, error, clearError, startSync, cancelSync } =
    useSync();
  const library = useLibrary();
  const tracks = useTrackSync();
  const countsQuery = useSyncCounts(tracks);
  const pendingCount = useLibrarySlice((library) => library.pending().length);
  const counts = countsQuery.isError ? undefined : countsQuery.data;

  // A sync error is outdated once the screen closes, or the server responds again after an outage.
  useEffect(() => clearError, [clearError]);
  useEffect(
    () => (countsQuery.isError ? clearError : undefined),
    [countsQuery.isError, clearError],
  );

  function renderStatus(): ReactNode {
    if (isSyncing && progress) {
      const { completedCount, totalCount } = progress;
      return (
        <ProgressCard
          label={describeProgress(progress)}
          completedCount={completedCount}
          totalCount={totalCount}
        />
      );
    }
    const failure = describeSyncFailure(error ?? countsQuery.error, results);
    if (failure && !isSyncing) return <Banner {...failure} />;

    const detail = describeSyncState(lastSyncAt, pendingCount);
    if (isSyncing || !counts) {
      return (
        <Banner
          status="info"
          icon={RefreshCw}
          message="Checking the band’s account…"
          detail={detail}
        />
      );
    }
    // A change that the server already has moves nothing, but stays pending until a sync.
    return pendingCount === 0 && Object.values(counts).every((count) => count === 0) ? (
      <Banner
        status="success"
        message="This device is up to date"
        detail={lastSyncAt ? detail : 'There is nothing to sync'}
      />
    ) : (
      <Banner status="info" icon={RefreshCw} message="Ready to sync" detail={detail} />
    );
  }

  return (
    <>
      <SyncCountTiles counts={counts ?? { uploadCount: pendingCount }} />
      {renderStatus()}
      {isSyncing ? (
        <Button kind="outline" label="Cancel" onPress={cancelSync} />
      ) : (
        <Button icon={RefreshCw} label="Sync now" onPress={() => startSync({ library, tracks })} />
      )}
    </>
  );
}
