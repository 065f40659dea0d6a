import { useMutation } from '@tanstack/react-query';

import { usePedalDevice } from '@/contexts/PedalContext';
import { useToast } from '@/contexts/ToastContext';
import type { PedalMap } from '@/lib/pedal/pedalMap';
import { explain } from '@/lib/refusal';

export interface PedalMapEditor {
  map: PedalMap;
  /** Takes effect at once. The whole map is written, so a save also makes good a failed one. */
  save: (map: PedalMap, doneMessage?: string) => void;
  /** Why the last save could not be kept. */
  problem: string | undefined;
}

export function usePedalMapEditor(): PedalMapEditor {
  const { map, storeMap } = usePedalDevice();
  const showToast = useToast();
  const { mutate, error } = useMutation({ mutationFn: storeMap });
  return {
    map,
    save: (changed, message) =>
      mutate(changed, { onSuccess: () => message && showToast({ message }) }),
    problem: error ? explain(error) : undefined,
  };
}
