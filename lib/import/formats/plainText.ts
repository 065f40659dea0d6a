import { getNameKey } from '../nameKey';
import type { SongName } from '../parseFileName';
import { collectFields, parseField } from './headerFields';
import { normalizeLines } from './normalizeLines';
import type { ParsedSong, SongFields } from './parsedSong';
import { dropLeadingBlankLines } from './splitLines';

/** Fields such as `Capo 2` are recognised in this many lines from the top. */
const HEADER_LINE_COUNT = 16;
const MAX_HEADING_LENGTH = 160;
const SHEET_SUFFIX = / (?:chords|lyrics)$/i;
const BYLINE = /^by (\p{Lu}.*)$/u;

interface Heading extends SongFields {
  lineCount: number;
}

function isUnderline(line: string, title: string): boolean {
  return (
    /^={3,}$/.test(line) || (/^-{4,}$/.test(line) && Math.abs(line.length - title.length) <= 2)
  );
}

/** Parses `Title`, `Artist - Title` or `Title by Artist`, if the title is the file name's. */
function matchFileName(line: string, fileName: SongName): SongFields | undefined {
  const isTitle = (text: string): boolean =>
    getNameKey(text.replace(SHEET_SUFFIX, '')) === getNameKey(fileName.title);
  if (isTitle(line)) return { title: line.replace(SHEET_SUFFIX, '') };
  const [first = '', second, ...rest] = line.split(/ (?:[-–—]|by) /);
  if (!second || rest.length > 0) return undefined;
  if (isTitle(first)) return { title: first, artist: second };
  return isTitle(second) ? { title: second, artist: first } : undefined;
}

/** The first line is a heading only on clear evidence, since a wrong guess would drop a sung line. */
function parseHeading(lines: readonly string[], fileName: SongName): Heading {
  const [first = '', second = '', third = ''] = lines.slice(0, 3).map((line) => line.trim());
  const hasBody = lines.slice(2).some(Boolean);
  if (!hasBody || first.length > MAX_HEADING_LENGTH) return { lineCount: 0 };

  const matched = matchFileName(first, fileName);
  const fields = matched ?? { title: first };
  if (isUnderline(second, first)) return { ...fields, lineCount: 2 };

  const isFileArtist = !!fileName.artist && getNameKey(second) === getNameKey(fileName.artist);
  const artist = isFileArtist ? second : BYLINE.exec(second)?.[1];
  if (matched && artist && !third) return { ...fields, artist, lineCount: 2 };
  return matched && !second ? { ...fields, lineCount: 1 } : { lineCount: 0 };
}

/**
 * Parses lyrics with or without chords, which may be inline or above the words.
 * Without `fileName`, the first line is never taken for a heading.
 */
export function parsePlainText(lines: readonly string[], fileName?: SongName): ParsedSong {
  const fields = collectFields(lines.slice(0, HEADER_LINE_COUNT));
  const otherLines = lines.filter((line, index) => index >= HEADER_LINE_COUNT || !parseField(line));
  const content = dropLeadingBlankLines(otherLines);
  const { lineCount, ...heading } = fileName ? parseHeading(content, fileName) : { lineCount: 0 };
  return { ...heading, ...fields, lines: normalizeLines(content.slice(lineCount)) };
}
