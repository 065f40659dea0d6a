import { router } from 'expo-router';
import { useCallback } from 'react';

import { usePrefs } from '@/contexts/PrefsContext';

/** Opens a setlist in Performance at item 1, and remembers it for Home's toolbar. */
export function useOpenSetlist(): (setlistId: string) => void {
  const { updatePrefs } = usePrefs();
  return useCallback(
    (setlistId) => {
      updatePrefs({ lastSetlistId: setlistId });
      router.navigate({ pathname: '/perform', params: { setlist: setlistId } });
    },
    [updatePrefs],
  );
}
