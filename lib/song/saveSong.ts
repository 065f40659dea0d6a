import type { AudioFile } from '@shared/records';

import type { NewTrack } from '@/lib/audio/newTrack';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Change, Draft } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { createLiveAudio } from '@/lib/library/restore';
import { saveEdit, type EditResult } from '@/lib/library/saveEdit';
import { createUploadRequest } from '@/lib/media/requestUpload';
import { writeFailure } from '@/lib/storage/writeFailure';

import { planTrackChanges } from './detachedTracks';
import type { SongEdits } from './songForm';

/** A new track with the record that a song will link to. */
export interface Attachment {
  track: NewTrack;
  audio: AudioFile;
}

/** Audio that the band already has keeps its one record, whatever the file is called now. */
export function attachmentOf(library: Library, track: NewTrack, unusedId: string): Attachment {
  const detached = library.listTombstones('audio').filter((audio) => audio.detachedFromSongId);
  const known = [...library.list('audio'), ...detached.map(createLiveAudio)].find(
    ({ hash }) => hash === track.facts.hash,
  );
  const stamp = { id: unusedId, updatedAt: new Date().toISOString(), deleted: false };
  return { track, audio: known ?? { ...track.facts, ...stamp } };
}

interface SongEdit {
  id: string;
  /** The version that `edits` were made to; undefined for a new song. */
  base?: Draft<'song'>;
  edits: SongEdits;
  attachment?: Attachment;
}

/** Merges `edits` into the stored song. */
export function saveSong(
  library: Library,
  trackStore: TrackStore,
  { id, base, edits, attachment }: SongEdit,
): Promise<EditResult> {
  const edit = { kind: 'song', base, edited: { id, ...edits } } as const;
  const saveRecords = (getAttachmentChanges: () => Change[]): Promise<EditResult> =>
    saveEdit(library, edit, (editChanges) => [
      ...planTrackChanges(library, id, editChanges),
      ...getAttachmentChanges(),
    ]);
  return attachment
    ? saveAttachment(library, trackStore, attachment, saveRecords)
    : saveRecords(() => []);
}

/**
 * Stores the track file, then calls `save` to write its record. The file is removed again if `save`
 * rejects. Choosing a known file requests its upload, because the account may no longer hold it.
 */
export function saveAttachment<Result>(
  library: Library,
  trackStore: TrackStore,
  { audio, track }: Attachment,
  save: (getChanges: () => Change[]) => Promise<Result>,
): Promise<Result> {
  return trackStore.suspendCleanup(async () => {
    const isNewFile = await keepOnce(trackStore, track);
    try {
      return await save(() => {
        const existing = library.getEntry('audio', audio.id)?.record;
        return [
          existing
            ? createUploadRequest(createLiveAudio(existing))
            : { kind: 'audio', record: audio },
        ];
      });
    } catch (error) {
      if (isNewFile) await trackStore.remove(audio.hash).catch(() => undefined);
      throw error;
    }
  });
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
