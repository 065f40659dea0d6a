import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { SignedOutScreen } from '@/components/account/SignedOutScreen';
import { useAccount } from '@/contexts/AccountContext';
import { signIn } from '@/lib/account/authentication';

export default function SignInRoute(): ReactNode {
  const { accountStore } = useAccount();
  return (
    <SignedOutScreen documentTitle="Sign in" heading="Your lines, at your feet.">
      <CredentialsForm
        onSubmit={(credentials) => signIn(accountStore, credentials)}
        onRecover={() => router.navigate('/recover')}
        alternative={{
          label: 'Create band account',
          onPress: () => router.navigate('/create-account'),
        }}
      />
    </SignedOutScreen>
  );
}
