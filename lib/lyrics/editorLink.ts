import type { LyricsMessage, MessageToEditor } from '@/lib/lyrics/editorMessages';
import { Refusal } from '@/lib/refusal';

const answerWaitMs = 5000;

type Send = (message: MessageToEditor) => void;

interface EditorLinkOptions {
  storedBody: string;
  /** Unguessable: in a browser, any other window can post a message to ours. */
  channel: string;
  onBody: (body: string) => void;
}

interface EditorLink {
  receive: (message: LyricsMessage, send: Send) => void;
  /** The body with every keystroke made so far, including any whose report is still on its way. */
  readBody: (send: Send) => Promise<string>;
}

/** The app's end of the talk with the editor page. It keeps the text if the page is restarted. */
export function createEditorLink({ storedBody, channel, onBody }: EditorLinkOptions): EditorLink {
  const readers = new Map<number, () => void>();
  let body = storedBody;
  let bodyAsOpened: string | undefined;
  let isOpen = false;
  let lastRequest = 0;

  function receive(message: LyricsMessage, send: Send): void {
    if (message.type === 'lyrics-waiting') {
      isOpen = false;
      readers.forEach((answer) => answer());
      send({ type: 'lyrics-open', payload: { channel, body } });
    } else if (message.type === 'lyrics-body' && message.payload.channel === channel) {
      const { body: reported, request } = message.payload;
      isOpen = true;
      // The editor respells a document as it opens it, and that is not an edit.
      bodyAsOpened ??= reported;
      body = reported === bodyAsOpened ? storedBody : reported;
      onBody(body);
      if (request !== undefined) readers.get(request)?.();
    }
  }

  function readBody(send: Send): Promise<string> {
    if (!isOpen) return Promise.resolve(body);
    const request = ++lastRequest;
    return new Promise<string>((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Refusal('The editor is busy, so nothing was saved. Try Save again.'));
      }, answerWaitMs);
      readers.set(request, () => {
        clearTimeout(timer);
        resolve(body);
      });
      send({ type: 'lyrics-read', payload: { request } });
    }).finally(() => readers.delete(request));
  }

  return { receive, readBody };
}
