import { keyLabel, reservedAs } from './keyNames';
import type { KeyReport } from './pedal';
import { actionLabel } from './pedalWords';

export const KEY_LOG_LENGTH = 4;

export interface LoggedKey {
  id: number;
  label: string;
  /** Its action, or why it had none. */
  result: string;
  report: KeyReport;
}

const reservedResults = { media: 'Ignored: media key', system: 'Ignored: system key' };

function resultOf(report: KeyReport): string {
  switch (report.outcome) {
    case 'acted':
      return actionLabel(report.action);
    case 'bounce':
      return `Ignored: repeat after ${report.afterMs} ms`;
    case 'held':
      return 'Held down: counts once';
    case 'shortcut':
      return 'Ignored: shortcut';
    case 'unmapped': {
      const reserved = reservedAs(report.key);
      return reserved ? reservedResults[reserved] : actionLabel(undefined);
    }
  }
}

/** The key tester's lines, newest first. */
export function logKey(log: readonly LoggedKey[], report: KeyReport): LoggedKey[] {
  const id = (log[0]?.id ?? 0) + 1;
  const line = { id, label: keyLabel(report.key), result: resultOf(report), report };
  return [line, ...log].slice(0, KEY_LOG_LENGTH);
}
