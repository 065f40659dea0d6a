import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import { findGigProblems, type GigProblem } from '@/lib/setlist/gigCheck';

/**
 * The gig check of `songIds`, which must be a stable array; undefined until its first result.
 * It runs only while its screen is focused, so it takes no time from Performance.
 */
export function useGigCheck(songIds: readonly string[]): readonly GigProblem[] | undefined {
  const library = useLibrary();
  const { trackStore } = useTracks();
  const [problems, setProblems] = useState<readonly GigProblem[]>();

  useFocusEffect(
    useCallback(() => {
      let latestCheck: Promise<GigProblem[]> | undefined;

      async function runCheck(): Promise<void> {
        const check = findGigProblems(library, trackStore, songIds);
        latestCheck = check;
        const result = await check;
        if (check === latestCheck) setProblems(result);
      }

      void runCheck();
      const unsubscribeLibrary = library.subscribe(runCheck);
      const unsubscribeTracks = trackStore.subscribe(runCheck);
      // Another browser tab can store a file while this one is in the background.
      const appStateSubscription = AppState.addEventListener('change', runCheck);
      return (): void => {
        latestCheck = undefined;
        unsubscribeLibrary();
        unsubscribeTracks();
        appStateSubscription.remove();
      };
    }, [library, trackStore, songIds]),
  );

  return problems;
}
