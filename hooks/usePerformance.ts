import { useEffect, useId, useMemo, useState } from 'react';

import { colors } from '@/constants/colors';
import { useLibrary } from '@/contexts/LibraryContext';
import { usePedalDevice } from '@/contexts/PedalContext';
import { usePrefs } from '@/contexts/PrefsContext';
import { useTracks } from '@/contexts/TrackContext';
import { playTracks } from '@/lib/stage/playTracks';
import { createStage, type Stage } from '@/lib/stage/stage';
import { songReader } from '@/lib/stage/stageSong';
import type { StageSettings } from '@/lib/stage/stageState';
import type { Opening } from '@/lib/stage/visits';
import { setFrameColor } from '@/services/frameColor';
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
  useEffect(() => {
    setFrameColor(colors.stage);
    return () => setFrameColor(colors.page);
  }, []);

  usePedal((action) => stage.press(action, 'foot'), {
    onHold: (action) => stage.dispatch({ type: 'hold', action }),
  });

  return stage;
}
