export interface BackGuard {
  /** The pathname of the guarded screen. */
  pathname: string;
  /** The pathnames of the screens opened on top of it; empty while it is focused. */
  getCoveringPathnames(): ReadonlySet<string>;
  /** Called in place of leaving the screen. */
  onBack(): void;
}

/** On a phone the system's Back goes through the navigator, which already asks. */
export function catchBrowserBack(_guard: BackGuard): () => void {
  return () => undefined;
}

/** A phone has no browser history. */
export function preserveHistoryEntry(_nextPathname: string): void {}
