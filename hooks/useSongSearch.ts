import type { Song } from '@shared/records';
import { useEffect, useMemo } from 'react';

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

  useEffect(() => visitInSlices(allLyrics, indexLyrics), [allLyrics]);

  return useMemo(
    () => searchSongs(songs, query, ({ lyricsId = '' }) => lyricsById.get(lyricsId)),
    [songs, query, lyricsById],
  );
}
