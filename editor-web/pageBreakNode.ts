import { Plugin, Selection, TextSelection } from '@10play/tentap-editor/web';
import { Node } from '@tiptap/core';
import type { CommandProps } from '@tiptap/core';

import { pageNumbers } from './pageNumbers';

/** Starts a new page at the caret, and leaves the caret at its top. Selected words are kept. */
export function insertPageBreak({ tr, state: { schema } }: CommandProps): boolean {
  const caret = Selection.near(tr.selection.$from).$from;
  const isAtLineStart = caret.parentOffset === 0;
  if (!isAtLineStart && caret.pos < caret.end()) tr.split(caret.pos);
  const position = isAtLineStart ? caret.before() : caret.pos + 1;
  if (!tr.doc.nodeAt(position)?.isTextblock) tr.insert(position, schema.node('paragraph'));
  tr.insert(position, schema.node('pageBreak'));
  tr.setSelection(TextSelection.create(tr.doc, position + 2)).scrollIntoView();
  return true;
}

// Without a line below the last break there would be nowhere to put the caret.
const lineAfterLastBreak = new Plugin({
  appendTransaction: (_transactions, _before, state) =>
    state.doc.lastChild?.isTextblock
      ? null
      : state.tr.insert(state.doc.content.size, state.schema.node('paragraph')),
});

export const pageBreakNode = Node.create({
  name: 'pageBreak',
  group: 'block',
  atom: true,
  selectable: false,
  parseHTML: () => [{ tag: '[data-page-break]' }],
  renderHTML: () => ['div', { 'data-page-break': '', role: 'separator' }, ['span'], ['span']],
  renderText: () => '---',
  addKeyboardShortcuts: () => ({
    'Mod-Enter': ({ editor }) => editor.commands.command(insertPageBreak),
  }),
  addProseMirrorPlugins: () => [pageNumbers, lineAfterLastBreak],
});
