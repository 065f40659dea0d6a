/** Indexes of non-blank lines, in ascending order. */
export type LineSelection = readonly number[];

/** Selects the non-blank lines from `firstIndex` to `lastIndex`, inclusive. */
export function selectRange(
  lines: readonly string[],
  firstIndex: number,
  lastIndex: number,
): number[] {
  return lines
    .slice(firstIndex, lastIndex + 1)
    .flatMap((line, offset) => (line === '' ? [] : firstIndex + offset));
}

export function toggleLine(selection: LineSelection, lineIndex: number): LineSelection {
  return selection.includes(lineIndex)
    ? selection.filter((index) => index !== lineIndex)
    : [...selection, lineIndex].sort((first, second) => first - second);
}

/** Deselects the lines before `lineIndex`, and selects from it to the next selected line. */
export function setSelectionStart(
  lines: readonly string[],
  selection: LineSelection,
  lineIndex: number,
): LineSelection {
  const following = selection.filter((index) => index > lineIndex);
  const nextIndex = following[0] ?? lineIndex + 1;
  return [...selectRange(lines, lineIndex, nextIndex - 1), ...following];
}

/** Deselects the lines after `lineIndex`, and selects from the previous selected line to it. */
export function setSelectionEnd(
  lines: readonly string[],
  selection: LineSelection,
  lineIndex: number,
): LineSelection {
  const preceding = selection.filter((index) => index < lineIndex);
  const previousIndex = preceding.at(-1) ?? lineIndex - 1;
  return [...preceding, ...selectRange(lines, previousIndex + 1, lineIndex)];
}

/** Joins the selected lines, with one blank line wherever the page has any between two of them. */
export function getSelectedText(lines: readonly string[], selection: LineSelection): string {
  return selection
    .flatMap((lineIndex, position) => {
      const previousIndex = selection[position - 1] ?? lineIndex;
      const startsVerse = lines.slice(previousIndex, lineIndex).includes('');
      return startsVerse ? ['', lines[lineIndex]] : lines[lineIndex];
    })
    .join('\n');
}
