import { createChange, type Change, type Draft } from './change';
import { getOriginalName } from './conflictCopy';
import type { Library } from './library';
import { addLinkUpdates, songLinks } from './linkUpdates';
import type { NamedKind } from './nameRule';
import { appendNameSuffix, nameOf, replaceName } from './names';
import { findSetlistsWithSong, findSongsUsing } from './references';

/** Points every link to the record `fromId` at `toId`. */
function planRelink(library: Library, kind: NamedKind, fromId: string, toId: string): Change[] {
  const songLink = songLinks.find((link) => link.kind === kind);
  if (songLink) {
    return findSongsUsing(library, songLink.kind, fromId).map((song) =>
      createChange('song', { ...song, [songLink.field]: toId }),
    );
  }
  if (kind !== 'song') return [];

  const setlists = findSetlistsWithSong(library, fromId).map((setlist) => {
    const songIds = setlist.songIds.map((songId) => (songId === fromId ? toId : songId));
    return createChange('setlist', { ...setlist, songIds });
  });
  const autoTurns = library
    .list('autoturn')
    .filter(({ songId }) => songId === fromId)
    .map((autoTurn) => createChange('autoturn', { ...autoTurn, songId: toId }));
  return [...setlists, ...autoTurns];
}

function planAdoption<Kind extends NamedKind>(
  library: Library,
  kind: Kind,
  copyId: string,
): Change[] {
  const copy = library.get(kind, copyId);
  if (!copy?.conflictOf) return [];
  const original = library.getEntry(kind, copy.conflictOf)?.record;
  const adopted: Draft<Kind> = replaceName(kind, copy, getOriginalName(kind, copy, original));
  if (!original) return [createChange(kind, { ...adopted, conflictOf: undefined })];

  const replacedName = appendNameSuffix(kind, nameOf(kind, original), 'conflict');
  const replaced = replaceName(kind, original, replacedName);
  return addLinkUpdates(library, [
    createChange(kind, {
      ...adopted,
      id: original.id,
      conflictOf: original.conflictOf,
      adoptedCopyId: copy.id,
    }),
    createChange(kind, { ...replaced, id: copy.id, conflictOf: original.id, deleted: true }),
    ...planRelink(library, kind, copy.id, original.id),
  ]);
}

/**
 * "Use this one": swaps the contents of a conflict copy and its original, and deletes the copy. The
 * original keeps its id and links, and the replaced version goes to Recently deleted.
 */
export function adoptConflictCopy(
  library: Library,
  kind: NamedKind,
  copyId: string,
): Promise<void> {
  return library.update(() => planAdoption(library, kind, copyId));
}
