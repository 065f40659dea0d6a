import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { SignedOutScreen } from '@/components/account/SignedOutScreen';
import { useAccount } from '@/contexts/AccountContext';
import { createAccount } from '@/lib/account/authentication';

export default function CreateAccountRoute(): ReactNode {
  const { accountStore } = useAccount();
  return (
    <SignedOutScreen
      documentTitle="Create band account"
      heading="A free account, in your band’s name."
    >
      <CredentialsForm
        isNewAccount
        onSubmit={(credentials) => createAccount(accountStore, credentials)}
        alternative={{ label: 'Back to sign-in', onPress: () => router.dismissTo('/sign-in') }}
      />
    </SignedOutScreen>
  );
}
