import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

import { usePedalDevice } from '@/contexts/PedalContext';
import type { PedalAction } from '@/lib/pedal/pedalMap';
import { overlayStack } from '@/services/overlayStack';

interface PedalOptions {
  /** Called once when a switch stays down. Its press has already gone to `onAction`. */
  onHold?: (action: PedalAction) => void;
  /** Pass false while a WebView is typed in: turning it on again takes the keys back from it. */
  enabled?: boolean;
  /** Down and Up are `next` and `prev`, as a list needs them. */
  isList?: boolean;
  /**
   * Lets a pedal that cannot hold reach `onHold` by "previous" then "next". Only the "previous"
   * goes to `onAction`, so `onHold` has one press to take back, as it has after a real hold.
   */
  takesRock?: boolean;
  /** Also receives presses while a sheet or dialog is open. */
  isActiveUnderOverlay?: boolean;
}

/** Calls `onAction` as a switch goes down, for as long as this screen is the one in front. */
export function usePedal(
  onAction: (action: PedalAction) => void,
  {
    onHold,
    enabled = true,
    isList = false,
    takesRock = isList,
    isActiveUnderOverlay = false,
  }: PedalOptions = {},
): void {
  const { pedal, keys, map } = usePedalDevice();
  const isFocused = useIsFocused();
  const isListening = isFocused && enabled;
  const isTyping = isFocused && !enabled;
  const press = useEffectEvent(onAction);
  const hold = useEffectEvent((action: PedalAction): void => onHold?.(action));

  useLayoutEffect(() => {
    if (!isTyping) return undefined;
    keys.setIsTyping(true);
    return () => keys.setIsTyping(false);
  }, [keys, isTyping]);

  // A layout effect, so that a screen hears the pedal from its first frame.
  useLayoutEffect(() => {
    if (!isListening) return undefined;
    keys.reclaim();
    return pedal.listen({
      map,
      isList,
      takesRock,
      canHear: () => isActiveUnderOverlay || overlayStack.isEmpty(),
      onPress: (action) => press(action),
      onHold: (action) => hold(action),
    });
  }, [pedal, keys, map, isListening, isList, takesRock, isActiveUnderOverlay]);
}
