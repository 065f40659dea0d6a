import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { useAccount } from '@/contexts/AccountContext';
import { signInSchema } from '@/lib/account/credentials';

export default function SignInRoute(): ReactNode {
  const { signIn } = useAccount();
  return (
    <WelcomeScreen heading="Your lines, at your feet.">
      <CredentialsForm
        schema={signInSchema}
        passwordKind="current-password"
        submitLabel="Sign in"
        onSubmit={signIn}
        alternative={{
          label: 'Create band account',
          onPress: () => router.navigate('/create-account'),
        }}
      />
    </WelcomeScreen>
  );
}
