import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useId, useState } from 'react';

import { useTracks } from '@/contexts/TrackContext';
import type { TrackPlayer } from '@/lib/audio/trackPlayer';
import { FULL_LEVEL } from '@/lib/song/trackLevel';
import { stayAwake } from '@/services/stayAwake';
import type { AudioFile } from '@shared/records';

export interface Transport {
  /** `missing` covers a file that is not on this device and one that will not play. */
  status: 'none' | 'opening' | 'missing' | 'ready';
  player: TrackPlayer | null;
  durationMs: number | undefined;
  isPlaying: boolean;
  /** Where the track was last paused or sent to. It is a new object each time. */
  landing: { positionMs: number };
  playOrPause: () => void;
  seekTo: (positionMs: number) => void;
  playFrom: (positionMs: number) => void;
}

/** Plays, pauses and seeks one track. The player lives only while the screen is in front. */
export function useTransport(audio: AudioFile | undefined, level = FULL_LEVEL): Transport {
  const { openPlayer } = useTracks();
  const [player, setPlayer] = useState<TrackPlayer | null>();
  const [isPlaying, setIsPlaying] = useState(false);
  const [landing, setLanding] = useState({ positionMs: 0 });

  useFocusEffect(
    useCallback(() => {
      if (!audio) return undefined;
      let isWanted = true;
      const opening = openPlayer(audio);
      opening.then((opened) => isWanted && setPlayer(opened));
      return (): void => {
        isWanted = false;
        opening.then((opened) => opened?.release());
        setPlayer(undefined);
        setIsPlaying(false);
        setLanding({ positionMs: 0 });
      };
    }, [audio, openPlayer]),
  );

  useEffect(() => player?.setVolume(level), [player, level]);

  // A long verse passes without a touch, and the screen must still be on for its mark.
  const awakeTag = useId();
  useEffect(() => (isPlaying ? stayAwake(awakeTag) : undefined), [isPlaying, awakeTag]);

  const seekTo = useCallback(
    async (positionMs: number): Promise<void> => {
      setLanding({ positionMs });
      await player?.seekTo(positionMs);
      // Renewed now that the player is there, so that whatever follows it reads the new place.
      setLanding((latest) => ({ ...latest }));
    },
    [player],
  );

  useEffect(
    () =>
      player?.subscribe((event) => {
        player.pause();
        setIsPlaying(false);
        if (event === 'failed') setPlayer(null);
        else if (event === 'ended') seekTo(0);
        else setLanding({ positionMs: player.positionMs() });
      }),
    [player, seekTo],
  );

  function play(): void {
    player?.play();
    setIsPlaying(!!player);
  }

  function pause(): void {
    if (!player) return;
    player.pause();
    setIsPlaying(false);
    setLanding({ positionMs: player.positionMs() });
  }

  const statusOfTrack = player ? 'ready' : player === null ? 'missing' : 'opening';
  return {
    status: audio ? statusOfTrack : 'none',
    player: player ?? null,
    durationMs: player?.durationMs ?? audio?.durationMs,
    isPlaying,
    landing,
    playOrPause: isPlaying ? pause : play,
    seekTo,
    playFrom: (positionMs) => seekTo(positionMs).then(play),
  };
}
