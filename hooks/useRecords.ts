import type { RecordKind, RecordOf } from '@shared/records';
import { useSyncExternalStore } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import type { Library } from '@/lib/library/library';

/** Re-renders when the slice changes, so it must be a primitive or something the library holds. */
export function useLibrarySlice<Slice>(read: (library: Library) => Slice): Slice {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, () => read(library));
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | undefined {
  return useLibrarySlice((library) => library.get(kind, id));
}

/** Every live record of a kind, A to Z. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
  return useLibrarySlice((library) => library.list(kind));
}
