import type { LyricColor, LyricsBlock } from '@shared/lyricsDocument';

/** Tentap pairs the two halves of a bridge, one in the app and one in the page, by this name. */
export const lyricsBridgeName = 'lyrics';

export type MessageToEditor =
  | { type: 'lyrics-open'; payload: { channel: string; body: string } }
  | { type: 'lyrics-read'; payload: { request: number } }
  | { type: 'lyrics-page-break' }
  | { type: 'lyrics-split-at-verses' }
  | { type: 'lyrics-duplicate-page' }
  | { type: 'lyrics-append-pages'; payload: { blocks: LyricsBlock[] } }
  | { type: 'lyrics-turn-page'; payload: { offset: 1 | -1 } }
  | { type: 'lyrics-color'; payload: { name?: LyricColor } };

export type MessageFromEditor =
  /** The page has started, or started again, and holds no lyrics. */
  | { type: 'lyrics-waiting' }
  /** Sent on opening, at every change, and with its `request` in answer to a read. */
  | { type: 'lyrics-body'; payload: { channel: string; body: string; request?: number } };

export type LyricsMessage = MessageToEditor | MessageFromEditor;

/** What the page adds to tentap's own state. */
export interface CaretState {
  color?: LyricColor;
  pageIndex: number;
}
