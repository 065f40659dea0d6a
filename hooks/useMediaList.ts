import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useBand } from '@/contexts/AccountContext';
import { listMediaTracks, type MediaTrack } from '@/lib/media/mediaList';
import { fetchRemoteMedia, type RemoteMedia } from '@/lib/media/remoteMedia';

import { useLibrarySlice } from './useRecords';
import { useStoredHashes } from './useStoredHashes';
import { useTrackServices } from './useTrackServices';

type StoredTracks = RemoteMedia['storedTracks'];

export interface MediaList {
  tracks: readonly MediaTrack[];
  /** Undefined until the server has responded. */
  usage: { trackCount: number; usedBytes: number; quotaBytes: number } | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
  /** Applies a completed upload or deletion to the cached listing. */
  updateStoredTracks: (update: (tracks: StoredTracks) => StoredTracks) => void;
}

export function useMediaList(): MediaList {
  const { account, library } = useTrackServices();
  const { accountId, localId, hasSessionEnded } = useBand();
  const queryClient = useQueryClient();
  const queryKey = ['media', localId, hasSessionEnded];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchRemoteMedia(account, signal),
    gcTime: 0,
    retry: false,
    refetchOnReconnect: true,
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const storedHashes = useStoredHashes();
  // `library` is mutable. Its pending list is a new array after every write.
  const libraryVersion = useLibrarySlice(() => library.pending());
  const tracks = useMemo(
    () => listMediaTracks(library, accountId, storedHashes ?? new Set(), data),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- See `libraryVersion`.
    [library, accountId, libraryVersion, storedHashes, data],
  );

  return {
    tracks,
    usage: data && {
      trackCount: data.storedTracks.length,
      usedBytes: data.storedTracks.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
      quotaBytes: data.quotaBytes,
    },
    error,
    isFetching,
    refetch: () => void refetch(),
    updateStoredTracks(update) {
      const updated = queryClient.setQueryData<RemoteMedia>(
        queryKey,
        (remote) => remote && { ...remote, storedTracks: update(remote.storedTracks) },
      );
      // A listing in flight may predate the change.
      if (!updated || queryClient.isFetching({ queryKey }) > 0) void refetch();
    },
  };
}
