import { limits } from '@shared/limits';
import { pageRanges } from '@shared/pageRanges';

import { countOf } from '@/lib/format';
import { documentFromPlainText } from '@/lib/lyrics/plainText';
import { splitAtVerses } from '@/lib/lyrics/splitAtVerses';
import { Refusal } from '@/lib/refusal';

import { countCharacters, type ParsedSong } from './formats/parsedSong';

function checkLimit(count: number, limit: number, unit: string): void {
  if (count <= limit) return;
  throw new Refusal(
    `This has ${countOf(count, unit)}, and a song can have ${countOf(limit, unit)}. Split it into one file for each song.`,
  );
}

/** Breaks pages at explicit marks, else at verses. Throws a `Refusal` if a lyrics limit is exceeded. */
export function buildLyricsBody({ lines, cuesMs }: ParsedSong): {
  body: string;
  pageCount: number;
} {
  const singleSpaced = lines.filter((line, index) => line || lines[index - 1]);
  checkLimit(countCharacters(singleSpaced), limits.lyricsCharacters, 'character');

  const document = documentFromPlainText(singleSpaced.join('\n').trim());
  const isPaginated = cuesMs !== undefined || pageRanges(document.content).length > 1;
  const content = isPaginated ? document.content : splitAtVerses(document.content);
  const pageCount = pageRanges(content).length;
  checkLimit(pageCount, limits.lyricsPages, 'page');
  return { body: JSON.stringify({ ...document, content }), pageCount };
}
