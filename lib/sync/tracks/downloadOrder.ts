import type { AudioFile, Setlist } from '@shared/records';

import type { Library } from '@/lib/library/library';

/** Upcoming gigs by date, then setlists without a date, then past gigs. */
function sortSetlists(setlists: readonly Setlist[], today: string): Setlist[] {
  const dated = setlists.filter((setlist): setlist is Setlist & { gigDate: string } => {
    return setlist.gigDate !== undefined;
  });
  dated.sort((first, second) => first.gigDate.localeCompare(second.gigDate));
  return [
    ...dated.filter(({ gigDate }) => gigDate >= today),
    ...setlists.filter(({ gigDate }) => gigDate === undefined),
    ...dated.filter(({ gigDate }) => gigDate < today).reverse(),
  ];
}

/**
 * One live audio record for each hash: those of the next gig first, in running order, and those
 * that no song uses last. `today` is the local date as YYYY-MM-DD.
 */
export function listTracksByPriority(library: Library, today: string): AudioFile[] {
  const setlistSongs = sortSetlists(library.list('setlist'), today)
    .flatMap(({ songIds }) => songIds)
    .flatMap((songId) => library.get('song', songId) ?? []);
  const songTracks = [...setlistSongs, ...library.list('song')].flatMap(
    ({ audioFileId }) => library.get('audio', audioFileId) ?? [],
  );

  const tracksByHash = new Map<string, AudioFile>();
  for (const audio of [...songTracks, ...library.list('audio')]) {
    if (!tracksByHash.has(audio.hash)) tracksByHash.set(audio.hash, audio);
  }
  return [...tracksByHash.values()];
}
