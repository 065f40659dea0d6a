import { Parser } from 'htmlparser2';

import { isBlank } from '../_shared/pageRanges.ts';
import { PageError } from './pageError.ts';
import type { PageContent } from './readResponse.ts';

/** A block-level element. */
export interface Block {
  /** The tag name and class attribute, which elements with the same purpose share. */
  signature: string;
  parent: Block | undefined;
  /** Includes the lines of descendants. */
  lineCount: number;
}

/** A non-blank line of text. */
export interface PageLine {
  text: string;
  block: Block;
  startsVerse: boolean;
  /** The text of a link starts on this line. */
  hasLink: boolean;
  /** The line is in a heading, a control or a navigation landmark. */
  isBoilerplate: boolean;
}

interface OpenElement {
  block: Block;
  firstLineIndex: number;
  /** The element is bold and precedes all text on its line. */
  isBoldOpening: boolean;
  isSkipped: boolean;
  isPreformatted: boolean;
  isBoilerplate: boolean;
  /** The index of the line on which the enclosing link starts. */
  linkLineIndex: number | undefined;
}

const createTagSet = (names: string): Set<string> => new Set(names.split(/\s+/));

const BLOCK_TAGS = createTagSet(`address article aside blockquote body button caption center dd
  details dialog div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend
  li main menu nav ol p pre section summary table td th tr ul`);
const SKIPPED_TAGS = createTagSet(`audio canvas iframe noscript object rp rt script select style
  svg template textarea title video`);
const BOILERPLATE_TAGS = createTagSet(
  'aside button dialog footer h1 h2 h3 h4 h5 h6 label menu nav',
);

const MIN_VERSE_LINE_COUNT = 4;
const MAX_MEAN_VERSE_LINE_LENGTH = 50;

// The parser's cost per tag grows with unclosed elements, and the app lays out every line.
const MAX_ELEMENT_COUNT = 200_000;
const MAX_DEPTH = 1024;
const MAX_LINE_COUNT = 100_000;

/** Builds lines from parser events. The `on*` method names are those of htmlparser2's `Handler`. */
class LineCollector {
  readonly lines: PageLine[] = [];
  private readonly ancestors: OpenElement[] = [];
  private element: OpenElement = {
    block: { signature: '', parent: undefined, lineCount: 0 },
    firstLineIndex: 0,
    isBoldOpening: false,
    isSkipped: false,
    isPreformatted: false,
    isBoilerplate: false,
    linkLineIndex: undefined,
  };
  private elementCount = 0;
  private pendingText = '';
  private hasVisibleText = false;
  private hasPendingLink = false;
  private isAfterBoldOpening = false;
  private isVerseBreakPending = false;

  onopentag(name: string, attributes: Record<string, string> = {}): void {
    if (this.ancestors.length >= MAX_DEPTH) {
      throw new PageError('tooLarge', `Elements are nested more than ${MAX_DEPTH} deep.`);
    }
    this.elementCount++;
    if (this.elementCount > MAX_ELEMENT_COUNT) {
      throw new PageError('tooLarge', `The page has more than ${MAX_ELEMENT_COUNT} elements.`);
    }
    const parent = this.element;
    const isBlock = BLOCK_TAGS.has(name) && !parent.isSkipped;
    if (isBlock) this.flushLine();
    if (name === 'br' && !parent.isSkipped) this.breakLine();

    this.ancestors.push(parent);
    this.element = {
      block: isBlock
        ? { signature: `${name}.${attributes.class ?? ''}`, parent: parent.block, lineCount: 0 }
        : parent.block,
      firstLineIndex: this.lines.length,
      isBoldOpening: (name === 'b' || name === 'strong') && !this.hasVisibleText,
      isSkipped: parent.isSkipped || SKIPPED_TAGS.has(name),
      isPreformatted:
        parent.isPreformatted ||
        name === 'pre' ||
        /white-space:\s*pre/.test(attributes.style ?? ''),
      isBoilerplate: parent.isBoilerplate || BOILERPLATE_TAGS.has(name),
      linkLineIndex:
        name === 'a' && 'href' in attributes ? this.lines.length : parent.linkLineIndex,
    };
  }

  onclosetag(): void {
    const parent = this.ancestors.pop();
    if (!parent) return;
    if (this.element.block !== parent.block) this.closeBlock();
    this.isAfterBoldOpening = this.element.isBoldOpening;
    this.element = parent;
  }

  ontext(text: string): void {
    if (this.element.isSkipped) return;
    // Bold text on a source line of its own is a caption, which a style sheet displays as a block.
    if (this.isAfterBoldOpening && /^[ \t\r]*\n\s*\S/.test(text)) this.flushLine();
    this.isAfterBoldOpening = false;

    const sourceLines = text.split(/\r\n?|\n/);
    const keepsLineBreaks =
      this.element.isPreformatted || (!this.hasVisibleText && isVerseShaped(sourceLines));
    const segments = keepsLineBreaks ? sourceLines : [text];
    segments.forEach((segment, index) => {
      if (index > 0) this.breakLine();
      this.appendText(segment);
    });
  }

  onend(): void {
    this.closeBlock();
  }

  private appendText(text: string): void {
    this.pendingText += text;
    if (isBlank(text)) return;
    this.hasVisibleText = true;
    if (this.element.linkLineIndex === this.lines.length) this.hasPendingLink = true;
  }

  /** A block of several lines is a verse. A block of one line is only a line. */
  private closeBlock(): void {
    const isSpacer = !this.hasVisibleText && this.pendingText.includes('\u00A0');
    this.flushLine();
    const { block, firstLineIndex } = this.element;
    block.lineCount = this.lines.length - firstLineIndex;
    const firstLine = this.lines[firstLineIndex];
    if (firstLine && block.lineCount > 1) firstLine.startsVerse = true;
    if (isSpacer || block.lineCount > 1) this.isVerseBreakPending = true;
  }

  private breakLine(): void {
    if (!this.hasVisibleText) this.isVerseBreakPending = true;
    this.flushLine();
  }

  private flushLine(): void {
    const { pendingText, hasVisibleText, hasPendingLink: hasLink } = this;
    this.pendingText = '';
    this.hasVisibleText = false;
    this.hasPendingLink = false;
    if (!hasVisibleText) return;
    if (this.lines.length >= MAX_LINE_COUNT) {
      throw new PageError('tooLarge', `The page has more than ${MAX_LINE_COUNT} lines.`);
    }

    const { block, isPreformatted, isBoilerplate } = this.element;
    // Preformatted and no-break spaces are kept, because they align chords with words.
    const text = (isPreformatted ? pendingText : collapseWhitespace(pendingText)).trimEnd();
    this.lines.push({ text, block, startsVerse: this.isVerseBreakPending, hasLink, isBoilerplate });
    this.isVerseBreakPending = false;
  }
}

/**
 * True for a text node of several short lines, which a style sheet displays with `white-space: pre`.
 * Prose that is only wrapped in the source has longer lines.
 */
function isVerseShaped(sourceLines: readonly string[]): boolean {
  const lines = sourceLines.map((line) => line.trim()).filter((line) => line !== '');
  return (
    lines.length >= MIN_VERSE_LINE_COUNT &&
    lines.join('').length / lines.length <= MAX_MEAN_VERSE_LINE_LENGTH
  );
}

function collapseWhitespace(text: string): string {
  return text.replace(/[ \t\n\f\r]+/g, ' ').replace(/^ /, '');
}

export function parseLines({ source, isHtml }: PageContent): PageLine[] {
  const collector = new LineCollector();
  if (isHtml) {
    new Parser(collector).end(source);
  } else {
    collector.onopentag('pre');
    collector.ontext(source);
    collector.onclosetag();
  }
  return collector.lines;
}
