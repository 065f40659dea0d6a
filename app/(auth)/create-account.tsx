import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { useAccount } from '@/contexts/AccountContext';
import { newAccountSchema, shortestPassword } from '@/lib/account/credentials';

export default function CreateAccountRoute(): ReactNode {
  const { createAccount } = useAccount();
  return (
    <WelcomeScreen heading="A free account, in your band’s name.">
      <CredentialsForm
        schema={newAccountSchema}
        passwordKind="new-password"
        passwordHint={`${shortestPassword} characters or more. Keep it safe: there is no e-mail to reset it with.`}
        submitLabel="Create band account"
        onSubmit={createAccount}
        alternative={{ label: 'Back to sign-in', onPress: () => router.dismissTo('/sign-in') }}
      />
    </WelcomeScreen>
  );
}
