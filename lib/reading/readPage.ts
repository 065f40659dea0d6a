import { isBlank } from '@shared/pageRanges';

import { lineText, type LyricLine, type LyricPage } from '@/lib/lyrics/pages';

import { isChordLine, tokensOf, withoutInlineChords } from './chords';
import { labelOf } from './labels';
import { wordsOf, type Word } from './words';

export type LineKind = 'sung' | 'label' | 'chords';

export interface ReadLine {
  kind: LineKind;
  words: readonly Word[];
  /** One or more empty lines come before it. */
  opensVerse: boolean;
  rightToLeft: boolean;
  /** Its script stacks marks above and below the letters, so its rows need more height. */
  tall: boolean;
}

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E900}-\u{1E95F}]/u;
// Arabic to Myanmar (the scripts of India, Thai and Tibetan lie between), Khmer and Arabic's forms.
const tallLetter = /[\u0600-\u109F\u1780-\u17FF\uFB50-\uFDFF\uFE70-\uFEFC]/;
// Tabs and stray line ends have no width of their own to measure.
const unmeasurable = /[\t-\r\u0085\u2028\u2029]/g;

function partsOf(line: LyricLine): Partial<Record<LineKind, LyricLine>> {
  const text = lineText(line);
  const label = labelOf(text);
  const chords = isChordLine(text) ? text : label?.chords;
  if (!label && !chords) return { sung: line };
  return {
    label: label && [
      { text: label.name, bold: true, color: line.find((span) => span.color)?.color },
    ],
    chords: chords ? [{ text: tokensOf(chords.replace(/[[\]]/g, ' ')).join('   ') }] : undefined,
  };
}

/** Sorts a page's lines into words to sing, labels and chords, ready to wrap at any size. */
export function readPage(page: LyricPage, hideChords: boolean): ReadLine[] {
  const kinds: LineKind[] = hideChords ? ['label', 'sung'] : ['label', 'chords', 'sung'];
  const lines: ReadLine[] = [];
  let opensVerse = false;

  for (const typed of page) {
    const line = typed.map((span) => ({ ...span, text: span.text.replace(unmeasurable, ' ') }));
    if (isBlank(lineText(line))) {
      opensVerse = true;
      continue;
    }
    const parts = partsOf(line);
    for (const kind of kinds) {
      const part = parts[kind];
      if (!part) continue;
      const text = withoutInlineChords(lineText(part));
      lines.push({
        kind,
        words: wordsOf(part, hideChords),
        opensVerse,
        rightToLeft: rightToLeftLetter.test(/\p{L}/u.exec(text)?.[0] ?? ''),
        tall: tallLetter.test(text),
      });
      opensVerse = false;
    }
  }
  // A blank screen would look like a fault.
  const isAllHidden = lines.length === 0 && page.some((line) => isChordLine(lineText(line)));
  return isAllHidden ? readPage([[{ text: '[Chords hidden]' }]], true) : lines;
}
