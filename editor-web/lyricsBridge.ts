import { BridgeExtension } from '@10play/tentap-editor/web';
import { Extension } from '@tiptap/core';
import type { Editor } from '@tiptap/core';

import { lyricsBridgeName } from '@/lib/lyrics/editorMessages';
import type { CaretState, MessageFromEditor, MessageToEditor } from '@/lib/lyrics/editorMessages';

import { lineEditing } from './lineEditing';
import { lyricColorMark } from './lyricColorMark';
import { insertPageBreak, pageBreakNode } from './pageBreakNode';
import {
  appendDocumentPages,
  duplicateCaretPage,
  splitDocumentAtVerses,
  turnPage,
} from './pageCommands';
import { caretPageIndex } from './pageNumbers';

// Unset until the lyrics arrive, so that the empty page is never reported in their place.
let channel: string | undefined;

export function tellApp(message: MessageFromEditor): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportBody(editor: Editor, request?: number): void {
  if (channel === undefined) return;
  const body = JSON.stringify(editor.getJSON());
  tellApp({ type: 'lyrics-body', payload: { channel, body, request } });
}

function obey(editor: Editor, message: MessageToEditor): boolean {
  switch (message.type) {
    case 'lyrics-open':
      if (channel === undefined) {
        const lyrics = JSON.parse(message.payload.body);
        editor.chain().setMeta('addToHistory', false).setContent(lyrics).setTextSelection(0).run();
        channel = message.payload.channel;
      }
      reportBody(editor);
      return true;
    case 'lyrics-read':
      reportBody(editor, message.payload.request);
      return true;
    case 'lyrics-page-break':
      return editor.chain().focus().command(insertPageBreak).run();
    case 'lyrics-split-at-verses':
      splitDocumentAtVerses(editor);
      return editor.commands.focus();
    case 'lyrics-duplicate-page':
      duplicateCaretPage(editor);
      return editor.commands.focus();
    case 'lyrics-append-pages':
      appendDocumentPages(editor, message.payload.blocks);
      return true;
    case 'lyrics-turn-page':
      turnPage(editor, message.payload.offset);
      return true;
    case 'lyrics-color':
      return message.payload.name
        ? editor.chain().focus().setMark(lyricColorMark.name, message.payload).run()
        : editor.chain().focus().unsetMark(lyricColorMark.name).run();
    default:
      return false;
  }
}

/** The page's half of the bridge; the app's half is in hooks/useLyricsEditor.ts. */
export const lyricsBridge = new BridgeExtension<{ caret: CaretState }, unknown, MessageToEditor>({
  tiptapExtension: Extension.create({
    name: lyricsBridgeName,
    onUpdate: ({ editor }) => reportBody(editor),
  }),
  tiptapExtensionDeps: [pageBreakNode, lyricColorMark, lineEditing],
  onBridgeMessage: obey,
  extendEditorState: (editor) => ({
    caret: {
      color: editor.getAttributes(lyricColorMark.name).name,
      pageIndex: caretPageIndex(editor.state),
    },
  }),
});
