import { titleOfFile } from '@/lib/song/titleOfFile';

export interface SongName {
  title: string;
  artist?: string;
}

// "03 ", "1-03 ", "3. " or "12 - ". A bare number belongs to the title, as in "99 Steps".
const TRACK_NUMBER = /^(?:\d-\d\d[ .]|0\d{1,2}[ .)-]|\d{1,2}(?:[.)](?!\d)| [-–—] ))[ \-–—]*/;
const SEGMENT_SEPARATOR = / [-–—] /;
const FILE_ROLE = 'backing track|backing|karaoke version|karaoke|lyrics|chords';
const DELIMITED_FILE_ROLE = `${FILE_ROLE}|instrumental|playback|click track|click|track|bt|copy`;
const FILE_ROLE_SUFFIX = new RegExp(
  String.raw`(?: [-–—] (?:${DELIMITED_FILE_ROLE})| ?[([](?:${DELIMITED_FILE_ROLE})[)\]]|[ -](?:${FILE_ROLE}))$`,
  'i',
);

/** Parses a name such as `03 - Artist - Title (backing track).mp3`. Only the title is required. */
export function parseFileName(fileName: string): SongName {
  // macOS stores file names decomposed.
  const stem = titleOfFile(fileName.normalize('NFC'));
  const name = stem.replace(TRACK_NUMBER, '').replace(FILE_ROLE_SUFFIX, '') || stem || 'Untitled';
  const [artist, ...titleSegments] = name.split(SEGMENT_SEPARATOR);
  return titleSegments.length > 0 ? { title: titleSegments.join(' - '), artist } : { title: name };
}
