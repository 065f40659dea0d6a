import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecoveryForm } from '@/components/account/RecoveryForm';
import { SignedOutScreen } from '@/components/account/SignedOutScreen';

export default function RecoverRoute(): ReactNode {
  return (
    <SignedOutScreen
      documentTitle="Recover account"
      heading="Set a new password with your recovery code."
    >
      <RecoveryForm onBack={() => router.dismissTo('/sign-in')} />
    </SignedOutScreen>
  );
}
