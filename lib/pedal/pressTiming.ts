import debounce from 'lodash.debounce';

import type { PedalAction } from './pedalMap';

const DEBOUNCE_MS = 250;
export const HOLD_MS = 600;
const ROCK_MS = 700;

/** Passes a name at once, then not again for 250 ms: until then it answers how long ago it did. */
export function createBounceGate(): (name: string) => number | undefined {
  const knocks = new Map<string, () => number | undefined>();
  let hasPassed = false;

  function pass(): number {
    hasPassed = true;
    return Date.now();
  }

  return (name) => {
    const knock =
      knocks.get(name) ??
      debounce(pass, DEBOUNCE_MS, { leading: true, trailing: false, maxWait: DEBOUNCE_MS });
    knocks.set(name, knock);
    hasPassed = false;
    const passedAt = knock() ?? 0;
    return hasPassed ? undefined : Date.now() - passedAt;
  };
}

interface HoldWatch {
  /** A key went down, which ends the watch on any other. */
  press(key: string, onHold: (() => void) | undefined): void;
  repeat(key: string): void;
  release(key: string): void;
  doubtRelease(): void;
}

/** Tells, once, that a key has stayed down: by a timer, since iOS sends no repeats. */
export function createHoldWatch(): HoldWatch {
  let down: { key: string; at: number; onHold: () => void } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function end(): void {
    clearTimeout(timer);
    down = undefined;
  }

  function complete(): void {
    const held = down;
    end();
    held?.onHold();
  }

  return {
    press(key, onHold): void {
      end();
      if (!onHold) return;
      down = { key, at: Date.now(), onHold };
      timer = setTimeout(complete, HOLD_MS);
    },
    repeat(key): void {
      if (down?.key === key && Date.now() - down.at >= HOLD_MS) complete();
    },
    release(key): void {
      if (down?.key === key) end();
    },
    doubtRelease: (): void => clearTimeout(timer),
  };
}

/**
 * Told of each press, answers whether it ends a rock: one "previous", then "next" straight away.
 * After a quick run of "previous", a "next" only corrects an overshoot.
 */
export function createRockWatch(): (action: PedalAction) => boolean {
  let prevAt = -Infinity;
  let isRun = false;
  return (action) => {
    const followsPrev = Date.now() - prevAt <= ROCK_MS;
    const isRock = action === 'next' && followsPrev && !isRun;
    isRun = followsPrev;
    prevAt = action === 'prev' ? Date.now() : -Infinity;
    return isRock;
  };
}
