import dayjs from 'dayjs';

/** `countOf(1, 'song')` is "1 song"; `countOf(3, 'song')` is "3 songs". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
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
