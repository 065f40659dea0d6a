import { createListeners } from '@/lib/listeners';

import { reservedAs } from './keyNames';
import { actionOfKey, listActionOfKey, type PedalAction, type PedalMap } from './pedalMap';
import { createBounceGate, createHoldWatch, createRockWatch } from './pressTiming';

interface KeyDown {
  key: string;
  /** The system's auto-repeat of a key that is still down. */
  isRepeat: boolean;
  /** Pressed with Control, Alt or Command. */
  isShortcut?: boolean;
  /** Pressed in a text field that has no use for it. */
  isFromField?: boolean;
}

/** What became of a key: it acted, or the reason it did not. */
export type KeyReport = { key: string } & (
  | { outcome: 'acted'; action: PedalAction }
  | { outcome: 'bounce'; afterMs: number }
  | { outcome: 'held' | 'unmapped' | 'shortcut' }
);

type KeyOutcome = KeyReport['outcome'] | 'unheard';

interface PedalListener {
  map: PedalMap;
  isList: boolean;
  /** From a pedal that cannot hold, "previous" then "next" is heard as a hold of "next". */
  takesRock: boolean;
  canHear(): boolean;
  onPress(action: PedalAction): void;
  onHold(action: PedalAction): void;
}

/** Hears keys by name, whatever they are mapped to. */
interface KeyLearner {
  canHear(): boolean;
  onKey(key: string): void;
  onKeyHold(key: string): void;
}

type Hearer = PedalListener | KeyLearner;

export interface Pedal {
  /** Of the listeners that can hear, only the newest does. Returns the way to stop. */
  listen(listener: Hearer): () => void;
  /** Reports each key that a screen hears, without taking it. Returns the way to stop. */
  watch(watcher: (report: KeyReport) => void): () => void;
  keyDown(keyDown: KeyDown): KeyOutcome;
  keyUp(key: string): void;
  /** A release may go unheard from now on, so only a repeat can prove that the key is held. */
  doubtRelease(): void;
  /** Whether any listener has received a mapped key since the app started. */
  hasReceivedPress(): boolean;
}

/** Whether the key was the pedal's, and so must not also scroll the page or press a button. */
export function isPedalKey(outcome: KeyOutcome): boolean {
  return outcome === 'acted' || outcome === 'bounce' || outcome === 'held';
}

/** Outside a list, a typist's Enter stays the form's, and nothing typed starts or stops a track. */
function takesFromField({ map, isList }: PedalListener, key: string): boolean {
  const action = actionOfKey(map, key);
  return isList || (key !== 'Enter' && (action === 'next' || action === 'prev'));
}

/** Turns a device's key events into presses and holds for the screen in front. */
export function createPedal(): Pedal {
  // Shared by all screens, so the bounce of the Enter that opens a song cannot start its track.
  const bouncedAfter = createBounceGate();
  const holds = createHoldWatch();
  const watchers = createListeners<KeyReport>();
  let endsRock = createRockWatch();
  let listeners: readonly Hearer[] = [];
  let lastTold: PedalListener | undefined;

  function frontListener(): Hearer | undefined {
    return listeners.find((listener) => listener.canHear());
  }

  function teach(learner: KeyLearner, { key, isRepeat, isShortcut }: KeyDown): KeyOutcome {
    if (isShortcut || reservedAs(key) === 'system') return 'unheard';
    if (isRepeat) return 'held';
    holds.press(key, () => learner === frontListener() && learner.onKeyHold(key));
    if (bouncedAfter(key) !== undefined) return 'bounce';
    learner.onKey(key);
    return 'acted';
  }

  function tell(listener: PedalListener, { key, isRepeat, isShortcut }: KeyDown): KeyReport {
    if (isShortcut) return { key, outcome: 'shortcut' };
    const mappedAction = actionOfKey(listener.map, key);
    const action = listener.isList ? listActionOfKey(listener.map, key) : mappedAction;
    if (!action) return { key, outcome: 'unmapped' };
    if (isRepeat) return { key, outcome: 'held' };

    const afterMs = bouncedAfter(action);
    const isFresh = afterMs === undefined;
    if (isFresh && listener !== lastTold) {
      lastTold = listener;
      endsRock = createRockWatch();
    }
    const onHold = (): void => {
      if (listener !== frontListener()) return;
      listener.onHold(action);
      watchers.notify({ key, outcome: 'held' });
    };
    // A switch may bounce on its way down to a hold, which belongs to whoever heard the press.
    // A key that a list only borrows never holds.
    const canBecomeHold = listener === lastTold && action === mappedAction;
    holds.press(key, canBecomeHold ? onHold : undefined);
    if (!isFresh) return { key, outcome: 'bounce', afterMs };

    const isRock = listener.takesRock && !listener.map.canHold && endsRock(action);
    if (isRock && canBecomeHold) listener.onHold(action);
    else listener.onPress(action);
    return { key, outcome: 'acted', action };
  }

  return {
    listen(listener): () => void {
      listeners = [listener, ...listeners];
      return (): void => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    watch: watchers.subscribe,
    keyDown(down): KeyOutcome {
      const listener = frontListener();
      if (!listener) return 'unheard';
      const isLearner = 'onKey' in listener;
      if (down.isFromField && (isLearner || !takesFromField(listener, down.key))) return 'unheard';
      if (down.isRepeat) holds.repeat(down.key);
      if (isLearner) return teach(listener, down);

      const report = tell(listener, down);
      if (!down.isRepeat) watchers.notify(report);
      return report.outcome;
    },
    keyUp: holds.release,
    doubtRelease: holds.doubtRelease,
    hasReceivedPress: () => lastTold !== undefined,
  };
}
