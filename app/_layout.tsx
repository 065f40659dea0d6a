import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StartupGate } from '@/components/account/StartupGate';
import { RootStack } from '@/components/frame/RootStack';
import { AccountProvider } from '@/contexts/AccountContext';
import { PedalProvider } from '@/contexts/PedalContext';

export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';

// Never paused for want of a network: most work is local, and server calls explain their own failure.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <StartupGate>
        <QueryClientProvider client={queryClient}>
          <AccountProvider>
            <PedalProvider>
              <RootStack />
            </PedalProvider>
          </AccountProvider>
        </QueryClientProvider>
      </StartupGate>
    </GestureHandlerRootView>
  );
}
