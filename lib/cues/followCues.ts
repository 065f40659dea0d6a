/** Anything that knows how far a track has played. */
export interface PositionSource {
  positionMs(): number;
}

const RECHECK_MS = 500;
/** A player that stands still is asked again after this share of the time it has stood. */
const STANDSTILL_SHARE = 1 / 8;

/**
 * Reports the player's position now, as it reaches each cue, and twice a second in between.
 * Only positions read from the player are reported, so no cue comes early. Returns a stop function.
 */
export function followCues(
  player: PositionSource,
  cuesMs: readonly number[],
  onPosition: (positionMs: number) => void,
): () => void {
  const cueAfter = (positionMs: number): number =>
    Math.min(...cuesMs.filter((cueMs) => cueMs > positionMs));
  return followPosition(player, cueAfter, onPosition);
}

/**
 * Sleeps until the player should reach `markAfter(position)`, then reads it again. Status events
 * come hundreds of milliseconds late, and on Android a read on every frame blocks the main thread.
 */
export function followPosition(
  player: PositionSource,
  markAfter: (positionMs: number) => number,
  onPosition: (positionMs: number) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function check(previousMs: number | undefined, waitedMs: number): void {
    const positionMs = player.positionMs();
    const stoodMs = positionMs === previousMs ? waitedMs : 0;
    const dueInMs = Math.max(markAfter(positionMs) - positionMs, stoodMs * STANDSTILL_SHARE);
    const waitMs = Math.ceil(Math.min(dueInMs, RECHECK_MS));
    // Set before reporting, so that a listener can stop it and a slow one cannot delay it.
    timer = setTimeout(() => check(positionMs, stoodMs + waitMs), waitMs);
    onPosition(positionMs);
  }

  check(undefined, 0);
  return () => clearTimeout(timer);
}
