import { getCandidateNames, getStemKey } from './candidateNames';
import type { ItemEdits } from './importItem';
import type { LyricsSource, TrackSource } from './importSource';
import { MultiMap } from './multiMap';
import { getNameKey, isDifferentArtist } from './nameKey';

/**
 * Returns the track of each lyrics id. The user's choices apply first, then equal file names, then
 * equal titles. A track joins one song at most: of equal matches, the first in `allLyrics`.
 */
export function pairTracks(
  allLyrics: readonly LyricsSource[],
  tracks: readonly TrackSource[],
  edits: ItemEdits,
): Map<string, TrackSource> {
  const tracksByLyricsId = new Map<string, TrackSource>();
  if (tracks.length === 0) return tracksByLyricsId;

  const unpairedTracks = new Map(tracks.map((track) => [track.id, track]));
  const lyricsByStem = new MultiMap<LyricsSource>();
  const lyricsByTitle = new MultiMap<LyricsSource>();
  const isUnpaired = ({ id }: LyricsSource): boolean => !tracksByLyricsId.has(id);

  function addPair(lyrics: LyricsSource | undefined, track: TrackSource | undefined): void {
    if (!lyrics || !track) return;
    tracksByLyricsId.set(lyrics.id, track);
    unpairedTracks.delete(track.id);
  }

  function findByStem(track: TrackSource): LyricsSource | undefined {
    return lyricsByStem.get(getStemKey(track)).find(isUnpaired);
  }

  function findByTitle(track: TrackSource): LyricsSource | undefined {
    return getCandidateNames(track, edits.get(track.id))
      .flatMap(({ titleKey, artist }) =>
        lyricsByTitle.get(titleKey).filter((lyrics) => !isDifferentArtist(lyrics.artist, artist)),
      )
      .find(isUnpaired);
  }

  for (const lyrics of allLyrics) {
    const { trackId, name = lyrics } = edits.get(lyrics.id) ?? {};
    if (trackId) addPair(lyrics, unpairedTracks.get(trackId));
    if (trackId !== undefined) continue;
    lyricsByStem.add(getStemKey(lyrics), lyrics);
    lyricsByTitle.add(getNameKey(name.title), lyrics);
  }
  for (const findLyrics of [findByStem, findByTitle]) {
    for (const track of unpairedTracks.values()) {
      const { songId, isExcluded } = edits.get(track.id) ?? {};
      if (songId === undefined && !isExcluded) addPair(findLyrics(track), track);
    }
  }
  return tracksByLyricsId;
}
