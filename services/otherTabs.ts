/** No-op on iOS and Android, where a single app instance owns the storage. */
export function subscribeToOtherTabWrites(_key: string, _listener: () => void): () => void {
  return () => undefined;
}
