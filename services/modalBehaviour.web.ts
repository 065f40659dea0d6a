import type { View } from 'react-native';

const openOverlays: HTMLElement[] = [];

/** The elements that have had focus, the latest last. */
let focusHistory: HTMLElement[] = [];

function recordFocus(): void {
  const { activeElement } = document;
  if (!(activeElement instanceof HTMLElement) || activeElement === document.body) return;
  const earlier = focusHistory.filter((other) => other.isConnected && other !== activeElement);
  focusHistory = [...earlier, activeElement];
}

// An overlay cannot read its opener on mount: an `autoFocus` field has taken the focus by then.
document.addEventListener('focusin', recordFocus);

function keepFocusInFront(layers: Iterable<Element>): void {
  const front = openOverlays.at(-1);
  for (const layer of layers) {
    // A screen reader does not announce an inert live region, such as the toast's.
    if (layer.hasAttribute('aria-live')) continue;
    layer.toggleAttribute('inert', !!front && layer !== front);
  }
}

/** Escape dismisses the overlay, Tab stays inside it, and focus goes back where it was. */
export function actAsModal(overlay: View, dismiss: () => boolean): () => void {
  const element = overlay as unknown as HTMLElement;
  const layers = element.parentElement?.children ?? [];
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && dismiss()) event.stopImmediatePropagation();
  };

  // Focus that moves into an iframe fires no `focusin`.
  recordFocus();
  openOverlays.push(element);
  keepFocusInFront(layers);
  if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
  window.addEventListener('keydown', onKeyDown, true);

  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    openOverlays.splice(openOverlays.indexOf(element), 1);
    keepFocusInFront(layers);
    // An overlay that replaces this one may already have focused its own field.
    const isFocusLost = document.activeElement === document.body;
    const opener = focusHistory.findLast(({ isConnected }) => isConnected);
    if (isFocusLost) opener?.focus({ preventScroll: true });
  };
}
