import type { ReactNode } from 'react';

import { FormField } from '@/components/ui/FormField';
import { useBand } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useOrphanedLibraryClaim } from '@/hooks/useOrphanedLibraryClaim';
import { type Credentials, signInSchema } from '@/lib/account/credentials';

import { AccountSheet, type ClosableProps } from './AccountSheet';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { usernameField } from './usernameField';

export function OrphanedLibrarySheet({ onClose }: ClosableProps): ReactNode {
  const { bandName } = useBand();
  const claimLibrary = useOrphanedLibraryClaim();
  const showToast = useToast();

  const form = useAccountForm<Credentials>({
    schema: signInSchema,
    defaultValues: { bandName, password: '' },
    async onSubmit(credentials) {
      await claimLibrary(credentials);
      onClose();
      showToast({ message: 'The songs were added to this account' });
    },
  });

  return (
    <AccountSheet
      title="Songs from a deleted account"
      summary="If this device kept a deleted account’s songs, enter its username and the password last used for it here. Its songs, setlists and tracks move into this account."
      onClose={onClose}
    >
      <FormField {...form.getFieldProps('bandName')} {...usernameField} label="Old username" />
      <PasswordField {...form.getFieldProps('password')} label="Old password" />
      <SubmitButton label="Add the songs" form={form} />
    </AccountSheet>
  );
}
