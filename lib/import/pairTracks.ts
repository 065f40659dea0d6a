import { getCandidateNames, getStemKey, type CandidateName } from './candidateNames';
import type { ItemEdits } from './importItem';
import type { LyricsSource, TrackFileSource } from './importSource';
import { MultiMap } from './multiMap';
import { getNameKey, isDifferentArtist } from './nameKey';

/**
 * Returns the track of each lyrics id. The user's choices apply first, then equal file names, then
 * equal titles. A track joins one song at most: of equal matches, the first in `allLyrics`.
 */
export function pairTracks(
  allLyrics: readonly LyricsSource[],
  tracks: readonly TrackFileSource[],
  edits: ItemEdits,
): Map<string, TrackFileSource> {
  const tracksByLyricsId = new Map<string, TrackFileSource>();
  if (tracks.length === 0) return tracksByLyricsId;

  const unpairedTracks = new Map(tracks.map((track) => [track.id, track]));
  const lyricsByStem = new MultiMap<LyricsSource>();
  const lyricsByTitle = new MultiMap<LyricsSource>();
  const isUnpaired = ({ id }: LyricsSource): boolean => !tracksByLyricsId.has(id);

  function addPair(lyrics: LyricsSource | undefined, track: TrackFileSource | undefined): void {
    if (!lyrics || !track) return;
    tracksByLyricsId.set(lyrics.id, track);
    unpairedTracks.delete(track.id);
  }

  function findByStem(track: TrackFileSource): LyricsSource | undefined {
    return lyricsByStem.get(getStemKey(track)).find(isUnpaired);
  }

  function findByName({ titleKey, artist }: CandidateName): LyricsSource | undefined {
    return lyricsByTitle
      .get(titleKey)
      .find((lyrics) => isUnpaired(lyrics) && !isDifferentArtist(lyrics.artist, artist));
  }

  for (const lyrics of allLyrics) {
    const { trackId, name = lyrics } = edits.get(lyrics.id) ?? {};
    if (trackId) addPair(lyrics, unpairedTracks.get(trackId));
    if (trackId !== undefined) continue;
    lyricsByStem.add(getStemKey(lyrics), lyrics);
    lyricsByTitle.add(getNameKey(name.title), lyrics);
  }

  const pairableTracks = [...unpairedTracks.values()].filter((track) => {
    const { songId, isExcluded } = edits.get(track.id) ?? {};
    return songId === undefined && !isExcluded;
  });
  for (const track of pairableTracks) addPair(findByStem(track), track);

  // By rank, so that one track's unlikely name does not take the lyrics of another's likely name.
  const candidates = pairableTracks
    .flatMap((track) =>
      getCandidateNames(track, edits.get(track.id)).map((name, rank) => ({ track, name, rank })),
    )
    .sort((first, second) => first.rank - second.rank);
  for (const { track, name } of candidates) addPair(findByName(name), unpairedTracks.get(track.id));
  return tracksByLyricsId;
}
