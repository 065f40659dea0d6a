import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { maxPasswordBytes, minPasswordLength } from '@/lib/account/credentials';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<
  typeof FormField<Values, Values>
> & {
  /** Sets the `new-password` autofill hint instead of `current-password`. */
  isNew?: boolean;
};

const newPasswordProps = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${minPasswordLength}; maxlength: ${maxPasswordBytes};`,
  hint: `${minPasswordLength} characters or more. The whole band shares it.`,
} as const;

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: PasswordFieldProps<Values>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          kind="bare"
          tone="second"
          icon={isShown ? EyeOff : Eye}
          label={`${isShown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...(isNew && newPasswordProps)}
      {...field}
    />
  );
}
