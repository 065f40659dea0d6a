import Users from 'lucide-react-native/icons/users';

import type { FieldProps } from '@/components/ui/Field';

export const usernameField = {
  label: 'Band username',
  icon: Users,
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies FieldProps;
