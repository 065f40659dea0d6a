import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { useAccountForm } from '@/hooks/useAccountForm';
import { changePassword } from '@/lib/account/accountActions';
import { type PasswordChange, passwordChangeSchema } from '@/lib/account/credentials';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { PasswordField } from './PasswordField';
import { RecoveryCodePanel } from './RecoveryCodePanel';
import { SubmitButton } from './SubmitButton';
import { usernameField } from './usernameField';

export function ChangePasswordSheet({ onClose }: ClosableProps): ReactNode {
  const { accountStore } = useAccount();
  const { recovery } = useBand();
  const [outcome, setOutcome] = useState<{ areOthersSignedOut: boolean }>();

  if (!outcome) {
    return (
      <AccountSheet
        title="Change password"
        summary="The band’s other devices must then sign in again to sync, and you get a new recovery code."
        onClose={onClose}
      >
        <ChangeForm onSubmit={(change) => changePassword(accountStore, change).then(setOutcome)} />
      </AccountSheet>
    );
  }

  return (
    <AccountSheet
      key="result"
      title="Password changed"
      summary="Tell the band the new password. The old recovery code no longer works."
      onClose={onClose}
    >
      {!outcome.areOthersSignedOut && (
        <Banner
          status="warning"
          message="Other devices may still be signed in"
          detail="Use “Sign out other devices” when the connection is back."
        />
      )}
      {recovery.kind === 'unsaved' ? (
        <Section title="Your new recovery code">
          <RecoveryCodePanel code={recovery.code} onSaved={onClose} />
        </Section>
      ) : (
        <>
          <Banner
            status="warning"
            message="The new recovery code did not arrive"
            detail="Use “Get a recovery code” when the connection is back."
          />
          <Button kind="outline" label="Done" onPress={onClose} />
        </>
      )}
    </AccountSheet>
  );
}

function ChangeForm({
  onSubmit,
}: {
  onSubmit: (change: PasswordChange) => Promise<void>;
}): ReactNode {
  const { bandName } = useBand();
  const form = useAccountForm<PasswordChange>({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    onSubmit,
  });
  return (
    <>
      {/* A password manager needs the username to know which login to update. */}
      <Field {...usernameField} value={bandName} readOnly />
      <PasswordField {...form.getFieldProps('currentPassword')} label="Current password" />
      <PasswordField {...form.getFieldProps('password')} label="New password" isNew />
      <SubmitButton label="Change password" form={form} />
    </>
  );
}
