import { useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';

function cancelEvent(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** The first Tab press focuses `control`, and the second returns focus. Returns the cleanup. */
function redirectNextTab(control: HTMLElement): () => void {
  let previousElement: HTMLElement | undefined;

  /** Returns whether focus moved from `control` back to `previousElement`. */
  function restoreFocus(): boolean {
    if (document.activeElement !== control || !previousElement) return false;
    // Without the blur, `tabInVisualOrder` would redirect this focus to its list's last control.
    control.blur();
    previousElement.focus({ preventScroll: true });
    return document.activeElement !== document.body;
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Tab' || event.defaultPrevented) return;
    if (previousElement) {
      window.removeEventListener('keydown', handleKeyDown, true);
      if (restoreFocus()) cancelEvent(event);
    } else if (!event.shiftKey) {
      previousElement = document.activeElement as HTMLElement;
      control.focus();
      cancelEvent(event);
    }
  }

  // Capture phase, because react-native-web's TextInput stops propagation.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => {
    window.removeEventListener('keydown', handleKeyDown, true);
    restoreFocus();
  };
}

/** Makes the next Tab press focus `controlRef`, once for each value of `resetKey`. */
export function useNextTabStop(controlRef: RefObject<View | null>, resetKey: unknown): void {
  // A layout effect is cleaned up before React removes the control, while it still has focus.
  useLayoutEffect(() => {
    const control = controlRef.current;
    return control instanceof HTMLElement ? redirectNextTab(control) : undefined;
  }, [controlRef, resetKey]);
}
