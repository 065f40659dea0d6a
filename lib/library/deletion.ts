import type { Song } from '@shared/records';

import { createChange, type Change } from './change';
import type { Library } from './library';
import { addLinkUpdates } from './linkUpdates';
import type { NamedKind } from './nameRule';
import { findSongsUsing } from './references';

/** The changes to a deleted song's cues and track. One that another song uses stays. */
export function planSongCascade(library: Library, song: Song): Change[] {
  const findOtherSong = (kind: 'autoturn' | 'audio', id: string): Song | undefined =>
    findSongsUsing(library, kind, id).find((other) => other.id !== song.id);

  const changes = library
    .list('autoturn')
    .filter((autoTurn) => autoTurn.songId === song.id)
    .map((autoTurn) => {
      // A song and its conflict copy link to the same cues.
      const otherSong = findOtherSong('autoturn', autoTurn.id);
      const fields = otherSong
        ? { songId: otherSong.id }
        : { deleted: true, deletedWithSong: true };
      return createChange('autoturn', { ...autoTurn, ...fields });
    });

  const audio = library.get('audio', song.audioFileId);
  if (audio && !findOtherSong('audio', audio.id)) {
    changes.push(createChange('audio', { ...audio, deleted: true }));
  }
  return changes;
}

/** Every change that deleting the record causes; none if it is already deleted. */
function planDeletion(library: Library, kind: NamedKind, id: string): Change[] {
  const record = library.get(kind, id);
  if (!record) return [];
  const song = kind === 'song' ? library.get(kind, id) : undefined;
  const cascade = song ? planSongCascade(library, song) : [];
  return addLinkUpdates(library, [createChange(kind, { ...record, deleted: true }), ...cascade]);
}

export function deleteRecord(library: Library, kind: NamedKind, id: string): Promise<void> {
  return library.update(() => planDeletion(library, kind, id));
}
