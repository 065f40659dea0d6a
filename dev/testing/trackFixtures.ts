import { randomBytes, randomUUID } from 'node:crypto';

import type { AudioFile } from '@shared/records';

import type { NewTrack } from '@/lib/audio/newTrack';
import { attachmentOf, saveSong } from '@/lib/song/saveSong';
import type { TrackServices } from '@/lib/sync/tracks/trackServices';

import { computeSha256 } from './computeSha256';
import { SyncTestDevice } from './syncTestDevice';

/** Creates a band on the local emulator, and returns two of its devices. */
export function createTrackDevices(): Promise<SyncTestDevice[]> {
  return SyncTestDevice.createBand(2);
}

/** An mp3 of random bytes, as `checkTrack` would return it. */
export function createRandomTrack(fileName: string, sizeBytes = 1000): NewTrack {
  const bytes = Buffer.concat([Buffer.from('ID3'), randomBytes(sizeBytes - 3)]);
  const uri = URL.createObjectURL(new Blob([bytes]));
  const facts = { fileName, sizeBytes, hash: computeSha256(bytes) };
  return { facts, format: 'mp3', uri, release: () => URL.revokeObjectURL(uri) };
}

/** Saves a song with `track` attached, as the Song editor does. */
export async function addSongWithTrack(
  { library, trackStore }: TrackServices,
  title: string,
  track = createRandomTrack(`${title}.mp3`),
): Promise<{ songId: string; audio: AudioFile }> {
  const songId = randomUUID();
  const attachment = attachmentOf(library, track, randomUUID());
  const edits = { title, audioFileId: attachment.audio.id };
  await saveSong(library, trackStore, { id: songId, edits, attachment });
  return { songId, audio: attachment.audio };
}
