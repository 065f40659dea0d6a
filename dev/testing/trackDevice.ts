import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { AudioFile } from '@shared/records';

import type { NewTrack } from '@/lib/audio/newTrack';
import { openLibrary } from '@/lib/library/library';
import { attachmentOf, saveSong } from '@/lib/song/saveSong';
import { createStoredValue } from '@/lib/storage/storedValue';
import { connectRecordServer } from '@/lib/sync/connectRecordServer';
import { runSync, type SyncOptions } from '@/lib/sync/runSync';
import type { SyncResult } from '@/lib/sync/syncResult';
import { syncStateSchema } from '@/lib/sync/syncState';
import { createBlobTransport } from '@/lib/sync/tracks/blobTransport';
import { createTrackSync } from '@/lib/sync/tracks/createTrackSync';
import { openNotFoundCache } from '@/lib/sync/tracks/notFoundCache';
import type { TrackServices } from '@/lib/sync/tracks/trackServices';

import { createMemoryTrackStore } from './memoryTrackStore';
import { TestDevice } from './testDevice';

export interface TrackDevice extends TrackServices {
  storage: TestDevice['storage'];
}

const hashBytes = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

async function openTrackDevice(device: TestDevice): Promise<TrackDevice> {
  return {
    account: device.store,
    storage: device.storage,
    library: await openLibrary(device.getRecordStore()),
    trackStore: createMemoryTrackStore(),
    transport: createBlobTransport(async (bytes) => hashBytes(bytes)),
  };
}

/** Runs a complete sync, which shares only persisted state with earlier ones. */
export async function syncDevice(
  device: TrackDevice,
  options?: Partial<Pick<SyncOptions, 'signal' | 'onProgress'>>,
): Promise<SyncResult[]> {
  const { account, library, storage } = device;
  const { signal = new AbortController().signal, onProgress = (): void => undefined } =
    options ?? {};
  const results: SyncResult[] = [];
  await runSync(
    {
      library,
      server: connectRecordServer(account, signal),
      tracks: createTrackSync(device, openNotFoundCache(library, storage, 'tracksNotFound')),
      state: createStoredValue(storage, 'sync', syncStateSchema),
      now: Date.now,
    },
    { signal, onProgress, onResults: (added) => results.push(...added) },
  );
  return results;
}

/** Creates a band on the local emulator, and returns two of its devices. */
export async function createTrackDevices(): Promise<[TrackDevice, TrackDevice]> {
  const { device, credentials } = await TestDevice.createBand();
  return [
    await openTrackDevice(device),
    await openTrackDevice(await TestDevice.signIn(credentials)),
  ];
}

/** An mp3 of random bytes, as `checkTrack` would return it. */
export function createRandomTrack(fileName: string, sizeBytes = 1000): NewTrack {
  const bytes = Buffer.concat([Buffer.from('ID3'), randomBytes(sizeBytes - 3)]);
  const uri = URL.createObjectURL(new Blob([bytes]));
  const facts = { fileName, sizeBytes, hash: hashBytes(bytes) };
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
