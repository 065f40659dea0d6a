import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { signOutOtherDevices } from '@/lib/account/accountActions';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { ActionButton } from './ActionButton';

export function SignOutOthersSheet({ onClose }: ClosableProps): ReactNode {
  const { accountStore } = useAccount();
  const showToast = useToast();

  async function signOutOthers(): Promise<void> {
    await signOutOtherDevices(accountStore);
    onClose();
    showToast({ message: 'Only this device is signed in now' });
  }

  return (
    <AccountSheet
      title="Sign out other devices"
      summary="They keep the songs that they hold, and nobody on stage is interrupted. To sync again they need the password."
      onClose={onClose}
    >
      <Banner status="info" message="To keep out someone who knows the password, change it." />
      <ActionButton label="Sign out other devices" onSubmit={signOutOthers} />
    </AccountSheet>
  );
}
