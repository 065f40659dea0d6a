import { PAGE_BREAK, type ParsedSong } from './parsedSong';

export interface TimedLine {
  timeMs: number;
  /** Empty for a pause. */
  text: string;
  startsVerse: boolean;
}

/** The lines that share a time, such as a line and its translation. A page never divides them. */
interface LineGroup {
  timeMs: number;
  /** The time since the previous group; 0 for the first. */
  gapMs: number;
  texts: string[];
  startsVerse: boolean;
}

/** The Auto-turn editor shows cues in tenths of a second. */
const CUE_RESOLUTION_MS = 100;
const CUE_LEAD_MS = 800;
/** The largest share of a page's last line that the lead may cut off. */
const MAX_LEAD_FRACTION = 0.25;
/** A gap of this many median gaps is an instrumental break. */
const BREAK_GAP_RATIO = 2.5;
const MIN_VERSE_LINE_COUNT = 2;
const MAX_VERSE_LINE_COUNT = 6;
const PAGE_LINE_COUNT = 4;

function roundDown(timeMs: number): number {
  return Math.floor(timeMs / CUE_RESOLUTION_MS) * CUE_RESOLUTION_MS;
}

function groupByTime(lines: readonly TimedLine[]): LineGroup[] {
  const groups: LineGroup[] = [];
  let isAfterPause = false;
  for (const line of [...lines].sort((first, second) => first.timeMs - second.timeMs)) {
    const timeMs = roundDown(line.timeMs);
    const previous = groups.at(-1);
    if (line.text && previous?.timeMs === timeMs) {
      previous.texts.push(line.text);
    } else if (line.text) {
      const gapMs = timeMs - (previous?.timeMs ?? timeMs);
      groups.push({
        timeMs,
        gapMs,
        texts: [line.text],
        startsVerse: line.startsVerse || isAfterPause,
      });
    }
    isAfterPause = !line.text;
  }
  return groups;
}

function splitVerses(groups: readonly LineGroup[]): LineGroup[][] {
  const gapsMs = groups.map(({ gapMs }) => gapMs).sort((first, second) => first - second);
  const medianGapMs = gapsMs[Math.floor(gapsMs.length / 2)] ?? 0;
  // Some editors write a pause after every line, which says nothing about verses.
  const hasVerseMarks =
    groups.slice(1).filter((group) => group.startsVerse).length * 2 <= groups.length;

  const verses: LineGroup[][] = [];
  for (const group of groups) {
    const verse = verses.at(-1);
    const isBreak = group.gapMs > medianGapMs * BREAK_GAP_RATIO;
    const isMarked = hasVerseMarks && group.startsVerse;
    if (!verse || isBreak || (isMarked && verse.length >= MIN_VERSE_LINE_COUNT))
      verses.push([group]);
    else verse.push(group);
  }
  return verses;
}

/** Divides a long verse into pages of nearly equal length. */
function splitPages(verse: LineGroup[]): LineGroup[][] {
  if (verse.length <= MAX_VERSE_LINE_COUNT) return [verse];
  const pageCount = Math.ceil(verse.length / PAGE_LINE_COUNT);
  const getStartIndex = (pageIndex: number): number =>
    Math.ceil((pageIndex * verse.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    verse.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}

/** Always later than the previous group's time, so cues increase strictly. */
function getCueMs({ timeMs, gapMs }: LineGroup): number {
  return timeMs - roundDown(Math.min(CUE_LEAD_MS, gapMs * MAX_LEAD_FRACTION));
}

/** Sorts `timedLines` into pages, with a cue shortly before the first line of each later page. */
export function paginateTimedLines(
  timedLines: readonly TimedLine[],
): Pick<ParsedSong, 'lines' | 'cuesMs'> {
  const pages = splitVerses(groupByTime(timedLines)).flatMap(splitPages);
  return {
    lines: pages.flatMap((page) => [PAGE_BREAK, ...page.flatMap(({ texts }) => texts)]).slice(1),
    cuesMs: pages.slice(1).flatMap(([firstGroup]) => (firstGroup ? getCueMs(firstGroup) : [])),
  };
}
