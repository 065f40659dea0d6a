import type { ReactNode } from 'react';

import { useBand } from '@/contexts/AccountContext';
import { useAccountCheck } from '@/hooks/useAccountCheck';

import { RecoveryCard } from './RecoveryCard';
import { ReauthenticationPrompt } from './ReauthenticationPrompt';

/** The reauthentication prompt or the recovery card. Runs the session check while focused. */
export function AccountNotices(): ReactNode {
  useAccountCheck();
  return useBand().hasSessionEnded ? <ReauthenticationPrompt /> : <RecoveryCard />;
}
