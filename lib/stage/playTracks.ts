import type { TrackPlayer } from '@/lib/audio/trackPlayer';
import { followPosition } from '@/lib/cues/followCues';

import { nextChangeMs } from './autoTurn';
import type { Stage } from './stage';
import type { StageSong } from './stageSong';
import { comingSong, type StageState } from './stageState';
import { createTrackDeck, type OpenPlayer } from './trackDeck';

interface Link {
  /** Brings the player into line with the stage. */
  follow(): void;
  /** Leaves the player silent and rewound, since the next song may share it. */
  detach(): void;
}

function linkPlayer(stage: Stage, player: TrackPlayer): Link {
  let transport: StageState['transport'] = 'stopped';
  let volume: number | undefined;
  let stopClock: (() => void) | undefined;

  function tick(positionMs: number): void {
    stage.dispatch({ type: 'tick', positionMs, at: Date.now() });
  }

  function setTransport(wanted: StageState['transport']): void {
    if (wanted === transport) return;
    transport = wanted;
    stopClock?.();
    if (wanted === 'playing') {
      player.play();
      stopClock = followPosition(player, (ms) => nextChangeMs(stage.state(), ms), tick);
    } else {
      player.pause();
      if (wanted === 'stopped') void player.seekTo(0);
    }
  }

  const unsubscribe = player.subscribe((event) => {
    // Timers sleep behind a locked screen, so the page first catches up with the track.
    tick(player.positionMs());
    stage.dispatch({ type: event });
  });

  return {
    follow() {
      const { settings, song, transport: wanted } = stage.state();
      const level = settings.muted ? 0 : (song.trackLevel ?? 1);
      if (level !== volume) player.setVolume((volume = level));
      setTransport(wanted);
    },
    detach() {
      unsubscribe();
      setTransport('stopped');
    },
  };
}

/** Makes the sound follow the stage and feeds it the track's clock. Returns a stop function. */
export function playTracks(stage: Stage, openPlayer: OpenPlayer): () => void {
  const deck = createTrackDeck(openPlayer);
  let current: StageSong | undefined;
  let link: Link | undefined;

  function letGo(): void {
    link?.detach();
    link = undefined;
    current = undefined;
  }

  async function changeSong(state: StageState): Promise<void> {
    const { song } = state;
    letGo();
    current = song;
    const coming = comingSong(state);
    const comingAudio = coming && stage.read(coming).audio;
    deck.keepOnly([song.audio, comingAudio]);

    if (song.audio) {
      const player = await deck.open(song.audio);
      if (current !== song) return;
      link = player ? linkPlayer(stage, player) : undefined;
      stage.dispatch(
        player ? { type: 'loaded', durationMs: player.durationMs } : { type: 'failed' },
      );
    }
    if (comingAudio) void deck.open(comingAudio);
  }

  function follow(): void {
    const state = stage.state();
    if (state.song === current) link?.follow();
    else void changeSong(state);
  }

  const unsubscribe = stage.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    letGo();
    deck.keepOnly([]);
  };
}
