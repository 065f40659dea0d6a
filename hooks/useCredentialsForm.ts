import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useCredentialsDraft } from '@/contexts/CredentialsDraftContext';
import type { Credentials, CredentialsSchema } from '@/lib/account/credentials';
import { explain } from '@/lib/refusal';

interface CredentialsFormState {
  control: Control<Credentials>;
  submit: () => void;
  /** Enter in the first field: on to the password, or straight in when that is filled in. */
  leaveBandName: () => void;
  isSubmitting: boolean;
  /** Why the last try failed. */
  failure?: string;
}

export function useCredentialsForm(
  schema: CredentialsSchema,
  send: (credentials: Credentials) => Promise<void>,
): CredentialsFormState {
  const [draft, setDraft] = useCredentialsDraft();
  const { control, formState, getValues, handleSubmit, setError, setFocus, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: draft,
  });
  const { errors, isSubmitting } = formState;
  // The password must not linger in the cache.
  const { mutateAsync } = useMutation({ mutationFn: send, gcTime: 0 });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setDraft(values) }),
    [subscribe, setDraft],
  );

  const sendIfValid = handleSubmit((credentials) =>
    mutateAsync(credentials).catch((error: unknown) =>
      setError('root', { message: explain(error) }),
    ),
  );

  function submit(): void {
    if (!isSubmitting) void sendIfValid();
  }

  return {
    control,
    submit,
    leaveBandName: () => (getValues('password') ? submit() : setFocus('password')),
    isSubmitting,
    failure: errors.root?.message,
  };
}
