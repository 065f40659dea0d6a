import type { AudioFile } from '@shared/records';
import { getStoredTrackName } from '@shared/trackFile';

import { getErrorCode } from '@/lib/account/accountError';
import { createChange } from '@/lib/library/change';
import type { Entry } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { recordHash } from '@/lib/library/recordHash';
import { findSongsUsing } from '@/lib/library/references';
import { Refusal } from '@/lib/refusal';
import { saveAttachment, type Attachment } from '@/lib/song/saveSong';
import { connectRecordServer } from '@/lib/sync/connectRecordServer';
import { createDeletedUpload } from '@/lib/sync/tracks/deletedUpload';
import type { TrackServices } from '@/lib/sync/tracks/trackServices';
import type { TrackUploader } from '@/lib/sync/tracks/trackUploader';
import { uploadRecords } from '@/lib/sync/uploadRecords';

import type { MediaTrack } from './mediaList';
import { createUploadRequest } from './requestUpload';

/** The upload failed because of `cause`, but the track is on the device and pending. */
export class DeferredUploadError extends Error {}

function findLocalRecords(library: Library, track: MediaTrack): AudioFile[] {
  return library.list('audio').filter((audio) => getStoredTrackName(audio) === track.id);
}

/** Sends `records` ahead of the next sync. One that cannot be sent stays pending. */
async function publishRecords(
  { account, library }: TrackServices,
  records: readonly AudioFile[],
): Promise<void> {
  const entries = records.flatMap(({ id }) => library.getEntry('audio', id) ?? []);
  const server = connectRecordServer(account);
  await uploadRecords(library, server, { entries }, () => undefined).catch(() => undefined);
}

/** Runs `save` after `upload` has succeeded or failed, but not after it was cancelled. */
async function uploadThenSave(upload: Promise<void>, save: () => Promise<void>): Promise<void> {
  try {
    await upload;
  } catch (cause) {
    if (getErrorCode(cause) === 'cancelled') throw cause;
    await save();
    throw new DeferredUploadError('Upload deferred to the next sync.', { cause });
  }
  await save();
}

/** Uploads a checked file and adds it to the library, where the Song editor can attach it. */
export async function uploadNewTrack(
  services: TrackServices,
  uploadAudio: TrackUploader,
  attachment: Attachment,
): Promise<AudioFile> {
  const { library, trackStore } = services;
  await uploadThenSave(uploadAudio(attachment.audio, attachment.track.uri), () =>
    saveAttachment(library, trackStore, attachment, (getChanges) => library.update(getChanges)),
  );
  await publishRecords(services, [attachment.audio]);
  return attachment.audio;
}

/** Uploads a track that this device holds and the account does not. */
export async function uploadDeviceTrack(
  services: TrackServices,
  uploadAudio: TrackUploader,
  track: MediaTrack,
): Promise<AudioFile> {
  const { library } = services;
  const [audio] = findLocalRecords(library, track);
  if (!audio) throw new Refusal('This track is no longer on this device.');
  await uploadThenSave(uploadAudio(audio), () =>
    library.update(() => findLocalRecords(library, track).map(createUploadRequest)),
  );
  await publishRecords(services, findLocalRecords(library, track));
  return audio;
}

/** Stores the track's live records that only the server has, so that this device can delete them. */
function storeRemoteRecords(library: Library, track: MediaTrack): Promise<void> {
  return library.runExclusive((writer) => {
    const entries = track.records
      .filter(({ id, deleted }) => !deleted && !library.getEntry('audio', id))
      .map((record): Entry => {
        const hash = recordHash(record);
        return { kind: 'audio', record, hash, syncedHash: hash };
      });
    return writer.write(entries);
  });
}

/** Stores the deletion in the track's records, so that it survives a restore of the server. */
function markUploadDeleted({ account, library }: TrackServices, track: MediaTrack): Promise<void> {
  const bandId = account.requireAccount().id;
  return library.update(() =>
    findLocalRecords(library, track).map((audio) => {
      // The server's version can hold an upload request that this device has not synced.
      const latestVersion = track.records.find(({ id }) => id === audio.id) ?? audio;
      const deletedUpload = createDeletedUpload(latestVersion, bandId);
      return createChange('audio', { ...audio, deletedUpload });
    }),
  );
}

/** Deletes the track's records, unless a song uses it. */
export function deleteUnusedRecords(library: Library, track: MediaTrack): Promise<void> {
  return library.update(() => {
    const records = findLocalRecords(library, track);
    const isUsed = records.some(({ id }) => findSongsUsing(library, 'audio', id).length > 0);
    if (isUsed || track.songs.length > 0) return [];
    return records.map((audio) => createChange('audio', { ...audio, deleted: true }));
  });
}

/** Removes the stored object. Songs keep their link, so a device that holds the file still plays it. */
export async function deleteStoredTrack(services: TrackServices, track: MediaTrack): Promise<void> {
  await services.account.callServer((band, api) => api.removeStoredTracks(band, [track.id]));
  await storeRemoteRecords(services.library, track);
  await markUploadDeleted(services, track);
  const records = findLocalRecords(services.library, track);
  await deleteUnusedRecords(services.library, track);
  await publishRecords(services, records);
}
