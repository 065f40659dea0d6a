import { labelOf } from '@/lib/reading/labels';

import { bracketChords, isBareChordLine } from './chordLines';

const SECTION_NAME =
  '(?:(?:pre|post)[- ]?)?chorus|verse|bridge|intro|outro|interlude|instrumental|solo|coda|refrain|middle (?:8|eight)|couplet|strophe|verso|coro|estribillo|puente|refrão|ritornello|refrein|refräng|refren';
/** These could be a whole sung line, so they need a colon or a number. */
const AMBIGUOUS_SECTION_NAME = 'tag|ending|end|break|hook|riff|turnaround|vamp|pont|ponte|vers';
const QUALIFIER = String.raw`(?:repeat|final|last|first|second|third|guitar|piano|\d(?:st|nd|rd|th|\.)) `;
const NUMBER = String.raw` ?\d{1,2}[a-c]?| (?:one|two|three|four|five|[IV]{1,3})`;
const REPEAT_COUNT = String.raw` (?:[x×] ?\d|\d ?[x×]|\((?:[x×] ?\d|\d ?[x×])\))`;
const LABEL = String.raw`(?:${QUALIFIER})?(?:${SECTION_NAME}|(?:${AMBIGUOUS_SECTION_NAME})(?= ?[:\d]))(?:${NUMBER})?(?:${REPEAT_COUNT})?`;
const REMARK = String.raw` \([^()]{1,40}\)`;

const LABEL_LINE = new RegExp(
  `^[(*#<_ -]{0,4}(${LABEL}(?: ?/ ?${LABEL}){0,2}(?:${REMARK})?)[)*>_:. -]{0,4}$`,
  'i',
);
const LABEL_PREFIX = new RegExp(String.raw`^(?:(${LABEL}) ?:|\[(${LABEL})\]:?)(.+)$`, 'i');
const SECTION_MENTION = new RegExp(
  String.raw`\b(?:${SECTION_NAME}|${AMBIGUOUS_SECTION_NAME})\d?\b`,
  'i',
);

export function mentionsSection(text: string): boolean {
  return SECTION_MENTION.test(text);
}

/** `Verse 1:` becomes `[Verse 1]`. */
export function formatLabel(name: string): string {
  return `[${name.replace(/[[\]]/g, '').trim().replace(/ ?:$/, '')}]`;
}

/** Rewrites a label such as `CHORUS` or `Intro: G D` in brackets. Words after it get their own line. */
export function normalizeLabel(line: string): string[] {
  const text = line.trim().replace(/\s+/g, ' ');
  const name = LABEL_LINE.exec(text)?.[1];
  if (name) return [formatLabel(name)];

  const [, colonName, bracketedName, suffix = ''] = LABEL_PREFIX.exec(text) ?? [];
  const prefixName = colonName ?? bracketedName;
  if (!prefixName) return [line];
  const label = formatLabel(prefixName);
  const rest = suffix.trim();
  const labelLine = `${label} ${isBareChordLine(rest) ? bracketChords(rest) : rest}`;
  return labelOf(labelLine) ? [labelLine] : [label, rest];
}
