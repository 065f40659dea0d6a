import { Plugin, Selection } from '@10play/tentap-editor/web';
import type { EditorView } from '@10play/tentap-editor/web';
import type { Slice } from '@tiptap/pm/model';

import { cleanPastedText } from '@/lib/lyrics/cleanPastedText';
import { documentFromPlainText } from '@/lib/lyrics/plainText';

const LINE_SEPARATOR = '\u2028';
const BR_TAG = /\s*<br\b[^>]*>\s*/gi;
// In HTML, a <br> at the end of a block adds no line.
const TRAILING_LINE_SEPARATOR = /\u2028(?=\n|$)/g;

function isFromLyricsEditor(data: DataTransfer): boolean {
  const html = data.getData('text/html');
  // Other ProseMirror editors set this attribute too, but may use line ends that our schema lacks.
  return html.includes('data-pm-slice') && !/<(br|pre)\b/.test(html);
}

/** Prefers the source's own plain text; `slice` is ProseMirror's parse of the source's HTML. */
function readText(data: DataTransfer, { content }: Slice): string {
  return (
    data.getData('text/plain') ||
    content.textBetween(0, content.size, '\n').replace(TRAILING_LINE_SEPARATOR, '')
  );
}

function insertLines(view: EditorView, text: string, selection: Selection): void {
  if (text === '') return;
  const lines = view.state.schema.nodeFromJSON(documentFromPlainText(cleanPastedText(text)));
  // Slicing inside the first and last lines joins them to the line at the selection.
  const from = lines.firstChild?.isTextblock ? 1 : 0;
  const to = lines.content.size - (lines.lastChild?.isTextblock ? 1 : 0);
  const transaction = view.state.tr.setSelection(selection).replaceSelection(lines.slice(from, to));
  view.dispatch(transaction.scrollIntoView());
}

function handlePaste(view: EditorView, { clipboardData }: ClipboardEvent, slice: Slice): boolean {
  if (!clipboardData || isFromLyricsEditor(clipboardData)) return false;
  insertLines(view, readText(clipboardData, slice), view.state.selection);
  return true;
}

/** Also consumes a dropped file, which the browser would otherwise open in place of the editor. */
function handleDrop(view: EditorView, event: DragEvent, slice: Slice): boolean {
  const { dataTransfer, clientX, clientY } = event;
  const target = view.posAtCoords({ left: clientX, top: clientY });
  if (!dataTransfer || !target || view.dragging) return false;
  const selection = Selection.near(view.state.doc.resolve(target.pos));
  insertLines(view, readText(dataTransfer, slice), selection);
  view.focus();
  return true;
}

/** Text pasted or dropped from another app keeps its lines and loses its formatting. */
export const externalText = new Plugin({
  props: {
    // The schema has no node for <br>, so ProseMirror would parse it as a space.
    transformPastedHTML: (html) => html.replace(BR_TAG, LINE_SEPARATOR),
    handlePaste,
    handleDrop,
  },
});
