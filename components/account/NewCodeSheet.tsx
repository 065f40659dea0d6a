import { type ReactNode, useState } from 'react';

import { useAccount, useBand } from '@/contexts/AccountContext';
import { replaceRecoveryCode } from '@/lib/account/accountActions';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { PasswordConfirmation } from './PasswordConfirmation';
import { RecoveryCodePanel } from './RecoveryCodePanel';

export function NewCodeSheet({ onClose }: ClosableProps): ReactNode {
  const { accountStore } = useAccount();
  const { recovery } = useBand();
  const [isIssued, setIsIssued] = useState(false);

  async function issueCode(password: string): Promise<void> {
    await replaceRecoveryCode(accountStore, password);
    setIsIssued(true);
  }

  return isIssued && recovery.kind === 'unsaved' ? (
    <AccountSheet
      key="result"
      title="Your new recovery code"
      summary="Keep it somewhere safe, off this device. Anyone who has it and the username can set a new password."
      onClose={onClose}
    >
      <RecoveryCodePanel code={recovery.code} onSaved={onClose} />
    </AccountSheet>
  ) : (
    <AccountSheet
      title="New recovery code"
      summary="A recovery code gets the band back in if the password is forgotten. Any earlier code stops working."
      onClose={onClose}
    >
      <PasswordConfirmation submitLabel="Make a new code" onSubmit={issueCode} />
    </AccountSheet>
  );
}
