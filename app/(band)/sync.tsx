import type { ReactNode } from 'react';

import { ReauthenticationPrompt } from '@/components/account/ReauthenticationPrompt';
import { ManualSyncSection } from '@/components/package/ManualSyncSection';
import { SyncControls } from '@/components/sync/SyncControls';
import { SyncResultList } from '@/components/sync/SyncResultList';
import { Screen } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useBand } from '@/contexts/AccountContext';
import { useSync } from '@/contexts/SyncContext';

export default function SyncRoute(): ReactNode {
  const { hasSessionEnded } = useBand();
  const { results, isSyncing } = useSync();
  return (
    <Screen title="Sync" wide>
      <TwoPanes
        first={
          <>
            <SyncControls />
            {hasSessionEnded && <ReauthenticationPrompt />}
          </>
        }
        second={
          <>
            <SyncResultList results={results} />
            <ManualSyncSection disabled={isSyncing} />
          </>
        }
      />
    </Screen>
  );
}
