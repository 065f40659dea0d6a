import { useEffect } from 'react';

import { commonPedalKeys } from '@/lib/pedal/keyNames';
import { isPedalKey, type Pedal } from '@/lib/pedal/pedal';

import type { PedalKeys } from './pedalKeys';

const ARROW_CONTROLS = '[role="slider"], [role="spinbutton"]';

/** A Right this soon after the caret moved is a hand overshooting the text's end, and not a foot. */
const CARET_REST_MS = 1000;

/** The window hears every key wherever the focus is, so there is never anything to take back. */
const windowKeys: PedalKeys = { reclaim(): void {}, noteBlur(): void {}, setIsTyping(): void {} };

/** The names that phones use: `Enter` for both Enter keys, `Space` and `KeyA` for characters. */
function keyNameOf(event: KeyboardEvent): string {
  return /^.$/u.test(event.key) ? event.code : event.key;
}

function isField(element: HTMLElement): boolean {
  return (
    element.isContentEditable || element.matches('input:not([type="checkbox"]), textarea, select')
  );
}

/** Whether a key would neither change a field's text nor move along it. */
function canFieldSpare(field: HTMLElement, key: string, caretMovedAt: number): boolean {
  if (!(field instanceof HTMLInputElement) || field.selectionStart === null) return false;
  if (key === 'ArrowRight') {
    return field.selectionStart === field.value.length && Date.now() - caretMovedAt > CARET_REST_MS;
  }
  return ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Enter'].includes(key);
}

function operatesControl(element: HTMLElement, key: string): boolean {
  if (element.tabIndex < 0) return false;
  if (key.startsWith('Arrow')) return element.matches(ARROW_CONTROLS);
  return key === 'Enter' || key === 'Space';
}

function listenToWindow(pedal: Pedal): () => void {
  // A clicked button keeps the focus too, but only one reached by Tab may keep Enter.
  let isTabbing = false;
  let caretMovedAt = 0;

  function onKeyDown(event: KeyboardEvent): void {
    const key = keyNameOf(event);
    if (key === 'Tab') isTabbing = true;
    if (event.isComposing) return;

    const focused = event.target instanceof HTMLElement ? event.target : document.body;
    const isFromField = isField(focused);
    const isControlKey = !isFromField && operatesControl(focused, key);
    if (isTabbing && isControlKey) return;
    if (isFromField && !canFieldSpare(focused, key, caretMovedAt)) {
      if (key === 'ArrowLeft' || key === 'ArrowRight') caretMovedAt = Date.now();
      return;
    }

    const isShortcut = event.ctrlKey || event.altKey || event.metaKey;
    const outcome = pedal.keyDown({ key, isRepeat: event.repeat, isShortcut, isFromField });
    // A pedal's unmapped Space must not scroll away, or press the last clicked button again.
    const isStray = outcome === 'unmapped' && commonPedalKeys.includes(key);
    if (!isPedalKey(outcome) && !isStray) return;
    event.preventDefault();
    event.stopPropagation();
    if (outcome !== 'acted') return;
    // The pedal has taken over, so its next press must not go to a field or a button.
    isTabbing = false;
    if (focused.tabIndex >= 0) focused.blur();
  }

  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('keydown', onKeyDown, { capture: true, signal });
  window.addEventListener('keyup', (up) => pedal.keyUp(keyNameOf(up)), { capture: true, signal });
  window.addEventListener('pointerdown', () => (isTabbing = false), { capture: true, signal });
  window.addEventListener('blur', pedal.doubtRelease, { signal });
  return (): void => listening.abort();
}

/** Feeds the browser's keys to the pedal ahead of any control, leaving typing and shortcuts alone. */
export function usePedalKeys(pedal: Pedal): PedalKeys {
  useEffect(() => listenToWindow(pedal), [pedal]);
  return windowKeys;
}
