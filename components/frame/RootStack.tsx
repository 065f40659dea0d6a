import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useFrameColor } from '@/hooks/useFrameColor';
import { useAppPrecache } from '@/hooks/useAppPrecache';

import { LoadingScreen } from './LoadingScreen';
import { paperScreenOptions } from './screenOptions';

/** A separate component, so that a route change does not re-render the root navigator. */
function FrameColor(): ReactNode {
  useFrameColor();
  return null;
}

/** Every address leads to Sign-in until this device has an account. */
export function RootStack(): ReactNode {
  const { isLoaded, account } = useAccount();
  useAppPrecache();
  if (!isLoaded) return <LoadingScreen />;

  return (
    <>
      <FrameColor />
      <Stack screenOptions={paperScreenOptions}>
        <Stack.Protected guard={!!account}>
          <Stack.Screen name="(band)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!account}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
