import type { ReactNode } from 'react';

import { BandFrame } from '@/components/frame/BandFrame';
import { useAccount } from '@/contexts/AccountContext';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { LibraryProvider } from '@/contexts/LibraryContext';
import { PrefsProvider } from '@/contexts/PrefsContext';
import { ResumeProvider } from '@/contexts/ResumeContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { TrackProvider } from '@/contexts/TrackContext';

// A reloaded editor still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function BandLayout(): ReactNode {
  const { account } = useAccount();
  if (!account) return null;

  // Keyed, so that nothing held for one band outlives a change to another.
  return (
    <ToastProvider key={account.id}>
      <ConfirmProvider>
        <PrefsProvider>
          <LibraryProvider>
            <TrackProvider>
              <ResumeProvider>
                <SyncProvider>
                  <BandFrame />
                </SyncProvider>
              </ResumeProvider>
            </TrackProvider>
          </LibraryProvider>
        </PrefsProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
