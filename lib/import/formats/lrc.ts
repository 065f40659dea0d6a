import { labelOf } from '@/lib/reading/labels';

import { normalizeLabels } from './ambiguousLabels';
import type { ParsedSong } from './parsedSong';
import { mentionsSection, normalizeLabel } from './sectionLabels';
import { paginateTimedLines, type TimedLine } from './timedPages';

// mm:ss with an optional fraction, which some editors write after a colon or a comma.
const TIME = String.raw`(\d{1,3}):(\d{1,2})(?:[.:,](\d{1,3}))?`;
const TIMESTAMP = new RegExp(String.raw`\[${TIME}\]`, 'g');
const LEADING_TIMESTAMP = new RegExp(String.raw`\s{0,8}\[${TIME}\]`, 'gy');
const WORD_TAG = new RegExp(`<${TIME}>`, 'g');
// A value may hold brackets of its own, as in `[ti:Low Tide [Live]]`.
const LEADING_ID_TAG = /\s{0,8}\[([a-z#_]{1,20}) ?:((?:[^[\]]|\[[^[\]]*\]){0,1000})\]/giy;
const VOICE_PREFIX = /^\s?v\d:/;
/** Instrumental passages are marked by "♪", "..." or no text at all. */
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function getTimesMs(line: string): number[] {
  return [...line.matchAll(LEADING_TIMESTAMP)].map(
    ([, minutes, seconds, fraction = '']) =>
      Number(minutes) * 60_000 + Number(seconds) * 1000 + Number(fraction.padEnd(3, '0')),
  );
}

/** Removes the leading ID tags, with the rest of their line unless it is timed. `[Chorus: Ann]` is a label. */
function removeIdTags(lines: readonly string[]): string[] {
  return lines.flatMap((line) => {
    const rest = line.replace(LEADING_ID_TAG, (tag, name: string) =>
      mentionsSection(name) ? tag : '',
    );
    return rest === line || getTimesMs(rest).length > 0 ? rest : [];
  });
}

function getText(line: string): string {
  const text = line.replace(TIMESTAMP, '').replace(VOICE_PREFIX, '').replace(WORD_TAG, '');
  return WORD_CHARACTER.test(text) ? text.replace(/\s+/g, ' ').trim() : '';
}

/** True if at least half of the lines, apart from ID tags, start with a timestamp. */
export function isLrc(lines: readonly string[]): boolean {
  const contentLines = removeIdTags(lines).filter(Boolean);
  const timedCount = contentLines.filter((line) => getTimesMs(line).length > 0).length;
  return lines.some(Boolean) && timedCount * 2 >= contentLines.length;
}

/** One entry per timestamp, in file order and before the offset. A pause has empty text. */
function readTimedLines(lines: readonly string[]): TimedLine[] {
  const timedLines: TimedLine[] = [];
  let pendingLabels: string[] = [];
  let isAfterBlankLine = false;
  const contentLines = removeIdTags(lines);
  const textsByLine = normalizeLabels(contentLines.map(getText));

  for (const [index, line] of contentLines.entries()) {
    const timesMs = getTimesMs(line).sort((first, second) => first - second);
    const isUntimed = timesMs.length === 0;
    // A section name without a timestamp is never sung.
    const texts = isUntimed ? normalizeLabel(getText(line)) : (textsByLine[index] ?? []);
    const isLabel = labelOf(texts[0] ?? '') !== undefined;
    if (isUntimed && (isLabel || !texts[0])) {
      if (isLabel) pendingLabels.push(...texts);
      isAfterBlankLine = true;
      continue;
    }

    // Untimed words, such as a translation, stay with the line above.
    if (isUntimed) timesMs.push(timedLines.at(-1)?.timeMs ?? 0);
    const startsVerse = !isUntimed && (isLabel || isAfterBlankLine);
    for (const timeMs of timesMs) {
      for (const text of [...pendingLabels, ...texts])
        timedLines.push({ timeMs, text, startsVerse });
      pendingLabels = [];
    }
    isAfterBlankLine = false;
  }
  return timedLines;
}

export function parseLrc(lines: readonly string[]): ParsedSong {
  const tags = new Map<string, string>();
  for (const [, name, value] of lines.flatMap((line) => [...line.matchAll(LEADING_ID_TAG)])) {
    if (name && value?.trim()) tags.set(name.toLowerCase(), value.trim());
  }
  // A positive offset makes the lyrics appear sooner.
  const offsetMs = Number(/^[+-]?\d{1,7}/.exec(tags.get('offset') ?? '')?.[0] ?? 0);
  const timedLines = readTimedLines(lines).map((line) => ({
    ...line,
    timeMs: Math.max(line.timeMs - offsetMs, 0),
  }));
  return { title: tags.get('ti'), artist: tags.get('ar'), ...paginateTimedLines(timedLines) };
}
