import { limits } from '@shared/limits';
import type { RecordKind } from '@shared/records';

import { createChange, type Change, type Draft } from './change';
import { getRowKey } from './entry';
import type { Library } from './library';

/** An absent record was purged or has not been synced yet, so a link to it is left in place. */
type RecordState = 'live' | 'deleted' | 'absent';
type GetState = (kind: RecordKind, id: string | undefined) => RecordState;

export const songLinks = [
  { kind: 'lyrics', field: 'lyricsId', deletedField: 'deletedLyricsId' },
  { kind: 'autoturn', field: 'autoTurnId', deletedField: 'deletedAutoTurnId' },
] as const;

function updateSongLinks(song: Draft<'song'>, getState: GetState): Draft<'song'> {
  const updated = { ...song };
  for (const { kind, field, deletedField } of songLinks) {
    if (getState(kind, song[field]) === 'deleted') {
      updated[deletedField] = song[field];
      updated[field] = undefined;
    } else if (getState(kind, song[deletedField]) === 'live') {
      // A link made since the deletion takes priority.
      updated[field] ??= song[deletedField];
      updated[deletedField] = undefined;
    }
  }
  return updated;
}

/** Puts the deleted songs back among `songIds`, then takes out those that are deleted now. */
function updateSetlistLinks(setlist: Draft<'setlist'>, getState: GetState): Draft<'setlist'> {
  const allSongIds = [...setlist.songIds];
  let freeEntryCount = limits.setlistEntries - setlist.songIds.length;
  for (const { songId, index } of setlist.deletedSongs ?? []) {
    const state = getState('song', songId);
    if (state === 'absent' || setlist.songIds.includes(songId)) continue;
    if (state === 'live') freeEntryCount -= 1;
    if (state === 'deleted' || freeEntryCount >= 0) allSongIds.splice(index, 0, songId);
  }

  const isDeleted = (songId: string): boolean => getState('song', songId) === 'deleted';
  const deletedSongs = allSongIds
    .map((songId, index) => ({ songId, index }))
    .filter(({ songId }) => isDeleted(songId));
  return {
    ...setlist,
    songIds: allSongIds.filter((songId) => !isDeleted(songId)),
    deletedSongs: deletedSongs.length > 0 ? deletedSongs : undefined,
  };
}

function getRecordState(record: { deleted?: boolean } | undefined): RecordState {
  if (!record) return 'absent';
  return record.deleted ? 'deleted' : 'live';
}

function updateLinks(change: Change, getState: GetState): Change {
  const { kind, record } = change;
  if (kind === 'song') return { kind, record: updateSongLinks(record, getState) };
  if (kind === 'setlist') return { kind, record: updateSetlistLinks(record, getState) };
  return change;
}

/** Applies to the links of `version` each deletion and restore made since it was read. */
export function refreshLinks<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  version: Draft<Kind>,
): Draft<Kind> {
  const getState: GetState = (linkedKind, id) =>
    getRecordState(library.getEntry(linkedKind, id)?.record);
  return { ...version, ...updateLinks(createChange(kind, version), getState).record };
}

/** The live songs and setlists with a present or deleted link to one of `ids`. */
function findReferrers(library: Library, ids: ReadonlySet<string | undefined>): Change[] {
  const songs = library
    .list('song')
    .filter((song) =>
      songLinks.some(
        ({ field, deletedField }) => ids.has(song[field]) || ids.has(song[deletedField]),
      ),
    );
  const setlists = library
    .list('setlist')
    .filter(
      ({ songIds, deletedSongs = [] }) =>
        songIds.some((songId) => ids.has(songId)) ||
        deletedSongs.some(({ songId }) => ids.has(songId)),
    );
  return [
    ...songs.map((song) => createChange('song', song)),
    ...setlists.map((setlist) => createChange('setlist', setlist)),
  ];
}

/**
 * Completes `changes` that delete or restore records: songs and setlists lose their links to what
 * is deleted, and regain their links to what is restored.
 */
export function addLinkUpdates(library: Library, changes: readonly Change[]): Change[] {
  const referrers = findReferrers(library, new Set(changes.map(({ record }) => record.id)));
  const changesByKey = new Map(
    [...referrers, ...changes].map((change) => [getRowKey(change), change]),
  );

  const getState: GetState = (kind, id) => {
    if (id === undefined) return 'absent';
    const version =
      changesByKey.get(getRowKey({ kind, record: { id } })) ?? library.getEntry(kind, id);
    return getRecordState(version?.record);
  };

  return [...changesByKey.values()].map((change) =>
    change.record.deleted ? change : updateLinks(change, getState),
  );
}
