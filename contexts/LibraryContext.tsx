import createContextHook from '@nkzw/create-context-hook';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openLibrary, type Library } from '@/lib/library/library';
import { openRecordStore } from '@/services/recordStore';

import { useAccount, useBand } from './AccountContext';

export const [LibraryProvider, useLibraryOpening] = createContextHook(() => {
  const bandId = useBand().localId;
  const accountId = useAccount().account?.id;
  const { data, isError, refetch } = useQuery({
    // A recreated account keeps `bandId` but resets the synced hashes, so the library must reload.
    queryKey: ['library', bandId, accountId],
    queryFn: () => openLibrary(openRecordStore(bandId)),
    staleTime: 'static',
    gcTime: 0,
    retry: 1,
  });
  useEffect(() => data?.watchOtherTabs(), [data]);
  return { library: data, hasFailed: isError, retry: refetch };
});

/** The signed-in band's library, for screens inside the band's layout. */
export function useLibrary(): Library {
  const { library } = useLibraryOpening();
  if (!library) throw new Error('The library is not open yet.');
  return library;
}
