import type { Library } from '@/lib/library/library';
import { compareNames } from '@/lib/library/names';

import { getCandidateNames } from './candidateNames';
import {
  clipCues,
  type ImportItem,
  type ItemAction,
  type ItemEdits,
  type SongPart,
  type SourcePair,
} from './importItem';
import type { ImportSource, LyricsSource, TrackFileSource } from './importSource';
import { pairTracks } from './pairTracks';
import { SongIndex, type IndexedSong } from './songIndex';

export interface ImportDraft {
  sources: readonly ImportSource[];
  edits: ItemEdits;
  /** The hashes of the library's tracks whose file is on this device. */
  storedHashes: ReadonlySet<string>;
}

/** An import only fills gaps: it never replaces a song's lyrics, track or cues. */
function findMissingParts(
  song: IndexedSong,
  { lyrics, track }: SourcePair,
  storedHashes: ReadonlySet<string>,
): SongPart[] {
  const facts = track?.file.facts;
  const isFileMissing = !!facts && song.trackHash === facts.hash && !storedHashes.has(facts.hash);
  const hasOtherLyrics = song.body !== undefined && song.body !== lyrics?.body;
  const cueCount = clipCues(lyrics, song.durationMs ?? facts?.durationMs).length;

  const parts: SongPart[] = [];
  if (lyrics && song.body === undefined) parts.push('lyrics');
  if (track && (song.trackHash === undefined || isFileMissing)) parts.push('track');
  if (cueCount > 0 && !song.hasCues && !hasOtherLyrics) parts.push('cues');
  return parts;
}

function getSkipReason(song: IndexedSong, { lyrics, track }: SourcePair): string {
  const hasOtherLyrics = !!lyrics && song.body !== lyrics.body;
  const hasOtherTrack = !!track && song.trackHash !== track.file.facts.hash;
  if (!hasOtherLyrics && !hasOtherTrack) {
    return song.fileName
      ? `The same as “${song.fileName}”.`
      : `Already in your library as “${song.title}”.`;
  }
  const conflict = song.fileName
    ? `“${song.fileName}” has the same title.`
    : `“${song.title}” already has ${hasOtherLyrics ? 'other lyrics' : 'another track'}.`;
  return `${conflict} Change this title to import both.`;
}

function getActionForMatch(
  song: IndexedSong,
  pair: SourcePair,
  storedHashes: ReadonlySet<string>,
): ItemAction {
  const parts = findMissingParts(song, pair, storedHashes);
  return song.id && parts.length > 0
    ? { type: 'update', songId: song.id, songTitle: song.title, parts }
    : { type: 'skip', reason: getSkipReason(song, pair) };
}

/** Decides what each source creates, adds to a library song, or why it is skipped. Sorted by title. */
export function planImport(
  library: Library,
  { sources, edits, storedHashes }: ImportDraft,
): ImportItem[] {
  const songIndex = new SongIndex(library);

  function planItem(source: LyricsSource | TrackFileSource, pair: SourcePair): ImportItem {
    const edit = edits.get(source.id);
    const { title, artist } = edit?.name ?? source;
    const item = { id: source.id, title, artist, ...pair };
    if (edit?.isExcluded)
      return { ...item, action: { type: 'skip', reason: 'You left this out.' } };

    const names = getCandidateNames(source, edit);
    const match = edit?.songId
      ? songIndex.findById(edit.songId)
      : songIndex.findMatch(pair, edit?.songId === null ? [] : names);
    if (match) {
      const action = getActionForMatch(match, pair, storedHashes);
      if (action.type === 'update') songIndex.addParts(match, pair);
      return { ...item, action };
    }

    const uniqueTitle = songIndex.createUniqueTitle({ title, artist });
    songIndex.addSong({ title: uniqueTitle, artist }, pair);
    return { ...item, title: uniqueTitle, action: { type: 'create' } };
  }

  // Of several files for one song the first is imported, so timed and paired lyrics go first.
  const allLyrics = sources
    .filter((source) => source.kind === 'lyrics')
    .sort((first, second) => Math.sign(second.cuesMs.length) - Math.sign(first.cuesMs.length));
  const tracks = sources.filter((source) => source.kind === 'track');
  const tracksByLyricsId = pairTracks(allLyrics, tracks, edits);
  const pairedTracks = new Set(tracksByLyricsId.values());

  return [
    ...allLyrics
      .filter(({ id }) => tracksByLyricsId.has(id))
      .map((lyrics) => planItem(lyrics, { lyrics, track: tracksByLyricsId.get(lyrics.id) })),
    ...allLyrics
      .filter(({ id }) => !tracksByLyricsId.has(id))
      .map((lyrics) => planItem(lyrics, { lyrics })),
    ...tracks
      .filter((track) => !pairedTracks.has(track))
      .map((track) => planItem(track, { track })),
    ...sources
      .filter((source) => source.kind === 'rejected')
      .map(({ id, fileName, reason }): ImportItem => ({
        id,
        title: fileName,
        action: { type: 'skip', reason },
      })),
  ].sort((first, second) => compareNames(first.title, second.title));
}
