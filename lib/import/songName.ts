import { limits } from '@shared/limits';
import { songSchema } from '@shared/records';

import { getNameKey } from './nameKey';
import { parseFileName, type SongName } from './parseFileName';

/** What rippers, recorders and templates write into a field that nobody filled in. */
const PLACEHOLDER = /^(?:unknown(?: artist| title)?|untitled|no artist|(?:audio )?track ?\d+)$/i;

function cleanField(value = ''): string | undefined {
  // The title and the artist have one length limit and one cleaning rule.
  const text = songSchema.shape.artist.parse(value.trim().slice(0, limits.artistLength));
  return text && !PLACEHOLDER.test(text) ? text : undefined;
}

/** Takes the title and the artist from the file's own `fields`, else from `fileName`. */
export function resolveSongName(fields: Partial<SongName>, fileName: string): SongName {
  const parsed = parseFileName(fileName.replace(/\p{Cc}/gu, ' '));
  const title = cleanField(fields.title) ?? parsed.title;
  const isTitleFirst = !!parsed.artist && getNameKey(parsed.artist) === getNameKey(title);
  return {
    title,
    artist: cleanField(fields.artist) ?? (isTitleFirst ? parsed.title : parsed.artist),
  };
}
