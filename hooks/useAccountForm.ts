import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Control, type DefaultValues, type Path, useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type * as z from 'zod';

import { explain } from '@/lib/refusal';

/** The key of every account mutation, so `useIsMutating` can detect a pending one. */
export const accountMutation = { mutationKey: ['account'] };

interface AccountFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  /** Key order must match the on-screen field order. */
  defaultValues: Values & DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  onChange?: (values: Values) => void;
}

type Binding<Values extends Record<string, string>> = TextInputProps & {
  control: Control<Values, unknown, Values>;
  name: Path<Values>;
};

export interface AccountFormState {
  submit: () => void;
  isSubmitting: boolean;
  /** The error message of the last submission. */
  failure?: string;
}

export function useAccountForm<Values extends Record<string, string>>({
  schema,
  defaultValues,
  send,
  onChange,
}: AccountFormOptions<Values>): AccountFormState & {
  field: (name: Path<Values>) => Binding<Values>;
} {
  const { control, formState, getValues, handleSubmit, setError, setFocus, subscribe } = useForm<
    Values,
    unknown,
    Values
  >({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = formState;
  // `gcTime: 0` evicts the mutation's variables, which include the password.
  const { mutateAsync } = useMutation({ ...accountMutation, mutationFn: send, gcTime: 0 });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.(values) }),
    [subscribe, onChange],
  );

  const sendIfValid = handleSubmit((values) =>
    mutateAsync(values).catch((error: unknown) => setError('root', { message: explain(error) })),
  );

  function submit(): void {
    if (!isSubmitting) void sendIfValid();
  }

  /** Enter focuses the next empty field, or submits the form if there is none. */
  function field(name: Path<Values>): Binding<Values> {
    const names = Object.keys(defaultValues) as Path<Values>[];
    const later = names.slice(names.indexOf(name) + 1);
    return {
      control,
      name,
      enterKeyHint: later.length > 0 ? 'next' : 'go',
      blurOnSubmit: false,
      onSubmitEditing() {
        const empty = later.find((other) => !getValues(other));
        if (empty) setFocus(empty);
        else submit();
      },
    };
  }

  return { field, submit, isSubmitting, failure: errors.root?.message };
}
