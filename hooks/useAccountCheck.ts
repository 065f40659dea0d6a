import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/contexts/AccountContext';
import { checkAccount } from '@/lib/account/accountActions';

// Keeps the SDK import and the request off the startup path and off a quick Home-to-stage
// navigation.
const checkDelayMs = 1500;

/**
 * Runs `checkAccount` while the screen is focused: on focus, on foreground and (web only) on
 * reconnect. Errors are not displayed, and losing focus cancels the request.
 */
export function useAccountCheck(): void {
  const { accountStore, account } = useAccount();
  const isFocused = useIsFocused();
  const [isDelayElapsed, setIsDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setIsDelayElapsed(true), checkDelayMs);
    return () => {
      clearTimeout(timer);
      setIsDelayElapsed(false);
    };
  }, [isFocused]);

  const { refetch } = useQuery({
    queryKey: ['accountCheck', account?.id],
    queryFn: ({ signal }) => checkAccount(accountStore, signal).then(() => null),
    subscribed: isDelayElapsed,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
    retry: false,
  });

  useEffect(() => {
    if (!isDelayElapsed) return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => listener.remove();
  }, [isDelayElapsed, refetch]);
}
