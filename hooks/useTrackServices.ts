import { useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import type { TrackServices } from '@/lib/sync/tracks/trackServices';
import { trackTransport } from '@/services/trackTransfer';

export function useTrackServices(): TrackServices {
  const { accountStore } = useAccount();
  const library = useLibrary();
  const { trackStore } = useTracks();
  return useMemo(
    () => ({ account: accountStore, library, trackStore, transport: trackTransport }),
    [accountStore, library, trackStore],
  );
}
