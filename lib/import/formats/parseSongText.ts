import { parseFileName } from '../parseFileName';
import { isChordPro, parseChordPro } from './chordPro';
import { isLrc, parseLrc } from './lrc';
import { isOnSong, parseOnSong } from './onSong';
import type { ParsedSong } from './parsedSong';
import { parsePlainText } from './plainText';
import { dropLeadingBlankLines, splitLines } from './splitLines';

/** Detects the format from `text` and parses its songs. `fileName` only helps to spot a heading. */
export function parseSongText(text: string, fileName: string): ParsedSong[] {
  const file = {
    songName: parseFileName(fileName),
    hasOnSongExtension: /\.onsong$/i.test(fileName),
  };

  function parseText(lines: readonly string[], knownTitle?: string): ParsedSong {
    const content = dropLeadingBlankLines(lines);
    return !knownTitle && isOnSong(content, file)
      ? parseOnSong(content, file)
      : parsePlainText(content, knownTitle ? undefined : file.songName);
  }

  const lines = splitLines(text);
  if (isLrc(lines)) return [parseLrc(lines)];
  return isChordPro(lines) ? parseChordPro(lines, parseText) : [parseText(lines)];
}
