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
  /** Reports typing that `TextInput.State` cannot detect, such as in a WebView. */
  setIsTyping(isTyping: boolean): void;
}

type UseKeyEvents = (
  listener: (event: KeyEvent) => void,
  options: UseKeyEventListenerOptions,
) => { startListening(): void; stopListening(): void };

/** Long enough for focus to reach the next field, and for the events of a restart to arrive. */
const FOCUS_SETTLE_MS = 100;

/** Longer than any wait between a held key's repeats. */
const LONGEST_REPEAT_GAP_MS = 1000;

/** The web's names for keys that expo-key-event leaves as numbers. */
const UNNAMED_KEYS = Platform.select<Record<string, string>>({
  android: {
    4: 'GoBack',
    24: 'AudioVolumeUp',
    25: 'AudioVolumeDown',
    85: 'MediaPlayPause',
    86: 'MediaStop',
    87: 'MediaTrackNext',
    88: 'MediaTrackPrevious',
    89: 'MediaRewind',
    90: 'MediaFastForward',
    126: 'MediaPlay',
    127: 'MediaPause',
    160: 'Enter',
    164: 'AudioVolumeMute',
  },
  default: { 88: 'Enter', 127: 'AudioVolumeMute', 128: 'AudioVolumeUp', 129: 'AudioVolumeDown' },
});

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
  const isTyping = useRef(false);
  const lastDown = useRef({ key: '', at: 0 });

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

  // With a hardware or floating keyboard, `Keyboard.isVisible()` is false during typing.
  const reclaimUnlessTyping = useCallback((): void => {
    if (!isTyping.current) reclaim();
  }, [reclaim]);

  const setIsTyping = useCallback((value: boolean): void => {
    isTyping.current = value;
  }, []);

  const noteBlur = useCallback((): void => {
    // On Android a restart passes focus through another view, whose blur must not restart again.
    if (Date.now() - restartedAt.current <= FOCUS_SETTLE_MS) return;
    setTimeout(reclaimUnlessTyping, FOCUS_SETTLE_MS);
  }, [reclaimUnlessTyping]);

  /** On iOS `repeat` only says that no release was seen, which is also so after a cancelled press. */
  function isRepeat(key: string, repeat = false): boolean {
    const before = lastDown.current;
    lastDown.current = { key, at: Date.now() };
    const isInStream = before.key === key && Date.now() - before.at < LONGEST_REPEAT_GAP_MS;
    return repeat && (Platform.OS !== 'ios' || isInStream);
  }

  function onKeyEvent(event: KeyEvent): void {
    const key = UNNAMED_KEYS[event.key] ?? event.key;
    if (event.eventType === 'release') return pedal.keyUp(key);
    const isShortcut = event.ctrlKey || event.altKey || event.metaKey;
    const outcome = pedal.keyDown({ key, isRepeat: isRepeat(key, event.repeat), isShortcut });
    // Android also acts on an arrow, and may move focus to a control that would keep the keys.
    if (Platform.OS === 'android' && key.startsWith('Arrow') && isPedalKey(outcome)) reclaim();
  }

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => {
        if (Platform.OS === 'ios') return reclaimUnlessTyping();
        // Android's Back button hides the keyboard but leaves the field holding the keys.
        Keyboard.dismiss();
        reclaim();
      }),
      AppState.addEventListener('change', (state) =>
        state === 'active' ? reclaimUnlessTyping() : pedal.doubtRelease(),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [pedal, reclaim, reclaimUnlessTyping]);

  return useMemo(() => ({ reclaim, noteBlur, setIsTyping }), [reclaim, noteBlur, setIsTyping]);
}
