import { Directory, type File, Paths } from 'expo-file-system';

import { newId } from './newId';

const maxAgeMs = 6 * 60 * 60 * 1000;

const getRootDirectory = (): Directory => new Directory(Paths.cache, 'packages');

/** Best effort: the system also evicts the cache directory when storage runs low. */
export function deleteCacheItem(item: File | Directory): void {
  try {
    item.delete();
  } catch {
    // The item was moved, or a cancelled native operation is still writing to it.
  }
}

/** Creates an empty directory, and deletes the expired ones left by sharing or by a crash. */
export function createCacheDirectory(): Directory {
  const rootDirectory = getRootDirectory();
  rootDirectory.create({ intermediates: true, idempotent: true });
  for (const item of rootDirectory.list()) {
    const createdAtMs = Number.parseInt(item.name, 10);
    if (Date.now() - createdAtMs > maxAgeMs) deleteCacheItem(item);
  }

  const directory = new Directory(rootDirectory, `${Date.now()}-${newId()}`);
  directory.create();
  return directory;
}

export function clearPackageCache(): void {
  deleteCacheItem(getRootDirectory());
}
