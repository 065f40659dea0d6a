import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useAccount } from '@/contexts/AccountContext';
import { useCredentialsDraft } from '@/contexts/CredentialsDraftContext';
import { useAccountForm } from '@/hooks/useAccountForm';
import { type Recovery, recoverySchema } from '@/lib/account/credentials';
import { recoverAccount } from '@/lib/account/authentication';

import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { usernameField } from './usernameField';

export function RecoveryForm({ onBack }: { onBack: () => void }): ReactNode {
  const { accountStore } = useAccount();
  const [draft, setDraft] = useCredentialsDraft();
  const form = useAccountForm<Recovery>({
    schema: recoverySchema,
    defaultValues: { bandName: draft.bandName, code: '', password: '' },
    onSubmit: (recovery) => recoverAccount(accountStore, recovery),
    onChange: ({ bandName }) => setDraft({ ...draft, bandName }),
  });

  return (
    <>
      <FormField {...form.getFieldProps('bandName')} {...usernameField} hideLabel />
      <FormField
        {...form.getFieldProps('code')}
        label="Recovery code"
        hideLabel
        icon={KeyRound}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField {...form.getFieldProps('password')} label="New password" hideLabel isNew />
      {!form.errorMessage && (
        <Banner
          status="info"
          message="You will get a new code, and the band’s other devices must sign in again."
        />
      )}
      <SubmitButton label="Set password and sign in" form={form} />
      <Button
        kind="outline"
        label="Back to sign-in"
        disabled={form.isSubmitting}
        onPress={onBack}
      />
    </>
  );
}
