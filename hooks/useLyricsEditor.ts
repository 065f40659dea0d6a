import {
  BoldBridge,
  BridgeExtension,
  CoreBridge,
  HistoryBridge,
  ItalicBridge,
  PlaceholderBridge,
  UnderlineBridge,
  useEditorBridge,
  type EditorBridge,
} from '@10play/tentap-editor';
import { useState } from 'react';

import { editorHtml } from '@/editor-web/generated/editorHtml';
import { createEditorLink } from '@/lib/lyrics/editorLink';
import {
  lyricsBridgeName,
  type CaretState,
  type LyricsMessage,
  type MessageToEditor,
} from '@/lib/lyrics/editorMessages';
import { newId } from '@/services/newId';

interface LyricsCommands {
  tell: (message: MessageToEditor) => void;
}

declare module '@10play/tentap-editor' {
  interface EditorBridge {
    tell: LyricsCommands['tell'];
  }
  interface BridgeState {
    caret?: CaretState;
  }
}

const stockBridges = [
  CoreBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HistoryBridge,
  PlaceholderBridge.configureExtension({ placeholder: 'Type or paste the lyrics' }),
];

interface LyricsEditing {
  editor: EditorBridge;
  /** As last reported, for showing; undefined until the editor has opened the lyrics. */
  body: string | undefined;
  /** Fresh from the editor, for saving. */
  readBody: () => Promise<string>;
}

/** The app's half of the bridge; the page's half is editor-web/lyricsBridge.ts. */
export function useLyricsEditor(storedBody: string, autofocus: boolean): LyricsEditing {
  const [body, onBody] = useState<string>();
  const [link] = useState(() => createEditorLink({ storedBody, channel: newId(), onBody }));
  const [bridgeExtensions] = useState(() => [
    ...stockBridges,
    new BridgeExtension<unknown, LyricsCommands, LyricsMessage>({
      forceName: lyricsBridgeName,
      extendEditorInstance: (tell) => ({ tell }),
      onEditorMessage: (message, { tell }) => {
        link.receive(message, tell);
        return false;
      },
    }),
  ]);
  // No `initialContent`: tentap writes that into a script, which "</script>" in a song would end.
  const editor = useEditorBridge({ customSource: editorHtml, bridgeExtensions, autofocus });

  return { editor, body, readBody: () => link.readBody(editor.tell) };
}
