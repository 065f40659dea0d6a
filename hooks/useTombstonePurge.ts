import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import { removeOrphanedTracks } from '@/lib/audio/removeOrphanedTracks';
import { purgeExpiredTombstones } from '@/lib/library/purge';

const PURGE_DELAY_MS = 3000;

/** Purges once the calling screen has had focus for a while: never at start-up or on stage. */
export function useTombstonePurge(): void {
  const library = useLibrary();
  const { trackStore } = useTracks();

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        // A failed purge loses nothing, and runs again on the next focus.
        purgeExpiredTombstones(library, trackStore, Date.now())
          .then(() => removeOrphanedTracks(library, trackStore))
          .catch(() => undefined);
      }, PURGE_DELAY_MS);
      return (): void => clearTimeout(timer);
    }, [library, trackStore]),
  );
}
