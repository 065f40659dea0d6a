import { createChange, type Change } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { findSongsUsing } from '@/lib/library/references';
import { createLiveAudio } from '@/lib/library/restore';

/**
 * The audio changes that saving a song's `editChanges` causes. Its previous track is deleted if no
 * song uses it any more, and a linked track that was deleted meanwhile is restored.
 */
export function planTrackChanges(
  library: Library,
  songId: string,
  editChanges: readonly Change[],
): Change[] {
  // Includes the track of a conflict copy.
  const linkedIds = editChanges.map(({ kind, record }) =>
    kind === 'song' ? record.audioFileId : undefined,
  );
  const changes = linkedIds
    .flatMap((audioId) => library.getTombstone('audio', audioId) ?? [])
    .map((audio) => createChange('audio', createLiveAudio(audio)));

  const previous = library.get('audio', library.get('song', songId)?.audioFileId);
  if (!previous || linkedIds.includes(previous.id)) return changes;
  if (findSongsUsing(library, 'audio', previous.id).some(({ id }) => id !== songId)) return changes;
  const tombstone = { ...previous, deleted: true, detachedFromSongId: songId };
  return [...changes, createChange('audio', tombstone)];
}
