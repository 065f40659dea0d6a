import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

import { usePedalDevice } from '@/contexts/PedalContext';

const IDLE_TIMEOUT_MS = 4000;

/**
 * Blurs a search field `IDLE_TIMEOUT_MS` after it gains focus or `query` last changes, on a phone
 * that uses a pedal. A focused native field consumes the pedal's key events, and a paired pedal can
 * hide the on-screen keyboard that would dismiss it.
 */
export function useSearchTimeout(query: string | undefined, isEnabled = true): void {
  const { pedal, map, focusEvents } = usePedalDevice();
  const isPedalConfigured = map.switchCount !== undefined;

  useEffect(() => {
    if (!isEnabled || Platform.OS === 'web') return undefined;
    const restartTimeout = debounce(() => {
      if (isPedalConfigured || pedal.hasReceivedPress()) Keyboard.dismiss();
    }, IDLE_TIMEOUT_MS);
    restartTimeout();
    const unsubscribe = focusEvents.subscribe(restartTimeout);
    return () => {
      unsubscribe();
      restartTimeout.cancel();
    };
  }, [query, isEnabled, isPedalConfigured, pedal, focusEvents]);
}
