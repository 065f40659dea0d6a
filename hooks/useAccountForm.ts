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
  onSubmit: (values: Values) => Promise<unknown>;
  onChange?: (values: Values) => void;
}

type FieldBinding<Values extends Record<string, string>> = TextInputProps & {
  control: Control<Values, unknown, Values>;
  name: Path<Values>;
};

export interface AccountFormState {
  submit: () => void;
  isSubmitting: boolean;
  /** The error message of the last submission. */
  errorMessage?: string;
}

export function useAccountForm<Values extends Record<string, string>>({
  schema,
  defaultValues,
  onSubmit,
  onChange,
}: AccountFormOptions<Values>): AccountFormState & {
  getFieldProps: (name: Path<Values>) => FieldBinding<Values>;
} {
  const { control, formState, getValues, handleSubmit, setError, setFocus, subscribe } = useForm<
    Values,
    unknown,
    Values
  >({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = formState;
  // `gcTime: 0` evicts the mutation's variables, which include the password.
  const { mutateAsync } = useMutation({ ...accountMutation, mutationFn: onSubmit, gcTime: 0 });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.(values) }),
    [subscribe, onChange],
  );

  const submitIfValid = handleSubmit((values) =>
    mutateAsync(values).catch((error: unknown) => setError('root', { message: explain(error) })),
  );

  function submit(): void {
    if (!isSubmitting) void submitIfValid();
  }

  /** Enter focuses the next empty field, or submits the form if there is none. */
  function getFieldProps(name: Path<Values>): FieldBinding<Values> {
    const names = Object.keys(defaultValues) as Path<Values>[];
    const followingNames = names.slice(names.indexOf(name) + 1);
    return {
      control,
      name,
      enterKeyHint: followingNames.length > 0 ? 'next' : 'go',
      blurOnSubmit: false,
      onSubmitEditing() {
        const nextEmptyName = followingNames.find((other) => !getValues(other));
        if (nextEmptyName) setFocus(nextEmptyName);
        else submit();
      },
    };
  }

  return { getFieldProps, submit, isSubmitting, errorMessage: errors.root?.message };
}
