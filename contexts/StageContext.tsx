import { createContext, use, useSyncExternalStore } from 'react';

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
