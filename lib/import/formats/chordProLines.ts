import { labelOf } from '@/lib/reading/labels';

import { isAmbiguousLabel } from './ambiguousLabels';
import { getDirectiveLabel, type Directive } from './chordProDirective';
import { countCharacters, PAGE_BREAK } from './parsedSong';
import { formatLabel, mentionsSection, normalizeLabel } from './sectionLabels';

/** A note to the players that is set like a chord, such as `[*softly]`. */
const ANNOTATION = /\[\*[^[\]]*\]/g;
const NOTATION_SECTION = /^start_of_(?:tab|grid|abc|ly|svg|strum)$/;
const SELF_LABELLED_SECTION = /^start_of_(chorus|bridge|intro|outro|solo)$/;
/** Caps the text that `{chorus}` repeats, so that the output stays linear in the input. */
const MAX_RECALL_RATIO = 8;

function getSectionLabel(directive: Directive): string {
  const kind = SELF_LABELLED_SECTION.exec(directive.name)?.[1] ?? '';
  return getDirectiveLabel(directive) || kind.charAt(0).toUpperCase() + kind.slice(1);
}

/** Converts one song's directives and text to lines with labels, page breaks and repeated choruses. */
export function convertToLines(tokens: readonly (Directive | string)[]): string[] {
  const lines: string[] = [];
  let recallBudget =
    MAX_RECALL_RATIO * countCharacters(tokens.filter((token) => typeof token === 'string'));
  let chorus = { lines: [] as string[], characterCount: 0 };
  let sectionStartIndex = 0;
  // The index of an inferred label, which an explicit label on the next line replaces.
  let provisionalLabelIndex: number | undefined;
  // The lines of the open notation section, which only its end directive discards.
  let notationLines: string[] | undefined;

  function addLines(normalized: readonly string[]): void {
    const replacesLabel =
      provisionalLabelIndex === lines.length - 1 && labelOf(normalized[0] ?? '');
    if (replacesLabel) lines.pop();
    provisionalLabelIndex = undefined;
    lines.push(...normalized);
  }

  function addText(text: string): void {
    const repeatsLabel = formatLabel(text).toLowerCase() === lines.at(-1)?.toLowerCase();
    // An ambiguous label is left to `normalizeLabels`, which also has the lines after it.
    addLines(isAmbiguousLabel(text) && !repeatsLabel ? [text] : normalizeLabel(text));
  }

  function handleCommentDirective(text: string): void {
    const normalized = normalizeLabel(text);
    if (labelOf(normalized[0] ?? '')) {
      addLines(normalized);
    } else if (mentionsSection(text) && !lines.at(-1)) {
      provisionalLabelIndex = lines.length;
      lines.push(formatLabel(text));
    }
  }

  function startSection(directive: Directive): void {
    notationLines?.forEach(addText);
    notationLines = NOTATION_SECTION.test(directive.name) ? [] : undefined;
    if (notationLines) return;
    const label = getSectionLabel(directive);
    const isDefaultLabel = !getDirectiveLabel(directive);
    // A comment directly above the section has already labelled it.
    if (!isDefaultLabel || !labelOf(lines.at(-1) ?? '')) {
      lines.push('');
      if (label) lines.push(formatLabel(label));
      if (label && isDefaultLabel) provisionalLabelIndex = lines.length - 1;
    }
    sectionStartIndex = lines.length;
  }

  function endSection({ name }: Directive): void {
    const sectionLines = lines.slice(sectionStartIndex);
    if (name === 'end_of_chorus' && sectionLines.some(Boolean)) {
      chorus = { lines: sectionLines, characterCount: countCharacters(sectionLines) };
    }
    notationLines = undefined;
    lines.push('');
    sectionStartIndex = lines.length;
  }

  function recallChorus(directive: Directive): void {
    lines.push('', formatLabel(getDirectiveLabel(directive) || 'Chorus'));
    recallBudget -= chorus.characterCount;
    if (recallBudget >= 0) chorus.lines.forEach((line) => lines.push(line));
    lines.push('');
  }

  for (const token of tokens) {
    if (typeof token === 'string') {
      if (notationLines) notationLines.push(token);
      else addText(token.replace(ANNOTATION, ''));
    } else if (token.name.startsWith('start_of_')) startSection(token);
    else if (token.name.startsWith('end_of_')) endSection(token);
    else if (token.name === 'chorus') recallChorus(token);
    else if (token.name === 'comment') handleCommentDirective(token.value);
    else if (token.name === 'new_page') lines.push(PAGE_BREAK);
    else if (token.name === 'column_break') lines.push('');
  }
  notationLines?.forEach(addText);
  return lines;
}
