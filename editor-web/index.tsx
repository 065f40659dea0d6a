import {
  BoldBridge,
  CoreBridge,
  HistoryBridge,
  ItalicBridge,
  PlaceholderBridge,
  UnderlineBridge,
  useTenTap,
} from '@10play/tentap-editor/web';
import { EditorContent } from '@tiptap/react';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { lyricsBridge, tellApp } from './lyricsBridge';

const bridges = [
  CoreBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HistoryBridge,
  PlaceholderBridge,
  lyricsBridge,
];

const tiptapOptions = {
  // Lyrics are not Markdown: "*clap*" keeps its stars.
  enableInputRules: false,
  enablePasteRules: false,
  coreExtensionOptions: { clipboardTextSerializer: { blockSeparator: '\n' } },
};

function EditorPage(): ReactElement {
  const editor = useTenTap({ bridges, tiptapOptions });
  // Tentap's own "ready" can come before it listens for an answer; this effect runs after that.
  useEffect(() => tellApp({ type: 'lyrics-waiting' }), []);
  return <EditorContent editor={editor} />;
}

// In a browser only the app may command the editor. A phone's messages have no source.
window.addEventListener('message', (event) => {
  if (event.source && event.source !== window.parent) event.stopImmediatePropagation();
});

// Tentap injects its settings from outside, and on Android and the web they come after this script.
const settingsPoll = setInterval(() => {
  const root = document.getElementById('root');
  if (!root || !('contentInjected' in window)) return;
  clearInterval(settingsPoll);
  createRoot(root).render(<EditorPage />);
}, 1);
