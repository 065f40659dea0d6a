import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** The smallest step that a cue time shows. */
export const TENTH_MS = 100;

// Minutes, seconds and their fraction. A digit must open the time and follow its colon.
const TYPED_TIME = /^(?=[.,]?\d)(?:(\d{1,4}):(?=\d))?(\d{0,5})(?:[.,](\d{0,3}))?\s*s?$/;

/** A time as mm:ss.s, cut like a stopwatch: `formatCueTime(65390)` is `01:05.3`. */
export function formatCueTime(ms: number): string {
  const time = dayjs.duration(Math.floor(ms));
  const minutes = String(Math.floor(time.asMinutes())).padStart(2, '0');
  return `${minutes}:${time.format('ss.SSS').slice(0, 4)}`;
}

/** Milliseconds from `1:05`, `01:05.3`, `1:05,3` or `65`; undefined for anything else. */
export function parseCueTime(text: string): number | undefined {
  const [, minutes, seconds, fraction = ''] = TYPED_TIME.exec(text.trim()) ?? [];
  if (seconds === undefined || (minutes !== undefined && Number(seconds) > 59)) return undefined;
  return (Number(minutes ?? 0) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));
}
