import { useEffect, useId, useMemo, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { usePedalDevice } from '@/contexts/PedalContext';
import { usePrefs } from '@/contexts/PrefsContext';
import { useTracks } from '@/contexts/TrackContext';
import type { PedalAction } from '@/lib/pedal/pedalMap';
import { playTracks } from '@/lib/stage/playTracks';
import { isPageTurn } from '@/lib/stage/presses';
import { createStage, type Stage } from '@/lib/stage/stage';
import { songReader } from '@/lib/stage/stageSong';
import type { StageSettings } from '@/lib/stage/stageState';
import type { Opening } from '@/lib/stage/visits';
import { overlayStack } from '@/services/overlayStack';
import { stayAwake } from '@/services/stayAwake';

import { usePedal } from './usePedal';

function useStageSettings(): StageSettings {
  const { autoTurnEnabled, stageGuard, muted } = usePrefs().prefs;
  const { isTwoSwitch } = usePedalDevice().map;
  return useMemo(
    () => ({ autoTurnEnabled, stageGuard, muted, isTwoSwitch }),
    [autoTurnEnabled, stageGuard, muted, isTwoSwitch],
  );
}

/** Opens a stage and connects it to the device: the pedal, the player and a screen that stays on. */
export function usePerformance(opening: Opening): Stage {
  const library = useLibrary();
  const { openPlayer } = useTracks();
  const settings = useStageSettings();
  const awakeTag = useId();
  const [stage] = useState(() => createStage(opening, settings, songReader(library)));

  useEffect(() => stage.dispatch({ type: 'settings', settings }), [stage, settings]);
  useEffect(() => playTracks(stage, openPlayer), [stage, openPlayer]);
  useEffect(() => stayAwake(awakeTag), [awakeTag]);

  // The performer has no free hand to close a sheet or dialog, so any press closes it.
  function handlePress(action: PedalAction): void {
    const wasOverlayOpen = !overlayStack.isEmpty();
    overlayStack.closeAll();
    // The key may have been meant for the overlay, so it must not affect the track or the song.
    if (wasOverlayOpen && !isPageTurn(stage.state(), action)) return;
    stage.press(action, 'foot');
  }

  usePedal(handlePress, {
    isActiveUnderOverlay: true,
    onHold: (action) => stage.dispatch({ type: 'hold', action }),
  });

  return stage;
}
