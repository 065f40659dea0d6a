import { useEffect, useState } from 'react';

import { followPosition, type PositionSource } from '@/lib/cues/followCues';

/**
 * The player's position, renewed as it passes each multiple of `stepMs`. Every step re-renders
 * the caller, so call it in the small component that draws the time.
 */
export function usePlayerPosition(
  player: PositionSource | null,
  isPlaying: boolean,
  stepMs: number,
): number {
  const [positionMs, setPositionMs] = useState(0);

  // A resting player is read only twice a second, so a change of `isPlaying` starts afresh.
  useEffect(() => {
    if (!player) return undefined;
    const stepAfter = (ms: number): number => (Math.floor(ms / stepMs) + 1) * stepMs;
    return followPosition(player, stepAfter, setPositionMs);
  }, [player, isPlaying, stepMs]);

  return player ? positionMs : 0;
}
