import type { Song } from '@shared/records';

import { countOf, formatGigDate, formatNameList } from '@/lib/format';
import type { Library } from '@/lib/library/library';
import { pagesOf } from '@/lib/lyrics/pages';
import { findMatchedLine } from '@/lib/search/recordSearch';
import { summariseSet } from '@/lib/setlist/summary';

import { findLinkedNames, type FileItem } from './links';

const MAX_NAME_COUNT = 1;

function joinParts(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeSong(library: Library, song: Song): string {
  const attachments = joinParts([
    library.get('audio', song.audioFileId) && 'Track',
    library.get('lyrics', song.lyricsId) && 'Lyrics',
    library.get('autoturn', song.autoTurnId) && 'Cues',
  ]);
  return joinParts([song.artist, attachments || 'No track or lyrics']);
}

/** What the item holds, such as "3 pages". Empty once it is deleted. */
export function describeContents(library: Library, { kind, id }: FileItem): string {
  switch (kind) {
    case 'song': {
      const song = library.get(kind, id);
      return song ? describeSong(library, song) : '';
    }
    case 'lyrics': {
      const lyrics = library.get(kind, id);
      return lyrics ? countOf(pagesOf(lyrics.body).length, 'page') : '';
    }
    case 'setlist': {
      const setlist = library.get(kind, id);
      const gigDate = setlist?.gigDate && formatGigDate(setlist.gigDate);
      return setlist ? joinParts([summariseSet(library, setlist.songIds), gigDate]) : '';
    }
    case 'autoturn': {
      const autoTurn = library.get(kind, id);
      return autoTurn ? countOf(autoTurn.cuesMs.length, 'cue') : '';
    }
  }
}

/** What uses the item, such as "In “Friday”". Empty for a setlist, which nothing links to. */
export function describeUsage(library: Library, item: FileItem): string {
  if (item.kind === 'setlist') return '';
  if (item.kind === 'song') {
    const setlistNames = formatNameList(findLinkedNames(library, item, 'setlist'), MAX_NAME_COUNT);
    return setlistNames ? `In ${setlistNames}` : 'Not in a setlist';
  }
  const songNames = formatNameList(findLinkedNames(library, item, 'song'), MAX_NAME_COUNT);
  return songNames ? `Used by ${songNames}` : 'Not linked to a song';
}

/** The quoted lyric line that `query` matches; undefined when the item matches by name. */
export function describeMatch(
  library: Library,
  { kind, id }: FileItem,
  query: string,
): string | undefined {
  const record = library.get(kind, id);
  const lyrics = library.get('lyrics', kind === 'song' ? library.get(kind, id)?.lyricsId : id);
  const line = record && lyrics && findMatchedLine(record, lyrics, query);
  return line ? `“${line}”` : undefined;
}
