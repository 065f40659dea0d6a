import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { deleteAccount } from '@/lib/account/accountActions';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { PasswordConfirmation } from './PasswordConfirmation';
import { RemoveDataSwitch } from './RemoveDataSwitch';

const keepDataNotice = {
  status: 'info',
  message: 'This device will sign out and keep its copy',
  detail: 'This username and password can move it into a new account here.',
} as const;

const removeDataNotice = {
  status: 'warning',
  message: 'This device will sign out and keep nothing',
  detail: 'Songs that no other device holds are lost for good.',
} as const;

export function DeleteAccountSheet({ onClose }: ClosableProps): ReactNode {
  const { accountStore } = useAccount();
  const { bandName } = useBand();
  const confirm = useConfirm();
  const [removeData, setRemoveData] = useState(false);
  const notice = removeData ? removeDataNotice : keepDataNotice;

  async function confirmAndDelete(password: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete the account for good?',
      message: `“${bandName}” is deleted for the whole band, and cannot be brought back. ${notice.message}.`,
      confirmLabel: 'Delete for good',
    });
    if (isConfirmed) await deleteAccount(accountStore, { password, removeData });
  }

  return (
    <AccountSheet
      title="Delete the account"
      summary="Every song, setlist and track is removed from the server, and anyone may then take the username. Other devices keep their copy."
      onClose={onClose}
    >
      <Banner {...notice} />
      <RemoveDataSwitch value={removeData} onChange={setRemoveData} />
      <PasswordConfirmation submitLabel="Delete the account" onSubmit={confirmAndDelete} />
    </AccountSheet>
  );
}
