import type { AudioFile } from '@shared/records';
import * as z from 'zod';

import type { Library } from '@/lib/library/library';
import { createStoredValue, type TextStorage } from '@/lib/storage/storedValue';

const cacheSchema = z.object({ versionKeys: z.array(z.string()).catch([]) });

/** The tracks that Storage did not hold, so that later syncs do not request them again. */
export interface NotFoundCache {
  listHashes(): Promise<Set<string>>;
  addHash(hash: string): Promise<void>;
}

// Uploading a track again adds a record or changes `uploadRequestedAt`, which invalidates the entry.
const getVersionKey = ({ id, hash, uploadRequestedAt = '' }: AudioFile): string =>
  `${id}/${hash}/${uploadRequestedAt}`;

export function openNotFoundCache(
  library: Library,
  storage: TextStorage,
  storageKey: string,
): NotFoundCache {
  const stored = createStoredValue(storage, storageKey, cacheSchema);

  async function listHashes(): Promise<Set<string>> {
    await stored.load();
    const versionKeys = new Set(stored.snapshot().value.versionKeys);
    const hashes = new Set(library.list('audio').map(({ hash }) => hash));
    for (const audio of library.list('audio')) {
      if (!versionKeys.has(getVersionKey(audio))) hashes.delete(audio.hash);
    }
    return hashes;
  }

  async function addHash(hash: string): Promise<void> {
    const hashes = (await listHashes()).add(hash);
    const records = library.list('audio').filter((audio) => hashes.has(audio.hash));
    // A failed write only costs one more request after a restart.
    await stored.update({ versionKeys: records.map(getVersionKey) }).catch(() => undefined);
  }

  return { listHashes, addHash };
}
