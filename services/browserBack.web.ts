let onPopState: ((event: PopStateEvent) => void) | undefined;

// Added as the app loads, to run ahead of the router's listener, which drops screens without asking.
window.addEventListener('popstate', (event) => onPopState?.(event), { capture: true });

/** Keeps the browser at `pathname`, and calls `onBack` in place of leaving. Returns the way to stop. */
export function catchBrowserBack(pathname: string, onBack: () => void): () => void {
  const currentEntry = (): [unknown, string, string] => [history.state, '', location.href];
  let entry = currentEntry();

  function stay(event: PopStateEvent): void {
    // The history arrives a moment after the screen, when one on top of it has closed.
    if (location.pathname === pathname) {
      entry = currentEntry();
      return;
    }
    event.stopImmediatePropagation();
    history.pushState(...entry);
    onBack();
  }

  onPopState = stay;
  return () => {
    if (onPopState === stay) onPopState = undefined;
  };
}
