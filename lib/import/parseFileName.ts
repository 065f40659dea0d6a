import { titleOfFile } from '@/lib/song/titleOfFile';

export interface SongName {
  title: string;
  artist?: string;
}

// "03 ", "1-03 ", "3. " or "12 - ". A bare number belongs to the title, as in "99 Steps".
const TRACK_NUMBER = /^(?:\d-\d\d[ .]|0\d{1,2}[ .)-]|\d{1,3}(?:[.)](?!\d)| [-–—] ))[ \-–—]*/;
const SEGMENT_SEPARATOR = / [-–—] /;
const FILE_ROLE = 'backing track|backing|karaoke version|karaoke|lyrics|chords';
const DELIMITED_FILE_ROLE = `${FILE_ROLE}|instrumental|playback|click track|click|track|bt|no vocals?`;
const FILE_ROLE_SUFFIX = new RegExp(
  String.raw`(?: [-–—] (?:${DELIMITED_FILE_ROLE})| ?[([](?:${DELIMITED_FILE_ROLE})[)\]]|[ -](?:${FILE_ROLE}))$`,
  'i',
);
/** What Explorer and Finder append to a duplicate. */
const COPY_SUFFIX = /(?: - [Cc]opy(?: \(\d+\))?| copy(?: \d+)?| ?\([Cc]opy\))$/;
/** Notepad saves "Home.lrc" as "Home.lrc.txt". */
const INNER_EXTENSION = /\.(?:txt|cho|chopro|chordpro|onsong|lrc|mp3|m4a)$/i;
/** A last segment that names a version or a key, and so is not the title of `Artist - Title`. */
const VERSION_SUFFIX =
  / [-–—] (?:live|acoustic|demo|reprise|radio edit|(?:\d{4} )?remaster(?:ed)?(?: \d{4})?|\w+ version|v\d+|(?:in |key (?:of )?)?[A-G][#b]?m?)$/i;
/** The album and track number of `Artist - Album - 03 - Title`. */
const INNER_TRACK_NUMBER = /^(?:.* - )?\d\d - /;

/** An alternative reading of `title`, in which a leading number is a track number. */
export function removeBareNumber(title: string): string {
  return title.replace(/^\d{1,3}[ -]/, '');
}

export function removeVersionSuffix(title: string): string {
  return title.replace(VERSION_SUFFIX, '');
}

/** Parses a name such as `03 - Artist - Title (backing track).mp3`. Only the title is required. */
export function parseFileName(fileName: string): SongName {
  // macOS stores file names decomposed.
  const stem = titleOfFile(fileName.normalize('NFC'))
    .replace(COPY_SUFFIX, '')
    .replace(INNER_EXTENSION, '');
  const name = stem.replace(TRACK_NUMBER, '').replace(FILE_ROLE_SUFFIX, '') || stem || 'Untitled';
  if (!SEGMENT_SEPARATOR.test(removeVersionSuffix(name))) return { title: name };
  const [artist, ...titleSegments] = name.split(SEGMENT_SEPARATOR);
  return { title: titleSegments.join(' - ').replace(INNER_TRACK_NUMBER, ''), artist };
}
