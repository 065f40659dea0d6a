import type { AudioFile } from '@shared/records';

import type { TrackPlayer } from '@/lib/audio/trackPlayer';

export type OpenPlayer = (audio: AudioFile) => Promise<TrackPlayer | null>;

interface TrackDeck {
  /** The track's player, opened now unless it is already held. */
  open: OpenPlayer;
  /** Releases every other player, also one that is still opening. */
  keepOnly(tracks: readonly (AudioFile | undefined)[]): void;
}

/** The few players that are open at once: the song's own, and the coming song's. */
export function createTrackDeck(openPlayer: OpenPlayer): TrackDeck {
  const held = new Map<string, Promise<TrackPlayer | null>>();

  function drop(hash: string, opening: Promise<TrackPlayer | null>): void {
    if (held.get(hash) === opening) held.delete(hash);
    void opening.then((player) => player?.release());
  }

  function load(audio: AudioFile): Promise<TrackPlayer | null> {
    const opening = openPlayer(audio);
    held.set(audio.hash, opening);
    // A track that fails is forgotten, so that the next visit tries it afresh.
    void opening.then((player) => {
      if (!player) drop(audio.hash, opening);
      player?.subscribe((event) => event === 'failed' && drop(audio.hash, opening));
    });
    return opening;
  }

  return {
    open: (audio) => held.get(audio.hash) ?? load(audio),
    keepOnly(tracks) {
      for (const [hash, opening] of held) {
        if (!tracks.some((audio) => audio?.hash === hash)) drop(hash, opening);
      }
    },
  };
}
