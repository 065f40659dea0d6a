import { Plugin } from '@10play/tentap-editor/web';
import type { EditorView } from '@10play/tentap-editor/web';
import { Extension } from '@tiptap/core';

import { documentFromPlainText } from '@/lib/lyrics/plainText';

/** Lyrics copied in this editor keep their formatting. Anything else keeps only its lines. */
function pasteLines(view: EditorView, { clipboardData }: ClipboardEvent): boolean {
  const html = clipboardData?.getData('text/html') ?? '';
  const text = clipboardData?.getData('text/plain');
  // Other ProseMirror editors mark their copies too, but may hold line ends that ours would lose.
  const isOurs = html.includes('data-pm-slice') && !/<(br|pre)\b/.test(html);
  if (isOurs || !text) return false;

  const pasted = view.state.schema.nodeFromJSON(documentFromPlainText(text));
  // Cutting inside the outer lines makes them join the line that the caret is on.
  const from = pasted.firstChild?.isTextblock ? 1 : 0;
  const to = pasted.content.size - (pasted.lastChild?.isTextblock ? 1 : 0);
  view.dispatch(view.state.tr.replaceSelection(pasted.slice(from, to)).scrollIntoView());
  return true;
}

/** The page shrinks when the keyboard opens, which could leave the caret out of sight. */
function followCaretOnResize(view: EditorView): { destroy: () => void } {
  const showCaret = (): void => {
    if (view.hasFocus()) view.dispatch(view.state.tr.scrollIntoView());
  };
  window.addEventListener('resize', showCaret);
  return { destroy: () => window.removeEventListener('resize', showCaret) };
}

/** Every line of a song is one paragraph, however it is typed or pasted. */
export const lineEditing = Extension.create({
  name: 'lineEditing',
  addKeyboardShortcuts: () => ({ 'Shift-Enter': ({ editor }) => editor.commands.splitBlock() }),
  addProseMirrorPlugins: () => [
    new Plugin({
      view: followCaretOnResize,
      props: {
        attributes: { role: 'textbox', 'aria-label': 'Lyrics', 'aria-multiline': 'true' },
        handlePaste: pasteLines,
        scrollMargin: 16,
      },
    }),
  ],
});
