import type { Lyrics, RecordKind, RecordOf } from '@shared/records';
import { useEffect, useMemo, useState } from 'react';

import { visitInSlices } from '@/lib/search/inSlices';
import { indexLyrics } from '@/lib/search/lyricSearch';
import { indexNames } from '@/lib/search/nameSearch';
import { searchRecords } from '@/lib/search/recordSearch';

import { useRecords } from './useRecords';

/** The records of `kind` that match `query`: by name, and for songs and lyrics also by a line. */
export function useRecordSearch<Kind extends RecordKind>(
  kind: Kind,
  query: string,
): readonly RecordOf<Kind>[] {
  const records = useRecords(kind);
  const allLyrics = useRecords('lyrics');
  const getLyrics = useMemo(() => {
    const lyricsById = new Map(allLyrics.map((lyrics) => [lyrics.id, lyrics]));
    return (record: { id: string; lyricsId?: string }): Lyrics | undefined =>
      lyricsById.get((kind === 'lyrics' ? record.id : record.lyricsId) ?? '');
  }, [allLyrics, kind]);

  // Both indexes are built in the background, so that the first keystroke does not build them.
  useEffect(() => visitInSlices(records, indexNames), [records]);
  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => visitInSlices(allLyrics, indexLyrics, () => setIsIndexed(true)), [allLyrics]);

  return useMemo(() => {
    // Name matches come first, so they can be shown while the lyrics are still being indexed.
    const nameMatches = isIndexed ? [] : searchRecords(records, query);
    return nameMatches.length > 0 ? nameMatches : searchRecords(records, query, getLyrics);
  }, [records, query, getLyrics, isIndexed]);
}
