import type { ReactNode } from 'react';

import { useBand } from '@/contexts/AccountContext';
import { useAccountCheck } from '@/hooks/useAccountCheck';

import { OrphanedLibraryNotice } from './OrphanedLibraryNotice';
import { RecoveryCard } from './RecoveryCard';
import { ReauthenticationPrompt } from './ReauthenticationPrompt';

/** The account prompts that need an action. Runs the session check while focused. */
export function AccountNotices(): ReactNode {
  useAccountCheck();
  if (useBand().hasSessionEnded) return <ReauthenticationPrompt />;
  return (
    <>
      <OrphanedLibraryNotice />
      <RecoveryCard />
    </>
  );
}
