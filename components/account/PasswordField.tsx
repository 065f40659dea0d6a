import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormField<Values, Values>>,
): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          kind="bare"
          tone="second"
          icon={isShown ? EyeOff : Eye}
          label={isShown ? 'Hide password' : 'Show password'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
