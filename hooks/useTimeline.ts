import { useState } from 'react';

import { usePlayerPosition } from './usePlayerPosition';
import type { Transport } from './useTransport';

export interface Timeline {
  positionMs: number;
  durationMs: number;
  /** The time under a dragging finger, then undefined as it lifts. */
  onDrag: (positionMs: number | undefined) => void;
  onSeek: (positionMs: number) => void;
}

/** What a clock and its timeline show. While the track plays, the caller renders every `stepMs`. */
export function useTimeline(transport: Transport, stepMs: number): Timeline {
  const { player, isPlaying, landing, durationMs = 0, seekTo } = transport;
  const playingMs = usePlayerPosition(player, isPlaying, stepMs);
  const [draggedMs, onDrag] = useState<number>();
  const positionMs = draggedMs ?? (isPlaying ? playingMs : landing.positionMs);
  return { positionMs, durationMs, onDrag, onSeek: seekTo };
}
