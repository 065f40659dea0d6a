import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';

import { useBand } from '@/contexts/AccountContext';
import { bandKey } from '@/lib/storage/bandKey';
import { createTrackSync } from '@/lib/sync/tracks/createTrackSync';
import { openNotFoundCache } from '@/lib/sync/tracks/notFoundCache';
import type { TrackSync } from '@/lib/sync/trackSync';

import { useTrackServices } from './useTrackServices';

export function useTrackSync(): TrackSync {
  const services = useTrackServices();
  const cacheKey = bandKey(useBand().localId, 'tracksNotFound');
  return useMemo(
    () => createTrackSync(services, openNotFoundCache(services.library, AsyncStorage, cacheKey)),
    [services, cacheKey],
  );
}
