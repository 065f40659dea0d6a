import type { PlayerEvent, TrackPlayer } from '@/lib/audio/trackPlayer';
import { createListeners } from '@/lib/listeners';

export interface FakePlayer extends TrackPlayer {
  isPlaying: boolean;
  isReleased: boolean;
  volume: number;
  /** Stops as the platform would, and tells the subscribers why. */
  emit(event: PlayerEvent): void;
}

/** A silent player that runs on `Date.now` and `setTimeout`, so Jest's fake timers drive it. */
export function fakePlayer(durationMs: number): FakePlayer {
  const listeners = createListeners<PlayerEvent>();
  let fromMs = 0;
  let since = 0;
  let ending: ReturnType<typeof setTimeout> | undefined;

  function carryOn(positionMs: number, isPlaying: boolean): void {
    clearTimeout(ending);
    fromMs = Math.min(Math.max(positionMs, 0), durationMs);
    since = Date.now();
    player.isPlaying = isPlaying && !player.isReleased;
    if (player.isPlaying) ending = setTimeout(() => player.emit('ended'), durationMs - fromMs);
  }

  const player: FakePlayer = {
    durationMs,
    isPlaying: false,
    isReleased: false,
    volume: 1,
    subscribe: listeners.subscribe,
    positionMs: () => fromMs + (player.isPlaying ? Date.now() - since : 0),
    play: () => carryOn(player.positionMs() % durationMs, true),
    pause: () => carryOn(player.positionMs(), false),
    seekTo: async (ms) => carryOn(ms, player.isPlaying),
    setVolume(volume) {
      player.volume = volume;
    },
    emit(event) {
      player.pause();
      listeners.notify(event);
    },
    release() {
      player.pause();
      player.isReleased = true;
    },
  };
  return player;
}
