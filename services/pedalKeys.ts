import { requireOptionalNativeModule } from 'expo';
import type { KeyEvent, UseKeyEventListenerOptions } from 'expo-key-event';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';

import { isPedalKey, type Pedal } from '@/lib/pedal/pedal';

export interface PedalKeys {
  /** Takes the keys back from whichever view has them, unless someone is typing. */
  reclaim(): void;
  /** To be told whenever a view in the app loses focus. */
  noteBlur(): void;
}

type UseKeyEvents = (
  listener: (event: KeyEvent) => void,
  options: UseKeyEventListenerOptions,
) => { startListening(): void; stopListening(): void };

/** Long enough for focus to reach the next field, and for the events of a restart to arrive. */
const FOCUS_SETTLE_MS = 100;

const noKeys = { startListening(): void {}, stopListening(): void {} };

// expo-key-event throws on import where its native half is absent, as it is in Expo Go.
const useKeyEvents: UseKeyEvents = requireOptionalNativeModule('ExpoKeyEvent')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('expo-key-event') as typeof import('expo-key-event')).useKeyEventListener
  : () => noKeys;

/**
 * Feeds a phone's hardware keys to the pedal. expo-key-event hears them through a hidden view that
 * asks for focus only when it is made, so getting the keys back means making it again.
 */
export function usePedalKeys(pedal: Pedal): PedalKeys {
  const restartedAt = useRef(0);

  const { startListening, stopListening } = useKeyEvents(onKeyEvent, {
    listenToRelease: true,
    captureModifiers: true,
    preventReload: true,
  });

  const reclaim = useCallback((): void => {
    if (TextInput.State.currentlyFocusedInput() || Keyboard.isVisible()) return;
    restartedAt.current = Date.now();
    pedal.doubtRelease();
    stopListening();
    startListening();
  }, [pedal, startListening, stopListening]);

  const noteBlur = useCallback((): void => {
    // On Android a restart passes focus through another view, whose blur must not restart again.
    if (Date.now() - restartedAt.current > FOCUS_SETTLE_MS) setTimeout(reclaim, FOCUS_SETTLE_MS);
  }, [reclaim]);

  function onKeyEvent({ key, eventType, repeat, ctrlKey, altKey, metaKey }: KeyEvent): void {
    if (eventType === 'release') return pedal.keyUp(key);
    if (ctrlKey || altKey || metaKey) return;
    const outcome = pedal.keyDown({ key, isRepeat: repeat === true });
    // Android also acts on an arrow, and may move focus to a control that would keep the keys.
    if (Platform.OS === 'android' && key.startsWith('Arrow') && isPedalKey(outcome)) reclaim();
  }

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => {
        // Android's Back button hides the keyboard but leaves the field holding the keys.
        if (Platform.OS === 'android') Keyboard.dismiss();
        reclaim();
      }),
      AppState.addEventListener('change', (state) =>
        state === 'active' ? reclaim() : pedal.doubtRelease(),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [pedal, reclaim]);

  return useMemo(() => ({ reclaim, noteBlur }), [reclaim, noteBlur]);
}
