import type { View } from 'react-native';

/** Down the rows, and from left to right within one. */
function byPosition(first: Element, second: Element): number {
  const a = first.getBoundingClientRect();
  const b = second.getBoundingClientRect();
  const sharesRow = a.top < b.bottom && b.top < a.bottom;
  return sharesRow ? a.left - b.left : a.top - b.top;
}

/** FlashList reuses its rows, so their order in the document, which Tab follows, is arbitrary. */
export function tabInVisualOrder(list: View): () => void {
  const element = list as unknown as HTMLElement;
  const controls = (): HTMLElement[] => [
    ...element.querySelectorAll<HTMLElement>('[tabindex="0"]'),
  ];

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Tab') return;
    const shown = controls().sort(byPosition);
    const next = shown[shown.indexOf(event.target as HTMLElement) + (event.shiftKey ? -1 : 1)];
    if (next) {
      event.preventDefault();
      next.focus();
    } else {
      // From the list's edge in the document, the browser's own step leaves it.
      const edge = controls().at(event.shiftKey ? 0 : -1);
      edge?.focus({ preventScroll: true });
    }
  }

  function onFocusIn({ relatedTarget: from }: FocusEvent): void {
    const isFromOutside = from instanceof Node && !element.contains(from);
    if (!isFromOutside || !element.querySelector(':focus-visible')) return;
    const isFromBelow = element.compareDocumentPosition(from) & Node.DOCUMENT_POSITION_FOLLOWING;
    const shown = controls().sort(byPosition);
    shown.at(isFromBelow ? -1 : 0)?.focus();
  }

  const listening = new AbortController();
  element.addEventListener('keydown', onKeyDown, { signal: listening.signal });
  element.addEventListener('focusin', onFocusIn, { signal: listening.signal });
  return (): void => listening.abort();
}
