import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useLibrarySlice } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { ActionButton } from './ActionButton';
import { RemoveDataSwitch } from './RemoveDataSwitch';

export function SignOutSheet({ onClose }: ClosableProps): ReactNode {
  const { accountStore } = useAccount();
  const { recovery, hasSessionEnded } = useBand();
  const confirm = useConfirm();
  const [removeData, setRemoveData] = useState(false);
  const pendingCount = useLibrarySlice((library) => library.pending().length);
  const unsynced = countOf(pendingCount, 'unsynced change');

  /** Always asks: a track may not be uploaded yet, or the account may have been deleted. */
  function confirmRemoval(): Promise<boolean> {
    return confirm({
      title: pendingCount > 0 ? `Lose ${unsynced}?` : 'Remove the band’s data?',
      message: hasSessionEnded
        ? 'If the account was deleted, this device may hold the only copy of the band’s songs. It cannot be brought back.'
        : 'Any change or track that has not been synced exists only on this device. It cannot be brought back.',
      confirmLabel: 'Remove and sign out',
    });
  }

  async function signOut(): Promise<void> {
    if (!removeData || (await confirmRemoval())) await accountStore.signOut({ removeData });
  }

  return (
    <AccountSheet
      title="Sign out this device"
      summary="The band’s other devices stay signed in. Getting back in here takes the password and a connection."
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Banner
          status="warning"
          message={`This device has ${unsynced}`}
          detail={
            removeData
              ? 'Unsynced changes will be lost for good.'
              : 'Unsynced changes stay here for the band’s next sign-in.'
          }
        />
      )}
      {recovery.kind === 'unsaved' && (
        <Banner
          status="warning"
          message="The recovery code is not saved yet"
          detail="Signing out takes it off this device."
        />
      )}
      {hasSessionEnded && (
        <Banner
          status="warning"
          message="The password may have changed"
          detail="Until you sign out, the songs here open without it."
        />
      )}
      <RemoveDataSwitch value={removeData} onChange={setRemoveData} />
      <ActionButton
        label={removeData ? 'Sign out and remove data' : 'Sign out'}
        onSubmit={signOut}
      />
    </AccountSheet>
  );
}
