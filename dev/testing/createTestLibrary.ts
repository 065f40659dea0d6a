import { openLibrary, type Library } from '@/lib/library/library';

import { memoryRecordStore } from './memoryRecordStore';
import { sampleLibrary, type LibraryOutline, type SampleIds } from './sampleLibrary';

/** Opens an in-memory library that holds the records of `outline`. */
export async function createTestLibrary(
  outline: LibraryOutline,
  now?: () => number,
): Promise<{ library: Library; ids: SampleIds }> {
  const { changes, ids } = sampleLibrary(outline);
  const library = await openLibrary(memoryRecordStore(), now);
  await library.save(changes);
  return { library, ids };
}

/** Empties the pending list, as a completed sync does. */
export function markAllSynced(library: Library): Promise<void> {
  return library.runExclusive((writer) => {
    const entries = library
      .pending()
      .flatMap(({ entityType, id }) => library.getEntry(entityType, id) ?? []);
    return writer.write(entries.map((entry) => ({ ...entry, syncedHash: entry.hash })));
  });
}
