import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLibrary } from '@/contexts/LibraryContext';
import { useSync } from '@/contexts/SyncContext';
import { countChanges, type SyncCounts } from '@/lib/sync/countChanges';
import type { TrackSync } from '@/lib/sync/trackSync';

/** What a sync would do. Refetched on focus, on foreground and when the library changes. */
export function useSyncCounts(tracks: TrackSync): UseQueryResult<SyncCounts> {
  const library = useLibrary();
  const { countsQueryKey, createDevice, isSyncing } = useSync();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: countsQueryKey,
    queryFn: ({ signal }) => countChanges(createDevice({ library, tracks }, signal)),
    subscribed: isFocused,
    retry: false,
    gcTime: 0,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!isFocused || isSyncing) return;
    const unsubscribe = library.subscribe(() => void refetch());
    const appStateListener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => {
      unsubscribe();
      appStateListener.remove();
    };
  }, [library, isFocused, isSyncing, refetch]);

  return query;
}
