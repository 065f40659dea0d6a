import type { BackGuard } from './browserBack';

interface HistoryEntry {
  state: unknown;
  href: string;
  pathname: string;
}

/** One per guarded screen, the topmost last. */
let handlers: ((event: PopStateEvent) => void)[] = [];

// Added as the app loads, to run ahead of the router's listener, which drops screens without asking.
window.addEventListener('popstate', (event) => handlers.at(-1)?.(event), { capture: true });

function getCurrentEntry(): HistoryEntry {
  return { state: history.state, href: location.href, pathname: location.pathname };
}

/** Stops the browser's history from moving past the guarded screen. Returns the cleanup function. */
export function catchBrowserBack(guard: BackGuard): () => void {
  let guardedEntry = getCurrentEntry();

  function handlePopState(event: PopStateEvent): void {
    const entry = getCurrentEntry();
    // When a covering screen closes, the history arrives a moment after the guarded screen.
    if (guardedEntry.pathname !== guard.pathname && entry.pathname === guard.pathname) {
      guardedEntry = entry;
    }
    // Compared by state, because two stacked editors can share an address such as `/song/new`.
    const isGuardedEntry = JSON.stringify(entry.state) === JSON.stringify(guardedEntry.state);
    const coveringPathnames = guard.getCoveringPathnames();
    if (isGuardedEntry || coveringPathnames.has(entry.pathname)) return;

    history.pushState(guardedEntry.state, '', guardedEntry.href);
    // A jump from a covering screen ends here: the router follows the entry that was just pushed.
    if (coveringPathnames.size > 0) return;
    event.stopImmediatePropagation();
    guard.onBack();
  }

  handlers = [...handlers, handlePopState];
  return () => {
    handlers = handlers.filter((handler) => handler !== handlePopState);
  };
}

/**
 * Pushes a copy of the current entry for `router.dismissTo` to overwrite, so that Back stays on the
 * site. Skipped while a screen is guarded, because its dismissal can be cancelled.
 */
export function preserveHistoryEntry(nextPathname: string): void {
  if (handlers.length > 0 || nextPathname === location.pathname) return;
  history.pushState(history.state, '', location.href);
}
