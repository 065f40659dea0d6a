import type { View } from 'react-native';

const openOverlays: HTMLElement[] = [];

function keepFocusInFront(layers: Iterable<Element>): void {
  const front = openOverlays.at(-1);
  for (const layer of layers) layer.toggleAttribute('inert', !!front && layer !== front);
}

/** Escape dismisses the overlay, Tab stays inside it, and focus goes back where it was. */
export function actAsModal(overlay: View, dismiss: () => boolean): () => void {
  const element = overlay as unknown as HTMLElement;
  const layers = element.parentElement?.children ?? [];
  const opener = document.activeElement;
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && dismiss()) event.stopImmediatePropagation();
  };

  openOverlays.push(element);
  keepFocusInFront(layers);
  if (!element.contains(opener)) element.focus({ preventScroll: true });
  window.addEventListener('keydown', onKeyDown, true);

  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    openOverlays.splice(openOverlays.indexOf(element), 1);
    keepFocusInFront(layers);
    // An overlay that replaces this one may already have focused its own field.
    const isFocusLost = document.activeElement === document.body;
    if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
