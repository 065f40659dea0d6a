import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { Stage } from '@/lib/stage/stage';
import type { StageState } from '@/lib/stage/stageState';

export const StageContext = createContext<Stage | undefined>(undefined);

export function useStage(): Stage {
  const stage = use(StageContext);
  if (!stage) throw new Error('No performance is open.');
  return stage;
}

/** Re-renders when the slice changes, so it must be a primitive or something the state holds. */
export function useStageSlice<Slice>(read: (state: StageState) => Slice): Slice {
  const stage = useStage();
  return useSyncExternalStore(stage.subscribe, () => read(stage.state()));
}

/** A slice of the running clock. It is drawn a moment later, so that a turn never waits for it. */
export function useClockSlice<Slice>(read: (state: StageState) => Slice): Slice {
  const stage = useStage();
  const subscribe = useCallback(
    (onChange: () => void) => stage.subscribe(() => setTimeout(onChange, 0)),
    [stage],
  );
  return useSyncExternalStore(subscribe, () => read(stage.state()));
}
