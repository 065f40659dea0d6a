export type ActivationResult = 'activated' | 'otherTabsOpen';

/** Controls the cached version of the app, and a newer version that is waiting for activation. */
export interface AppUpdates {
  /** Caches the newest version in the background, without affecting the running version. */
  download(): void;
  isReady(): boolean;
  subscribe(onChange: () => void): () => void;
  /** Activates the waiting version, so that the next reload runs it. */
  activate(): Promise<ActivationResult>;
}
