import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountContext';
import { useAppPrecache } from '@/hooks/useAppPrecache';

import { paperScreenOptions } from './screenOptions';

/** Every address leads to Sign-in until this device has an account. */
export function RootStack(): ReactNode {
  const { isLoaded, account } = useAccount();
  useAppPrecache();
  if (!isLoaded) return <Screen />;

  return (
    <Stack screenOptions={paperScreenOptions}>
      <Stack.Protected guard={!!account}>
        <Stack.Screen name="(band)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!account}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
