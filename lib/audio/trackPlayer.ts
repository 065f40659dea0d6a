/**
 * Why a track stopped without being asked to. `interrupted` is a call, a lost output or a start
 * that the platform refused: the position is kept, and `play` carries on from it.
 */
export type PlayerEvent = 'ended' | 'interrupted' | 'failed';

/** One opened track. It sounds only between `play` and the next `pause` or event. */
export interface TrackPlayer {
  readonly durationMs: number;
  /** Plays from the current position, or from the start once the track has ended. */
  play(): void;
  pause(): void;
  seekTo(ms: number): Promise<void>;
  positionMs(): number;
  /** From 0 (silent) to 1. */
  setVolume(volume: number): void;
  subscribe(listener: (event: PlayerEvent) => void): () => void;
  /** Stops and frees the track. Calls made afterwards do nothing. */
  release(): void;
}
