import type { Block, PageLine } from './parseLines.ts';
import { isCredit, isLabel, isProse, scoreLine } from './scoreLine.ts';

/** The lines whose nearest multi-line block is `block`: one verse, or a whole song. */
interface Section {
  block: Block;
  /** The nearest ancestor of `block` that also contains other lines. */
  container: Block;
  lines: PageLine[];
  score: number;
}

interface Group {
  sections: Section[];
  score: number;
}

const MIN_LYRICS_SCORE = 4;
const MIN_VERSE_SCORE_PER_LINE = 0.5;

/** Returns the nearest of `block` and its ancestors with more than `lineCount` lines, or the root. */
function findLargerBlock(block: Block, lineCount: number): Block {
  let candidate = block;
  while (candidate.lineCount <= lineCount && candidate.parent) candidate = candidate.parent;
  return candidate;
}

function createSections(lines: readonly PageLine[]): Section[] {
  const sections = new Map<Block, Section>();
  for (const line of lines) {
    const block = findLargerBlock(line.block, 1);
    const section = sections.get(block) ?? {
      block,
      container: findLargerBlock(block, block.lineCount),
      lines: [],
      score: 0,
    };
    section.lines.push(line);
    section.score += scoreLine(line);
    sections.set(block, section);
  }
  return [...sections.values()];
}

/** Returns the highest-scoring group of sections that have the same container and signature. */
function findBestGroup(sections: readonly Section[]): Section[] {
  const groupsByContainer = new Map<Block, Map<string, Group>>();
  let bestGroup: Group = { sections: [], score: 0 };
  for (const section of sections) {
    const groups = groupsByContainer.get(section.container) ?? new Map<string, Group>();
    const group = groups.get(section.block.signature) ?? { sections: [], score: 0 };
    group.sections.push(section);
    group.score += Math.max(section.score, 0);
    groups.set(section.block.signature, group);
    groupsByContainer.set(section.container, groups);
    if (group.score > bestGroup.score) bestGroup = group;
  }
  return bestGroup.score >= MIN_LYRICS_SCORE ? bestGroup.sections : [];
}

/** Removes the items before the first and after the last for which `isKept` is true. */
function trimEnds<Item>(items: readonly Item[], isKept: (item: Item) => boolean): Item[] {
  return items.slice(items.findIndex(isKept), items.findLastIndex(isKept) + 1);
}

function splitIntoVerses(lines: readonly PageLine[]): PageLine[][] {
  const verses: PageLine[][] = [];
  for (const line of lines) {
    const verse = verses.at(-1);
    if (verse && !line.startsVerse) verse.push(line);
    else verses.push([line]);
  }
  return verses;
}

/** Returns the lines of `group` without the titles, captions and credits at either end. */
function trimGroup(group: readonly Section[]): PageLine[] {
  const lines = trimEnds(group, ({ score }) => score >= 0).flatMap((section) => section.lines);
  const sharesBlock = (line: PageLine): boolean => line.block.lineCount > 1;
  const isBodyText = (line: PageLine): boolean =>
    !line.hasLink && !line.isBoilerplate && !isProse(line);
  // Where <br> separates most lines, a line in an element of its own is a caption.
  const isLyric = lines.filter(sharesBlock).length > lines.length / 2 ? sharesBlock : isBodyText;
  const verses = splitIntoVerses(trimEnds(lines, isLyric));
  return trimEnds(verses, (verse) => verse.filter(isCredit).length < verse.length / 2).flat();
}

/** Returns the lines of verses with other markup than `group`, such as an indented chorus. */
function findOtherVerses(group: readonly Section[], sections: readonly Section[]): PageLine[] {
  const isSingleVerse = ({ lines }: Section): boolean =>
    lines.slice(1).every((line) => !line.startsVerse);
  // The sibling of a block that holds a whole song is a translation or a comment, not a verse.
  const containers = new Set(
    group.map((section) => (isSingleVerse(section) ? section.container : section.block)),
  );
  return sections
    .filter(({ container }) => containers.has(container))
    .filter(({ score, lines }) => score / lines.length >= MIN_VERSE_SCORE_PER_LINE)
    .flatMap(({ block, lines }) => lines.filter((line) => line.block === block));
}

/** Returns the lines that have the shape of lyrics: many short phrases in similar elements. */
export function findLyrics(lines: readonly PageLine[]): Set<PageLine> {
  const sections = createSections(lines);
  const group = findBestGroup(sections);
  const lyricLines = new Set(trimGroup(group));
  const otherVerseLines = new Set(findOtherVerses(group, sections));
  const verseBlock = group.length > 1 ? group[0]?.block : undefined;

  const isOneLineVerse = (line: PageLine): boolean =>
    line.block.signature === verseBlock?.signature &&
    line.block.parent === verseBlock.parent &&
    scoreLine(line) >= 0 &&
    !line.hasLink;

  function addAdjacentLines(orderedLines: readonly PageLine[]): void {
    let isAdjacent = false;
    for (const line of orderedLines) {
      if (isAdjacent && (isLabel(line) || otherVerseLines.has(line) || isOneLineVerse(line))) {
        lyricLines.add(line);
      }
      isAdjacent = lyricLines.has(line);
    }
  }

  addAdjacentLines(lines);
  addAdjacentLines(lines.toReversed());
  return lyricLines;
}
