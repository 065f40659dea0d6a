import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { FormField } from './FormField';

interface NameFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Returns an unused name to offer in place of `rejectedName`, if it is a duplicate. */
  getSuggestion: (rejectedName: string) => string | undefined;
}

/** A `FormField` for a record's name, with a button that replaces a duplicate by an unused name. */
export function NameField<Values extends FieldValues, Output>({
  getSuggestion,
  ...fieldProps
}: NameFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const suggestion = fieldState.invalid ? getSuggestion(field.value) : undefined;

  return (
    <>
      <FormField {...fieldProps} />
      {suggestion !== undefined && (
        <Button
          kind="tinted"
          size="compact"
          label={`Use “${suggestion}”`}
          onPress={() => field.onChange(suggestion)}
        />
      )}
    </>
  );
}
