let hasRequested = false;

/**
 * Requests that the browser never evicts IndexedDB. Runs once per page load: Firefox shows a
 * permission prompt, and other browsers may grant it only after the app has been installed.
 */
export function requestPersistentStorage(): void {
  if (hasRequested) return;
  hasRequested = true;
  void navigator.storage.persist();
}
