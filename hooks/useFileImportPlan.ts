import { useMemo } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import type { ImportItem, ItemEdits } from '@/lib/import/importItem';
import type { ImportSource } from '@/lib/import/importSource';
import { planImport } from '@/lib/import/planImport';

import { useStoredHashes } from './useStoredHashes';

/** The preview's rows; undefined until the device's track files have been listed. */
export function useFileImportPlan(
  sources: readonly ImportSource[],
  edits: ItemEdits,
): ImportItem[] | undefined {
  const library = useLibrary();
  const storedHashes = useStoredHashes();
  return useMemo(
    () => storedHashes && planImport(library, { sources, edits, storedHashes }),
    [library, sources, edits, storedHashes],
  );
}
