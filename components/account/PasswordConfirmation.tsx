import type { ReactNode } from 'react';

import { useAccountForm } from '@/hooks/useAccountForm';
import { confirmationSchema } from '@/lib/account/credentials';

import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

interface PasswordConfirmationProps {
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
}

/** A password form for actions that require reauthentication. */
export function PasswordConfirmation({
  submitLabel,
  onSubmit,
}: PasswordConfirmationProps): ReactNode {
  const form = useAccountForm({
    schema: confirmationSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });
  return (
    <>
      <PasswordField {...form.getFieldProps('password')} label="Password" />
      <SubmitButton label={submitLabel} form={form} />
    </>
  );
}
