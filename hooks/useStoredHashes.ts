import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useTracks } from '@/contexts/TrackContext';
import { findStoredHashes } from '@/lib/audio/storedHashes';

import { useRecords } from './useRecords';

/** The hashes of the library's tracks whose file is on this device; undefined until first read. */
export function useStoredHashes(): ReadonlySet<string> | undefined {
  const { trackStore } = useTracks();
  const audioRecords = useRecords('audio');
  const [hashes, setHashes] = useState<ReadonlySet<string>>();

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      void findStoredHashes(trackStore, audioRecords)
        .catch(() => new Set<string>())
        .then((storedHashes) => isCurrent && setHashes(storedHashes));
      return (): void => {
        isCurrent = false;
      };
    }, [trackStore, audioRecords]),
  );

  return hashes;
}
