import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { accountMutation } from '@/hooks/useAccountForm';
import { explain } from '@/lib/refusal';

import { SubmitButton } from './SubmitButton';

/** The submit button of a sheet without input fields. Runs `onSubmit` as an account mutation. */
export function ActionButton({
  label,
  onSubmit,
}: {
  label: string;
  onSubmit: () => Promise<void>;
}): ReactNode {
  const { mutate, isPending, error } = useMutation({ ...accountMutation, mutationFn: onSubmit });
  const errorMessage = error ? explain(error) : undefined;
  return (
    <SubmitButton
      label={label}
      form={{ submit: () => mutate(), isSubmitting: isPending, errorMessage }}
    />
  );
}
