import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useMemo } from 'react';

import { resumeSchema, type ResumePoint } from '@/lib/stage/resumePoint';
import { bandKey } from '@/lib/storage/bandKey';

import { useBand } from './AccountContext';
import { useStoredValue } from './useStoredValue';

export const [ResumeProvider, useResume] = createContextHook(() => {
  const { value, isLoaded, update } = useStoredValue(
    bandKey(useBand().localId, 'resume'),
    resumeSchema,
  );

  // A full device must not put a message over the lyrics at every turn.
  const save = useCallback(
    (point: ResumePoint | undefined): void => void update({ point }).catch(() => undefined),
    [update],
  );

  return useMemo(() => ({ point: value.point, isLoaded, save }), [value, isLoaded, save]);
});
