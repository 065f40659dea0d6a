import createContextHook from '@nkzw/create-context-hook';
import type { AudioFile } from '@shared/records';
import { useMemo } from 'react';

import type { NewTrack } from '@/lib/audio/newTrack';
import { observeTrackStore } from '@/lib/audio/observableTrackStore';
import type { TrackPlayer } from '@/lib/audio/trackPlayer';
import { openPlayerAt } from '@/services/trackPlayer';
import { openTrackStore } from '@/services/trackStore';

import { useBand } from './AccountContext';

export const [TrackProvider, useTracks] = createContextHook(() => {
  const bandId = useBand().localId;

  return useMemo(() => {
    const trackStore = observeTrackStore(openTrackStore(bandId));
    /** Tracks that an open Song editor has attached but not saved. They play like stored ones. */
    const unsavedTracks = new Set<NewTrack>();

    /** Null when the file is missing or does not play. The caller releases the player. */
    async function openPlayer(audio: AudioFile): Promise<TrackPlayer | null> {
      const unsaved = [...unsavedTracks].find(({ facts }) => facts.hash === audio.hash);
      if (unsaved) return openPlayerAt({ uri: unsaved.uri }, audio.fileName);
      const address = await trackStore.locate(audio.hash).catch(() => null);
      return address && openPlayerAt(address, audio.fileName);
    }

    return { trackStore, unsavedTracks, openPlayer };
  }, [bandId]);
});
