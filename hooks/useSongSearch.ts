import type { Song } from '@shared/records';

import { useRecordSearch } from './useRecordSearch';

/** The songs that match `query` by title, artist or a lyric line; all songs when it is empty. */
export function useSongSearch(query: string): readonly Song[] {
  return useRecordSearch('song', query);
}
