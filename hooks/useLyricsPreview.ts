import type { EditorBridge } from '@10play/tentap-editor';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { pagesOf, type LyricPage } from '@/lib/lyrics/pages';

import { usePedal } from './usePedal';

interface LyricsPreviewOptions {
  editor: EditorBridge;
  body: string;
  caretPageIndex: number;
  /** The title or the lyrics have focus, so keys belong to the text and not to the pedal. */
  isTyping: boolean;
}

interface LyricsPreview {
  pages: readonly LyricPage[];
  pageIndex: number;
  /** Whether the preview replaces the editor on a screen too narrow for both. */
  isOpen: boolean;
  openPreview: () => void;
  closePreview: () => void;
  turnPage: (offset: 1 | -1) => void;
}

/** The preview shows the page at the caret, so a page turn moves the caret and both stay in step. */
export function useLyricsPreview(options: LyricsPreviewOptions): LyricsPreview {
  const { editor, body, caretPageIndex, isTyping } = options;
  const deferredBody = useDeferredValue(body);
  const pages = useMemo(() => pagesOf(deferredBody), [deferredBody]);
  const [isOpen, setIsOpen] = useState(false);

  // Typing closes the preview, so that rotating a tablet cannot cover the focused editor with it.
  const [wasTyping, setWasTyping] = useState(isTyping);
  if (isTyping !== wasTyping) {
    setWasTyping(isTyping);
    if (isTyping) setIsOpen(false);
  }

  function openPreview(): void {
    editor.blur();
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function turnPage(offset: 1 | -1): void {
    openPreview();
    editor.tell({ type: 'lyrics-turn-page', payload: { offset } });
  }

  usePedal(
    (action) => {
      if (action === 'next') turnPage(1);
      if (action === 'prev') turnPage(-1);
    },
    { enabled: !isTyping },
  );

  return {
    pages,
    pageIndex: Math.min(caretPageIndex, pages.length - 1),
    isOpen,
    openPreview,
    closePreview: () => setIsOpen(false),
    turnPage,
  };
}
