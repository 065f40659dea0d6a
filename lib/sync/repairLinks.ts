import { createChange, type Change } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { addLinkUpdates, songLinks } from '@/lib/library/linkUpdates';
import { isEqual } from '@/lib/library/merge';
import { createLiveAudio } from '@/lib/library/restore';

/** Restores the cues and tracks that were deleted with one song while another song uses them. */
function planDependencyRepairs(library: Library): Change[] {
  // By id and not by the locale's collation, so every device assigns shared cues to the same song.
  const songs = [...library.list('song')].sort((first, second) => (first.id < second.id ? -1 : 1));
  const changes: Change[] = [];
  for (const song of songs) {
    const audio = library.getTombstone('audio', song.audioFileId);
    if (audio) changes.push(createChange('audio', createLiveAudio(audio)));

    const autoTurn = library.getEntry(
      'autoturn',
      song.autoTurnId ?? song.deletedAutoTurnId,
    )?.record;
    if (!autoTurn || (autoTurn.deleted && !autoTurn.deletedWithSong)) continue;
    const songId = library.get('song', autoTurn.songId)?.id ?? song.id;
    if (autoTurn.deleted || songId !== autoTurn.songId) {
      const fields = { songId, deleted: false, deletedWithSong: undefined };
      changes.push(createChange('autoturn', { ...autoTurn, ...fields }));
    }
  }
  return changes;
}

function changesLinks(library: Library, { kind, record }: Change): boolean {
  if (kind === 'setlist') return !isEqual(record.songIds, library.get(kind, record.id)?.songIds);
  if (kind !== 'song') return true;
  return songLinks.some(({ field }) => record[field] !== library.get(kind, record.id)?.[field]);
}

/**
 * The changes that make links consistent after records from several devices were combined. They
 * delete nothing, and depend only on the records, so two devices that repair at once agree.
 */
export function planLinkRepairs(library: Library): Change[] {
  return addLinkUpdates(library, [
    ...planDependencyRepairs(library),
    ...library.list('song').map((song) => createChange('song', song)),
    ...library.list('setlist').map((setlist) => createChange('setlist', setlist)),
  ]).filter((change) => changesLinks(library, change));
}
