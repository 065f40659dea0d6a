export function subscribeToOtherTabWrites(key: string, listener: () => void): () => void {
  function onStorage(event: StorageEvent): void {
    // The key is null when all of the site's storage was cleared.
    if (event.key === key || event.key === null) listener();
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
