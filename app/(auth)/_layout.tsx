import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsDraftProvider } from '@/contexts/CredentialsDraftContext';

export default function SignedOutLayout(): ReactNode {
  return (
    <CredentialsDraftProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="create-account" />
        <Stack.Screen name="recover" />
      </Stack>
    </CredentialsDraftProvider>
  );
}
