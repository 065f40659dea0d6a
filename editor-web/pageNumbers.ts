import { Decoration, DecorationSet, Plugin } from '@10play/tentap-editor/web';
import type { EditorState } from '@10play/tentap-editor/web';

import { pageStarts } from '@/lib/lyrics/pageStarts';
import type { LyricsDocument } from '@shared/lyricsDocument';

type Doc = EditorState['doc'];

interface Numbering {
  starts: number[];
  labels: DecorationSet;
}

function numberPages(doc: Doc): Numbering {
  const starts = pageStarts((doc.toJSON() as LyricsDocument).content);
  const labels: Decoration[] = [];
  doc.forEach((node, offset, index) => {
    if (node.type.name !== 'pageBreak') return;
    const page = starts.indexOf(index + 1) + 1;
    const attributes = page
      ? { 'aria-label': `Page ${page}`, class: 'starts-page' }
      : { 'aria-label': 'Empty page, not shown' };
    labels.push(Decoration.node(offset, offset + node.nodeSize, attributes));
  });
  return { starts, labels: DecorationSet.create(doc, labels) };
}

/** Labels each break with the number that the stage gives the page below it. */
export const pageNumbers: Plugin<Numbering> = new Plugin<Numbering>({
  state: {
    init: (_config, { doc }) => numberPages(doc),
    apply: ({ docChanged, doc }, numbering) => (docChanged ? numberPages(doc) : numbering),
  },
  props: { decorations: (state) => pageNumbers.getState(state)?.labels },
});

/** The page that holds the caret; from an empty page, the one before it. */
export function caretPageIndex(state: EditorState): number {
  const block = state.selection.$from.index(0);
  const reached = pageNumbers.getState(state)?.starts.filter((start) => start <= block) ?? [];
  return Math.max(0, reached.length - 1);
}
