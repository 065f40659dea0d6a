import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePedalDevice } from '@/contexts/PedalContext';
import type { KeyReport } from '@/lib/pedal/pedal';

/** Tells what became of each key that this screen's `usePedal` hears. */
export function usePedalReports(onReport: (report: KeyReport) => void): void {
  const { pedal } = usePedalDevice();
  const isFocused = useIsFocused();
  const tell = useEffectEvent(onReport);
  useEffect(
    () => (isFocused ? pedal.watch((report) => tell(report)) : undefined),
    [pedal, isFocused],
  );
}
