import type { AudioFile } from '@shared/records';

import type { NewTrack } from '@/lib/audio/newTrack';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Change } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { writeFailure } from '@/lib/storage/writeFailure';

import type { SongEdits } from './songForm';

/** A new track with the record that a song will link to. */
export interface Attachment {
  track: NewTrack;
  audio: AudioFile;
}

/** Audio that the band already has keeps its one record, whatever the file is called now. */
export function attachmentOf(library: Library, track: NewTrack, unusedId: string): Attachment {
  const known = library.list('audio').find(({ hash }) => hash === track.facts.hash);
  const stamp = { id: unusedId, updatedAt: new Date().toISOString(), deleted: false };
  return { track, audio: known ?? { ...track.facts, ...stamp } };
}

/**
 * Lays the edits over the song as it is stored now, so that what other editors changed stays.
 * The file goes in before the records that name it, and comes out again if they are refused.
 */
export async function saveSong(
  library: Library,
  trackStore: TrackStore,
  { id, edits, attachment }: { id: string; edits: SongEdits; attachment?: Attachment },
): Promise<void> {
  const editedSong = (): Change => ({
    kind: 'song',
    record: { id, title: '', ...library.get('song', id), ...edits },
  });
  if (!attachment) return library.save([editedSong()]);

  const { audio, track } = attachment;
  const isNewFile = await keepOnce(trackStore, track);
  try {
    const record = library.get('audio', audio.id) ?? audio;
    await library.save([{ kind: 'audio', record }, editedSong()]);
  } catch (error) {
    if (isNewFile) await trackStore.remove(audio.hash).catch(() => undefined);
    throw error;
  }
}

/** Resolves false when the store already held the file. */
async function keepOnce(store: TrackStore, { facts, format, uri }: NewTrack): Promise<boolean> {
  try {
    if (await store.has(facts.hash)) return false;
    await store.keep(facts.hash, format, uri);
    return true;
  } catch (error) {
    throw writeFailure(error);
  }
}
