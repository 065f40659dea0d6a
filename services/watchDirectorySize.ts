import { type Directory, Paths } from 'expo-file-system';

const POLL_INTERVAL_MS = 250;

/** Calls `onExceeded` once `directory` has grown past `maxBytes`. Returns a function that stops it. */
export function watchDirectorySize(
  directory: Directory,
  maxBytes: number,
  onExceeded: () => void,
): () => void {
  const initialFreeBytes = Paths.availableDiskSpace;
  const timer = setInterval(() => {
    // `directory.size` visits every file synchronously, so it only confirms a drop in free space.
    if (initialFreeBytes - Paths.availableDiskSpace <= maxBytes) return;
    if (directory.exists && (directory.size ?? 0) > maxBytes) onExceeded();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
