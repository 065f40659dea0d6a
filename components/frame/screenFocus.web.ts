import type { ScreenFocusListeners } from './screenFocus';

/** The target of the latest key press. Null if a pointer has been used since. */
let keyTarget: EventTarget | null = null;
window.addEventListener('keydown', (event) => (keyTarget = event.target), { capture: true });
window.addEventListener('pointerdown', () => (keyTarget = null), { capture: true });

// Weak references, because a covered screen can be removed without being focused again.
const openersByRouteKey = new Map<string | undefined, WeakRef<HTMLElement>>();

/** Returns keyboard focus to the button that opened a screen, once that screen closes. */
export const screenFocusListeners: ScreenFocusListeners = {
  blur({ target: routeKey }): void {
    if (keyTarget instanceof HTMLButtonElement) {
      openersByRouteKey.set(routeKey, new WeakRef(keyTarget));
    }
  },
  focus({ target: routeKey }): void {
    const opener = openersByRouteKey.get(routeKey)?.deref();
    openersByRouteKey.delete(routeKey);
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  },
};
