import { createNameMatcher } from '@/lib/search/nameSearch';

import type { MediaTrack } from './mediaList';

/** The tracks whose file name, or one of whose songs, matches `query`. */
export function searchMediaTracks(
  tracks: readonly MediaTrack[],
  query: string,
): readonly MediaTrack[] {
  if (query.trim() === '') return tracks;
  const isMatch = createNameMatcher(query);
  return tracks.filter(({ audio, songs }) => (audio && isMatch(audio)) || songs.some(isMatch));
}
