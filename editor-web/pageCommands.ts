import type { LyricsBlock, LyricsDocument } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';
import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';

import { appendPages } from '@/lib/lyrics/appendPages';
import { duplicatePage } from '@/lib/lyrics/duplicatePage';
import { splitAtVerses } from '@/lib/lyrics/splitAtVerses';

import { caretPageIndex } from './pageNumbers';

/** Keeps the numbered page break above a page's first line in view. */
const SCROLL_MARGIN_PX = 48;

function getBlocks(editor: Editor): LyricsBlock[] {
  return (editor.state.doc.toJSON() as LyricsDocument).content;
}

/** Replaces the document as one undo step, separate from the typing before and after it. */
function replaceBlocks(editor: Editor, content: LyricsBlock[]): void {
  const { doc, schema, tr } = editor.state;
  const replacement = schema.nodeFromJSON({ type: 'doc', content });
  if (replacement.eq(doc)) return;
  editor.view.dispatch(closeHistory(tr).replaceWith(0, doc.content.size, replacement.content));
  editor.view.dispatch(closeHistory(editor.state.tr));
}

/** Moves the caret and scrolls to the page at `pageIndex`, if it exists, without taking focus. */
function selectPage(editor: Editor, pageIndex: number): void {
  const range = pageRanges(getBlocks(editor))[pageIndex];
  if (!range) return;
  const linePosition = editor.state.doc.resolve(0).posAtIndex(range.first);
  editor.commands.setTextSelection(linePosition + 1);
  const line = editor.view.nodeDOM(linePosition) as HTMLElement;
  document.getElementById('root')?.scrollTo({ top: line.offsetTop - SCROLL_MARGIN_PX });
}

export function turnPage(editor: Editor, offset: number): void {
  selectPage(editor, caretPageIndex(editor.state) + offset);
}

export function splitDocumentAtVerses(editor: Editor): void {
  replaceBlocks(editor, splitAtVerses(getBlocks(editor)));
  selectPage(editor, 0);
}

/** Appends `addedBlocks` as new pages and moves the caret to the first of them. */
export function appendDocumentPages(editor: Editor, addedBlocks: readonly LyricsBlock[]): void {
  const blocks = getBlocks(editor);
  replaceBlocks(editor, appendPages(blocks, addedBlocks));
  selectPage(editor, pageRanges(blocks).length);
}

/** Duplicates the page at the caret and moves the caret to the copy. */
export function duplicateCaretPage(editor: Editor): void {
  const pageIndex = caretPageIndex(editor.state);
  replaceBlocks(editor, duplicatePage(getBlocks(editor), pageIndex));
  selectPage(editor, pageIndex + 1);
}
