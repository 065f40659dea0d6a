import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useCredentialsDraft } from '@/contexts/CredentialsDraftContext';
import { useAccountForm } from '@/hooks/useAccountForm';
import { type Credentials, newAccountSchema, signInSchema } from '@/lib/account/credentials';

import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { usernameField } from './usernameField';

interface CredentialsFormProps {
  isNewAccount?: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
  onRecover?: () => void;
  /** The button that switches between the sign-in and sign-up forms. */
  alternative: { label: string; onPress: () => void };
}

export function CredentialsForm({
  isNewAccount,
  onSubmit,
  onRecover,
  alternative,
}: CredentialsFormProps): ReactNode {
  const [draft, setDraft] = useCredentialsDraft();
  const form = useAccountForm<Credentials>({
    schema: isNewAccount ? newAccountSchema : signInSchema,
    defaultValues: draft,
    onSubmit,
    onChange: setDraft,
  });

  return (
    <>
      <FormField {...form.getFieldProps('bandName')} {...usernameField} hideLabel />
      <PasswordField
        {...form.getFieldProps('password')}
        label="Password"
        hideLabel
        isNew={isNewAccount}
      />
      {onRecover && (
        <Button
          kind="plain"
          size="compact"
          label="Use a recovery code"
          disabled={form.isSubmitting}
          onPress={onRecover}
          style={styles.recover}
        />
      )}
      <SubmitButton label={isNewAccount ? 'Create band account' : 'Sign in'} form={form} />
      <Button kind="outline" disabled={form.isSubmitting} {...alternative} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns it under the field and keeps the 44-point touch target.
  recover: { alignSelf: 'flex-end', paddingHorizontal: 2, marginVertical: -12 },
});
