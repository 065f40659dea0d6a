import type { RecordKind, RecordOf } from '@shared/records';

import { memoizeByRecord } from '@/lib/memoizeByRecord';

import { foldText, replacePunctuation } from './searchText';

type NamedRecord = RecordOf<RecordKind>;

function getNames(record: NamedRecord): string {
  if ('artist' in record && record.artist) return `${record.title} ${record.artist}`;
  if ('title' in record) return record.title;
  return 'name' in record ? record.name : record.fileName;
}

/** The names with and without punctuation, so that "!!!", "acdc" and "obladi" all match. */
export const indexNames = memoizeByRecord((record: NamedRecord) => {
  const folded = foldText(getNames(record));
  return `${folded} ${replacePunctuation(folded, '')}`;
});

/** Matches a record whose name (for a song, title and artist) contains every word of `query`. */
export function createNameMatcher(query: string): (record: NamedRecord) => boolean {
  const folded = foldText(query).trim();
  const unpunctuated = replacePunctuation(folded.replace(/\p{Pd}/gu, ' '), '').trim();
  const words = (unpunctuated || folded).split(/\s+/);
  return (record) => words.every((word) => indexNames(record).includes(word));
}
