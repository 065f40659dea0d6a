import debounce from 'lodash.debounce';

import { actionOfKey, listActionOfKey, type PedalAction, type PedalMap } from './pedalMap';

const DEBOUNCE_MS = 250;
const HOLD_MS = 600;

export interface KeyDown {
  key: string;
  /** The system's auto-repeat of a key that is still down. */
  isRepeat: boolean;
  /** Pressed in a text field that has no use for it. Only a list takes such a key. */
  isFromField?: boolean;
}

/** What became of a key: it acted, or the reason it did not. */
export type KeyOutcome = 'acted' | 'bounce' | 'held' | 'unmapped' | 'unheard';

export interface PedalListener {
  map: PedalMap;
  isList: boolean;
  canHear(): boolean;
  onPress(action: PedalAction): void;
  onHold(action: PedalAction): void;
}

export interface Pedal {
  /** Of the listeners that can hear, only the newest does. Returns the way to stop. */
  listen(listener: PedalListener): () => void;
  keyDown(keyDown: KeyDown): KeyOutcome;
  keyUp(key: string): void;
  /** A release may go unheard from now on, so only a repeat can prove that the key is held. */
  doubtRelease(): void;
}

interface Press {
  key: string;
  action: PedalAction;
  listener: PedalListener;
  startedAt: number;
}

/** Whether the key was the pedal's, and so must not also scroll the page or press a button. */
export function isPedalKey(outcome: KeyOutcome): boolean {
  return outcome !== 'unmapped' && outcome !== 'unheard';
}

/** Returns a check that passes at once, and then not again for `DEBOUNCE_MS`. */
function createBounceGate(): () => boolean {
  let passes = 0;
  const knock = debounce(() => (passes += 1), DEBOUNCE_MS, {
    leading: true,
    trailing: false,
    maxWait: DEBOUNCE_MS,
  });
  return (): boolean => {
    const before = passes;
    knock();
    return passes > before;
  };
}

/** Turns a device's key events into presses and holds for the screen in front. */
export function createPedal(): Pedal {
  // Shared by all screens, so the bounce of the Enter that opens a song cannot start its track.
  const gates: Record<PedalAction, () => boolean> = {
    next: createBounceGate(),
    prev: createBounceGate(),
    playStop: createBounceGate(),
  };
  let listeners: readonly PedalListener[] = [];
  let press: Press | undefined;
  let lastTold: PedalListener | undefined;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function frontListener(): PedalListener | undefined {
    return listeners.find((listener) => listener.canHear());
  }

  function endPress(): void {
    clearTimeout(holdTimer);
    press = undefined;
  }

  function completeHold(): void {
    const held = press;
    endPress();
    if (held && held.listener === frontListener()) held.listener.onHold(held.action);
  }

  function keyDown({ key, isRepeat, isFromField }: KeyDown): KeyOutcome {
    const listener = frontListener();
    if (!listener || (isFromField && !listener.isList)) return 'unheard';

    const mappedAction = actionOfKey(listener.map, key);
    const action = listener.isList ? listActionOfKey(listener.map, key) : mappedAction;
    if (!action) return 'unmapped';

    if (isRepeat) {
      if (press?.key === key && Date.now() - press.startedAt >= HOLD_MS) completeHold();
      return 'held';
    }

    const isFresh = gates[action]();
    if (isFresh) lastTold = listener;
    endPress();
    // A switch may bounce on its way down to a hold, which belongs to whoever heard the press.
    // A key that a list only borrows never holds.
    if (listener === lastTold && action === mappedAction) {
      press = { key, action, listener, startedAt: Date.now() };
      holdTimer = setTimeout(completeHold, HOLD_MS);
    }
    if (!isFresh) return 'bounce';
    listener.onPress(action);
    return 'acted';
  }

  return {
    listen(listener: PedalListener): () => void {
      listeners = [listener, ...listeners];
      return (): void => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    keyDown,
    keyUp(key: string): void {
      if (press?.key === key) endPress();
    },
    doubtRelease(): void {
      clearTimeout(holdTimer);
    },
  };
}
