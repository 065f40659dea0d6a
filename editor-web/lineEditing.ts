import { Plugin } from '@10play/tentap-editor/web';
import type { EditorView } from '@10play/tentap-editor/web';
import { Extension } from '@tiptap/core';

import { externalText } from './externalText';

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
    externalText,
    new Plugin({
      view: followCaretOnResize,
      props: {
        attributes: { role: 'textbox', 'aria-label': 'Lyrics', 'aria-multiline': 'true' },
        scrollMargin: 16,
      },
    }),
  ],
});
