import type { Lyrics, RecordKind, RecordOf } from '@shared/records';

import { createLyricMatcher } from './lyricSearch';
import { createNameMatcher } from './nameSearch';

/**
 * The records that match `query` by name, followed by those that match by a lyric line. Each group
 * keeps the order of `records`. Case, accents and punctuation are ignored.
 */
export function searchRecords<Item extends RecordOf<RecordKind>>(
  records: readonly Item[],
  query: string,
  getLyrics?: (record: Item) => Lyrics | undefined,
): readonly Item[] {
  if (query.trim() === '') return records;
  const matchesName = createNameMatcher(query);
  const lyricMatcher = createLyricMatcher(query);
  const nameMatches: Item[] = [];
  const lineMatches: Item[] = [];
  for (const record of records) {
    const lyrics = getLyrics?.(record);
    if (matchesName(record)) nameMatches.push(record);
    else if (lyrics && lyricMatcher.matches(lyrics)) lineMatches.push(record);
  }
  return nameMatches.concat(lineMatches);
}

/** The line of `lyrics` that `query` matches; undefined when `record` already matches by name. */
export function findMatchedLine(
  record: RecordOf<RecordKind>,
  lyrics: Lyrics,
  query: string,
): string | undefined {
  return createNameMatcher(query)(record) ? undefined : createLyricMatcher(query).findLine(lyrics);
}
