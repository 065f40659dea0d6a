import assert from 'node:assert';

import type { RecordKind } from '@shared/records';

import { createChange, type Draft } from '@/lib/library/change';
import { nameOf } from '@/lib/library/names';

import { computeSha256 } from './computeSha256';
import { sampleLibrary } from './sampleLibrary';
import { SyncTestDevice } from './syncTestDevice';

interface SyncedBand {
  phone: SyncTestDevice;
  tablet: SyncTestDevice;
  ids: Record<'song' | 'otherSong' | 'lyrics' | 'setlist', string | undefined>;
}

export async function syncInOrder(...devices: SyncTestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Two synced devices with "Low Tide" (lyrics and cues), "Red Kite" and a setlist of both. */
export async function createSyncedBand(): Promise<SyncedBand> {
  const [phone, tablet] = await SyncTestDevice.createBand(2);
  assert(phone && tablet);
  const { changes, ids } = sampleLibrary({
    songs: [{ title: 'Low Tide', pages: ['One', 'Two'], cuesMs: [2000] }, { title: 'Red Kite' }],
    setlists: [{ name: 'Friday', songs: ['Low Tide', 'Red Kite'] }],
  });
  await phone.library.save(changes);
  await syncInOrder(phone, tablet);
  return {
    phone,
    tablet,
    ids: {
      song: ids.songs['Low Tide'],
      otherSong: ids.songs['Red Kite'],
      lyrics: ids.lyrics['Low Tide'],
      setlist: ids.setlists.Friday,
    },
  };
}

export function editRecord(
  { library }: SyncTestDevice,
  kind: RecordKind,
  id: string,
  fields: object,
): Promise<void> {
  const record = library.get(kind, id);
  assert(record, `No live ${kind} has the id ${id}.`);
  return library.save([createChange(kind, { ...record, ...fields })]);
}

export function getNames({ library }: SyncTestDevice, kind: RecordKind): string[] {
  return library.list(kind).map((record) => nameOf(kind, record));
}

/** Links the song to a new track, whose bytes are derived from `audioId`. */
export async function attachTrack(
  device: SyncTestDevice,
  songId: string,
  audioId: string,
): Promise<Draft<'audio'>> {
  const bytes = Buffer.from(`ID3${audioId}`);
  const hash = computeSha256(bytes);
  const record = { id: audioId, hash, fileName: 'track.mp3', sizeBytes: bytes.length };
  await device.trackStore.keep(hash, 'mp3', `data:audio/mpeg;base64,${bytes.toString('base64')}`);
  await device.library.save([{ kind: 'audio', record }]);
  await editRecord(device, 'song', songId, { audioFileId: audioId });
  return record;
}
