import type { RecordKind } from '@shared/records';

import { createChange, type Change, type Draft } from './change';
import type { Library } from './library';
import { addLinkUpdates } from './linkUpdates';
import { createUniqueName, type NamedKind } from './nameRule';
import { nameOf, replaceName } from './names';

/** Makes `record` live, with a suffix on its name if another record has taken that name. */
function createRestoreChange<Kind extends NamedKind>(
  library: Library,
  kind: Kind,
  record: Draft<Kind>,
): Change {
  const artist = kind === 'song' ? library.getTombstone('song', record.id)?.artist : undefined;
  const name = createUniqueName(library, kind, { name: nameOf(kind, record), artist });
  const restored = {
    ...replaceName(kind, record, name),
    deleted: false,
    deletedWithSong: undefined,
  };
  return createChange(kind, restored);
}

export function createLiveAudio<Audio extends Draft<'audio'>>(audio: Audio): Audio {
  return { ...audio, deleted: false, detachedFromSongId: undefined };
}

/** A detached track returns to its song, unless the song has been given another since. */
function planTrackRestore(library: Library, audioId: string): Change[] {
  const audio = library.getTombstone('audio', audioId);
  if (!audio) return [];
  const changes = [createChange('audio', createLiveAudio(audio))];
  const song = library.get('song', audio.detachedFromSongId);
  if (song && song.audioFileId === undefined) {
    changes.push(createChange('song', { ...song, audioFileId: audioId }));
  }
  return changes;
}

function planCascadeRestore(library: Library, song: Draft<'song'>): Change[] {
  const changes = library
    .listTombstones('autoturn')
    .filter(({ id, songId }) => songId === song.id || id === song.autoTurnId)
    .filter((autoTurn) => autoTurn.deletedWithSong)
    .map((autoTurn) => createRestoreChange(library, 'autoturn', { ...autoTurn, songId: song.id }));

  const audio = library.getTombstone('audio', song.audioFileId);
  if (audio) changes.push(createChange('audio', createLiveAudio(audio)));
  return changes;
}

/** Every change that restoring the deleted `record` causes. A song brings its cues and track. */
export function planRestore<Kind extends NamedKind>(
  library: Library,
  kind: Kind,
  record: Draft<Kind>,
): Change[] {
  const change = createRestoreChange(library, kind, record);
  const cascade = change.kind === 'song' ? planCascadeRestore(library, change.record) : [];
  return addLinkUpdates(library, [change, ...cascade]);
}

/** Does nothing if the record is not a tombstone, as when another tab has restored it. */
export function restoreRecord(library: Library, kind: RecordKind, id: string): Promise<void> {
  return library.update(() => {
    if (kind === 'audio') return planTrackRestore(library, id);
    const tombstone = library.getTombstone(kind, id);
    return tombstone ? planRestore(library, kind, tombstone) : [];
  });
}
