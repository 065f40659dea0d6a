import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useState } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { CredentialsDraftProvider } from '@/contexts/CredentialsDraftContext';
import { createAccount, signIn } from '@/lib/account/authentication';

import { AccountSheet } from './AccountSheet';
import { CredentialsForm } from './CredentialsForm';
import { RecoveryForm } from './RecoveryForm';

const steps = {
  signIn: {
    title: 'Sign in again',
    summary:
      'The password was changed, this device was signed out from another, or the account was deleted. Your songs and pending changes are still here.',
  },
  recover: {
    title: 'Use a recovery code',
    summary: 'The band’s recovery code lets you set a new password.',
  },
  create: {
    title: 'Start a new account',
    summary:
      'If the account was deleted, create it again, or under a new username. The songs on this device move into it.',
  },
};

/** Sign-in, recovery and sign-up forms for an ended session. The library stays open throughout. */
export function ReauthenticationPrompt(): ReactNode {
  const { accountStore } = useAccount();
  const { bandName } = useBand();
  const [step, setStep] = useState<keyof typeof steps>();
  const openSignIn = (): void => setStep('signIn');

  return (
    <>
      <MenuRow
        icon={LogIn}
        iconTone="warning"
        title="Sign in again to sync"
        detail="Your songs and changes are kept"
        chevron
        onPress={openSignIn}
      />
      {step && (
        <AccountSheet {...steps[step]} onClose={() => setStep(undefined)}>
          <CredentialsDraftProvider bandName={bandName}>
            {step === 'signIn' && (
              <CredentialsForm
                onSubmit={(credentials) => signIn(accountStore, credentials)}
                onRecover={() => setStep('recover')}
                alternative={{ label: steps.create.title, onPress: () => setStep('create') }}
              />
            )}
            {step === 'recover' && <RecoveryForm onBack={openSignIn} />}
            {step === 'create' && (
              <CredentialsForm
                isNewAccount
                onSubmit={(credentials) => createAccount(accountStore, credentials)}
                alternative={{ label: 'Back to sign-in', onPress: openSignIn }}
              />
            )}
          </CredentialsDraftProvider>
        </AccountSheet>
      )}
    </>
  );
}
