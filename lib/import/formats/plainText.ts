import { getNameKey } from '../nameKey';
import type { SongName } from '../parseFileName';
import { collectFields, hasAmbiguousName, parseField } from './headerFields';
import { isTitleCase, matchFileName } from './headings';
import { normalizeLines } from './normalizeLines';
import type { ParsedSong, SongFields } from './parsedSong';
import { dropLeadingBlankLines } from './splitLines';

/** Fields such as `Capo 2` are recognised in this many lines from the top. */
const HEADER_LINE_COUNT = 16;
const MAX_HEADING_LENGTH = 160;
const BYLINE = /^by (\p{Lu}.*)$/u;

interface Heading extends SongFields {
  lineCount: number;
}

function isUnderline(line: string, title: string): boolean {
  return (
    /^={3,}$/.test(line) || (/^-{4,}$/.test(line) && Math.abs(line.length - title.length) <= 2)
  );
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
  const bylineArtist = isTitleCase(second) ? BYLINE.exec(second)?.[1] : undefined;
  const artist = isFileArtist ? second : bylineArtist;
  if (matched && artist && !third) return { ...fields, artist, lineCount: 2 };
  return matched && !second ? { ...fields, lineCount: 1 } : { lineCount: 0 };
}

/**
 * Parses lyrics with or without chords, which may be inline or above the words.
 * Without `fileName`, the first line is never taken for a heading.
 */
export function parsePlainText(lines: readonly string[], fileName?: SongName): ParsedSong {
  const isFieldShaped = (line: string, index: number): boolean =>
    index < HEADER_LINE_COUNT && !!parseField(line);
  const otherLines = dropLeadingBlankLines(
    lines.filter((line, index) => !isFieldShaped(line, index)),
  );
  const { lineCount, ...heading } = fileName
    ? parseHeading(otherLines, fileName)
    : { lineCount: 0 };

  const textIndexes = lines.flatMap((line, index) =>
    line && !isFieldShaped(line, index) ? index : [],
  );
  const bodyIndex = textIndexes[lineCount] ?? lines.length;
  const isField = (line: string, index: number): boolean =>
    isFieldShaped(line, index) && (index < bodyIndex || !hasAmbiguousName(line));
  return {
    ...heading,
    ...collectFields(lines.filter(isField)),
    lines: normalizeLines(
      lines.filter((line, index) => index >= bodyIndex && !isField(line, index)),
    ),
  };
}
