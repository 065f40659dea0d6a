import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

import { usePedalDevice } from '@/contexts/PedalContext';

/** Hears every key by name, mapped or not. Tab, Escape and shortcuts are left to the device. */
export function useKeyLearning(onKey: (key: string) => void, onHold?: (key: string) => void): void {
  const { pedal } = usePedalDevice();
  const isFocused = useIsFocused();
  const press = useEffectEvent(onKey);
  const hold = useEffectEvent((key: string): void => onHold?.(key));

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    return pedal.listen({
      canHear: () => true,
      onKey: (key) => press(key),
      onKeyHold: (key) => hold(key),
    });
  }, [pedal, isFocused]);
}
