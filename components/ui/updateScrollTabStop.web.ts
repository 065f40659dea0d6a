import type { Scrollable } from './updateScrollTabStop';

/** Makes `scrollable` a Tab stop while it overflows and has no control, so that keys can scroll it. */
export function updateScrollTabStop(scrollable: Scrollable | null): void {
  const element = scrollable?.getScrollableNode();
  if (!(element instanceof HTMLElement)) return;
  const isOverflowing = element.scrollHeight > element.clientHeight;
  const hasControl = element.querySelector('input, [tabindex="0"]') !== null;
  if (isOverflowing && !hasControl) element.tabIndex = 0;
  else element.removeAttribute('tabindex');
}
