import { getNameKey } from '../nameKey';
import { removeBareNumber, type SongName } from '../parseFileName';
import type { SongFields } from './parsedSong';

const SHEET_SUFFIX = / (?:chords|lyrics)$/i;
/** Title case leaves only short words, such as "of" and "the", in lower case, and never the last. */
const SENTENCE_CASE_WORD = /(?:^|\s)\p{Ll}(?:\p{L}{3}|\S*$)/u;

/** True if `text` is capitalised like a name ("Lady of the Lake") and not like a sung line. */
export function isTitleCase(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text) && !SENTENCE_CASE_WORD.test(text);
}

/** Parses `Title`, `Artist - Title` or `Title by Artist`, if the title is the file name's. */
export function matchFileName(line: string, fileName: SongName): SongFields | undefined {
  const titleKeys = [fileName.title, removeBareNumber(fileName.title)].map(getNameKey);
  const isTitle = (text: string): boolean => titleKeys.includes(getNameKey(text));
  const removeSuffix = (text: string): string => text.replace(SHEET_SUFFIX, '');
  if (isTitle(removeSuffix(line))) return { title: removeSuffix(line) };
  const [first = '', second, ...rest] = line.split(/ (?:[-–—]|by) /).map(removeSuffix);
  if (!second || rest.length > 0) return undefined;
  if (isTitle(first)) return { title: first, artist: second };
  return isTitle(second) ? { title: second, artist: first } : undefined;
}
