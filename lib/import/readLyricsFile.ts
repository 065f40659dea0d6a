import { limits } from '@shared/limits';
import { ensureString } from 'ensure-string';

import { appendNameSuffix } from '@/lib/library/names';
import { explain } from '@/lib/refusal';

import type { ParsedSong } from './formats/parsedSong';
import { parseSongText } from './formats/parseSongText';
import type { LyricsSource, RejectedSource } from './importSource';
import { buildLyricsBody } from './lyricsBody';
import { resolveSongName } from './songName';

/** RTF, PDF, HTML or XML under a text file's name. */
const DOCUMENT_SIGNATURE = /^\s*(?:\{\\rtf|%PDF-|<!doctype|<html|<\?xml)/i;
// NUL padding at the end of a text file is harmless.
const BINARY_CONTENT = /\0[^\0]/;

function formatNote({ key, capo }: ParsedSong): string | undefined {
  const parts = [key && `Key ${key}`, capo && capo !== '0' && `Capo ${capo}`];
  return parts.filter(Boolean).join(' · ').slice(0, limits.noteLength) || undefined;
}

function hasWords({ lines }: ParsedSong): boolean {
  return lines.some((line) => /[\p{L}\p{N}]/u.test(line));
}

/** One source for each song in the file, or a rejection with its reason. Never throws. */
export function readLyricsFile(
  bytes: Uint8Array,
  fileName: string,
  createId: () => string,
): (LyricsSource | RejectedSource)[] {
  const createRejection = (reason: string): RejectedSource => ({
    kind: 'rejected',
    id: createId(),
    fileName,
    reason,
  });

  const text = ensureString(bytes);
  if (BINARY_CONTENT.test(text) || DOCUMENT_SIGNATURE.test(text)) {
    return [
      createRejection(
        'This is not plain text, despite its name. Save it again as plain text (UTF-8).',
      ),
    ];
  }
  const songs = parseSongText(text, fileName).filter((song) => song.title || hasWords(song));
  if (songs.length === 0) return [createRejection('There are no lyrics in this file.')];

  return songs.map((song, index) => {
    const { title, artist } = resolveSongName(song, fileName);
    if (!hasWords(song)) return createRejection(`There are no lyrics for “${title}” in this file.`);
    try {
      return {
        kind: 'lyrics',
        id: createId(),
        fileName,
        title: song.title || index === 0 ? title : appendNameSuffix('song', title, `${index + 1}`),
        artist,
        note: formatNote(song),
        cuesMs: song.cuesMs ?? [],
        ...buildLyricsBody(song),
      };
    } catch (error) {
      return createRejection(explain(error));
    }
  });
}
