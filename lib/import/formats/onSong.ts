import { inlineChords } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';

import type { SongName } from '../parseFileName';
import { normalizeLabels } from './ambiguousLabels';
import { isBareChordLine } from './chordLines';
import { collectFields, hasAmbiguousName, parseField } from './headerFields';
import { isTitleCase, matchFileName } from './headings';
import { normalizeLines } from './normalizeLines';
import type { ParsedSong } from './parsedSong';
import { formatLabel, normalizeLabel } from './sectionLabels';
import { dropLeadingBlankLines } from './splitLines';

const METADATA_TAG = /^\p{L}[\p{L} #()]{0,30}:/u;
const SECTION_LABEL = /^\p{L}[^\s:[\]]{0,20}(?: [^\s:[\]]{1,20}){0,2} ?:$/u;
const OPENING_LABEL = /^(?:intro|verse ?1?) ?:$/i;
/** Bold, italic, both, monospaced, text colour and highlight. */
const LINE_STYLE = /^(?:[*/!`]|\.(?!\.)|[&>]#?\w{1,12}:)(?=[\p{L}[])/u;

interface Sections {
  /** The untagged lines that open the file: the title, then the artist. */
  nameLines: string[];
  tagLines: string[];
  bodyLines: string[];
}

/** What a file's name says about its content. */
interface FileHints {
  songName: SongName;
  hasOnSongExtension: boolean;
}

function isBodyLine(line: string): boolean {
  const [normalized = ''] = normalizeLabel(line);
  return (
    !parseField(line) &&
    (!line || !!labelOf(normalized) || isBareChordLine(line) || inlineChords(line).length > 0)
  );
}

function isTagLine(line: string): boolean {
  return !!parseField(line) || METADATA_TAG.test(line);
}

function splitSections(lines: readonly string[]): Sections {
  const header = lines.slice(0, Math.max(lines.findIndex(isBodyLine), 0));
  // The title may contain a colon, so only a known field counts as a tag on the first line.
  const isTag = (line: string, index: number): boolean =>
    index === 0 ? !!parseField(line) : isTagLine(line);
  return {
    nameLines: header.filter((line, index) => !isTag(line, index)),
    tagLines: header.filter(isTag),
    bodyLines: lines.slice(header.length),
  };
}

/** True if `lines` open with a title and an optional artist, followed by tags or the first section. */
export function isOnSong(lines: readonly string[], file: FileHints): boolean {
  const { nameLines, tagLines, bodyLines } = splitSections(lines);
  if (nameLines.length === 0) return collectFields(tagLines).title !== undefined;
  if (nameLines.length > 2 || nameLines.some((line, index) => line !== lines[index])) return false;
  if (file.hasOnSongExtension) return true;

  // A wrong guess would turn sung lines into the title and the artist.
  const [title = '', artist] = nameLines;
  const hasTitle = !!matchFileName(title, file.songName) || isTitleCase(title);
  if (!hasTitle || (artist && !isTitleCase(artist))) return false;
  return (
    tagLines.some((line) => parseField(line) && !hasAmbiguousName(line)) ||
    OPENING_LABEL.test(bodyLines.find(Boolean) ?? '')
  );
}

export function parseOnSong(lines: readonly string[], file: FileHints): ParsedSong {
  const { nameLines, tagLines, bodyLines } = splitSections(lines);
  const [title, artist] = nameLines;
  // Tags can continue after a blank line.
  const contentIndex = Math.max(
    bodyLines.findIndex((line) => line && !parseField(line)),
    0,
  );
  // An unknown tag may be a singer's line, such as "Ann: Row me home", unless the first label follows.
  const [firstLine = ''] = normalizeLabels(bodyLines.slice(contentIndex)).flat();
  const isMetadataOnly = file.hasOnSongExtension || !!labelOf(firstLine);
  const sungLines = isMetadataOnly ? [] : tagLines.filter((line) => !parseField(line));
  const content = [...sungLines, '', ...bodyLines.slice(contentIndex)].map((line, index, all) => {
    const isLabel = !all[index - 1] && SECTION_LABEL.test(line);
    return isLabel ? formatLabel(line) : line.replace(LINE_STYLE, '');
  });
  return {
    title,
    artist: artist?.replace(/^by /i, ''),
    ...(title && matchFileName(title, file.songName)),
    ...collectFields([...tagLines, ...bodyLines.slice(0, contentIndex)]),
    lines: normalizeLines(dropLeadingBlankLines(content)),
  };
}
