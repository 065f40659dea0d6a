import type { Song } from '@shared/records';
import { useEffect, useMemo, useState } from 'react';

import { visitInSlices } from '@/lib/search/inSlices';
import { indexLyrics, searchSongs } from '@/lib/search/songSearch';

import { useRecords } from './useRecords';

/** The songs that a query finds by title, artist or a lyric line; all of them when it is empty. */
export function useSongSearch(query: string): readonly Song[] {
  const songs = useRecords('song');
  const allLyrics = useRecords('lyrics');
  const lyricsById = useMemo(
    () => new Map(allLyrics.map((lyrics) => [lyrics.id, lyrics])),
    [allLyrics],
  );

  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => visitInSlices(allLyrics, indexLyrics, () => setIsIndexed(true)), [allLyrics]);

  return useMemo(() => {
    // Songs found by name lead the list, so they can show while the lyrics are still being read.
    const byName = isIndexed ? [] : searchSongs(songs, query, () => undefined);
    if (byName.length > 0) return byName;
    return searchSongs(songs, query, ({ lyricsId = '' }) => lyricsById.get(lyricsId));
  }, [songs, query, lyricsById, isIndexed]);
}
