import type { ImportSource, LyricsSource, TrackFileSource } from './importSource';
import type { SongName } from './parseFileName';

/** The user's corrections to one item. */
export interface ItemEdit {
  name?: SongName;
  isExcluded?: boolean;
  /** For lyrics: the id of the track source to pair, or null for none. */
  trackId?: string | null;
  /** For a track without lyrics: the id of the library song to add it to, or null for a new song. */
  songId?: string | null;
}

/** By item id. */
export type ItemEdits = ReadonlyMap<string, ItemEdit>;

/** The sources that make one song: lyrics, a track or both. */
export interface SourcePair {
  lyrics?: LyricsSource;
  track?: TrackFileSource;
}

export type SongPart = 'lyrics' | 'track' | 'cues';

export type ItemAction =
  | { type: 'create' }
  | { type: 'update'; songId: string; songTitle: string; parts: SongPart[] }
  | { type: 'skip'; reason: string };

/** One row of the preview. Its id is that of its lyrics, else its track, else its rejected file. */
export interface ImportItem extends SongName, SourcePair {
  id: ImportSource['id'];
  action: ItemAction;
}

/** The cues of `lyrics` that fall within a track of `durationMs`; all of them if it is unknown. */
export function clipCues(lyrics: LyricsSource | undefined, durationMs = Infinity): number[] {
  return lyrics?.cuesMs.filter((cueMs) => cueMs <= durationMs) ?? [];
}

/** Merges `edit` into the edit of `itemId`. A track that it pairs is taken from any other item. */
export function applyEdit(edits: ItemEdits, itemId: string, edit: ItemEdit): ItemEdits {
  const updated = new Map(edits);
  for (const [id, other] of edits) {
    if (edit.trackId && other.trackId === edit.trackId)
      updated.set(id, { ...other, trackId: undefined });
  }
  return updated.set(itemId, { ...edits.get(itemId), ...edit });
}

/** True if the item joins lyrics with a track, or joins a library song. */
export function isPaired({ action, lyrics, track }: ImportItem): boolean {
  return action.type === 'update' || (action.type === 'create' && !!lyrics && !!track);
}

/** True for a file that yielded neither lyrics nor a track. */
export function isRejected({ lyrics, track }: ImportItem): boolean {
  return !lyrics && !track;
}
