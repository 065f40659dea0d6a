import type { AudioFile, RecordOf, Song } from '@shared/records';
import { getStoredTrackName } from '@shared/trackFile';

import { groupBy } from '@/lib/groupBy';
import { isPending } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { compareNames } from '@/lib/library/names';
import { isUploadDeleted } from '@/lib/sync/tracks/deletedUpload';
import { needsUpload } from '@/lib/sync/tracks/selectUploads';

import type { RemoteMedia } from './remoteMedia';

export interface MediaTrack {
  /** The object name in Storage. */
  id: string;
  name: string;
  sizeBytes: number;
  /** Undefined for a stored object that no record describes. */
  audio?: AudioFile;
  /** Every record of the file, including tombstones and those that this device has not synced. */
  records: readonly AudioFile[];
  songs: readonly Song[];
  /** The songs in Recently deleted that link to the track. */
  deletedSongs: readonly Song[];
  /** `pending` is uploaded by the next sync, and `deviceOnly` only on request. */
  status: 'stored' | 'pending' | 'deviceOnly';
}

/** Prefers the server's version of a record, unless this device has changed it. */
function mergeRecords<Kind extends 'song' | 'audio'>(
  library: Library,
  kind: Kind,
  remoteRecords: readonly RecordOf<Kind>[] = [],
): RecordOf<Kind>[] {
  const recordsById = new Map(remoteRecords.map((record) => [record.id, record]));
  for (const record of [...library.list(kind), ...library.listTombstones(kind)]) {
    const entry = library.getEntry(kind, record.id);
    if (!recordsById.has(record.id) || (entry && isPending(entry))) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/**
 * Every stored track, and every track that only this device holds, A to Z. Without `remote`, lists
 * only the tracks that the next sync uploads. `deviceHashes` are the hashes in the track store.
 */
export function listMediaTracks(
  library: Library,
  bandId: string,
  deviceHashes: ReadonlySet<string>,
  remote: RemoteMedia | undefined,
): MediaTrack[] {
  const audioRecords = mergeRecords(library, 'audio', remote?.audioRecords);
  const recordsByObjectName = groupBy(audioRecords, getStoredTrackName);
  const songs = mergeRecords(library, 'song', remote?.songs);
  const songsByAudioId = groupBy(songs, ({ audioFileId }) => audioFileId);

  function createMediaTrack(
    id: string,
    sizeBytes: number,
    status: MediaTrack['status'],
  ): MediaTrack {
    const records = recordsByObjectName.get(id) ?? [];
    const audio = records.find(({ deleted }) => !deleted) ?? records[0];
    const linkedSongs = records
      .flatMap((record) => songsByAudioId.get(record.id) ?? [])
      .sort((first, second) => compareNames(first.title, second.title));
    return {
      id,
      name: audio?.fileName ?? `Unnamed track ${id.slice(0, 6)}`,
      sizeBytes,
      audio,
      records,
      songs: linkedSongs.filter(({ deleted }) => !deleted),
      deletedSongs: linkedSongs.filter(({ deleted }) => deleted),
      status,
    };
  }

  function isUploadPending(audio: AudioFile): boolean {
    const entry = library.getEntry('audio', audio.id);
    if (!entry || !isPending(entry) || isUploadDeleted(audio, bandId)) return false;
    return needsUpload(audio, entry.syncedRecord);
  }

  const tracksById = new Map(
    remote?.storedTracks.map(({ name, sizeBytes }) => [
      name,
      createMediaTrack(name, sizeBytes, 'stored'),
    ]),
  );
  for (const [id, records] of recordsByObjectName) {
    const localRecords = records.filter(({ deleted, hash }) => !deleted && deviceHashes.has(hash));
    if (!localRecords[0] || tracksById.has(id)) continue;
    const status = localRecords.some(isUploadPending) ? 'pending' : 'deviceOnly';
    if (remote || status === 'pending') {
      tracksById.set(id, createMediaTrack(id, localRecords[0].sizeBytes, status));
    }
  }
  return [...tracksById.values()].sort((first, second) => compareNames(first.name, second.name));
}
