import dayjs from 'dayjs';

/** `countOf(1, 'song')` is "1 song"; `countOf(3, 'song')` is "3 songs". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns “A”, “B” and “C”. Names past `maxCount` are counted: “A”, “B” and 3 more. */
export function formatNameList(names: readonly string[], maxCount: number): string {
  const parts = names.slice(0, maxCount).map((name) => `“${name}”`);
  if (names.length > maxCount) parts.push(`${names.length - maxCount} more`);
  // Hermes has no Intl.ListFormat.
  const lastPart = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

/** A track's length: 222,000 ms is "3:42". */
export function formatLength(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "2027-01-15" is "Fri 15 Jan 2027" in every time zone. */
export function formatGigDate(gigDate: string): string {
  return dayjs(gigDate).format('ddd D MMM YYYY');
}
