import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { listDeletedItems, type DeletedItem } from '@/lib/files/deletedItems';

import { useLibrarySlice } from './useRecords';

/** What Recently deleted can restore, newest first. */
export function useDeletedItems(): readonly DeletedItem[] {
  const song = useLibrarySlice((library) => library.listDeletedEntries('song'));
  const lyrics = useLibrarySlice((library) => library.listDeletedEntries('lyrics'));
  const setlist = useLibrarySlice((library) => library.listDeletedEntries('setlist'));
  const autoturn = useLibrarySlice((library) => library.listDeletedEntries('autoturn'));

  const audio = useLibrarySlice((library) => library.listDeletedEntries('audio'));
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  return useMemo(
    () => listDeletedItems({ song, lyrics, setlist, autoturn, audio }, nowMs),
    [song, lyrics, setlist, autoturn, audio, nowMs],
  );
}
