import { normalizeName } from '@/lib/library/names';
import { foldText, replacePunctuation } from '@/lib/search/searchText';

/** The key by which names match: case, accents, punctuation and whitespace are ignored. */
export function getNameKey(name: string): string {
  const words = replacePunctuation(foldText(name.replace(/&/g, 'and')), '');
  return words.replace(/\s/g, '') || normalizeName(name);
}

/** True if both artists are known and neither contains the other, as "The Gulls" does "Gulls". */
export function isDifferentArtist(first: string | undefined, second: string | undefined): boolean {
  if (!first || !second) return false;
  const [firstKey, secondKey] = [getNameKey(first), getNameKey(second)];
  return !firstKey.includes(secondKey) && !secondKey.includes(firstKey);
}
