import type { AudioFile } from '@shared/records';
import { getTrackFormat } from '@shared/trackFile';

import type { TrackStore } from '@/lib/audio/trackStore';
import { Refusal } from '@/lib/refusal';
import { writeFailure } from '@/lib/storage/writeFailure';

import { type Change, createChange } from './change';
import { createConflictCopy } from './conflictCopy';
import { type Entry, isPending } from './entry';
import type { Library } from './library';

interface BandStorage {
  library: Library;
  trackStore: TrackStore;
}

/** Never overwrites a record of `target`: a differing version is added as a conflict copy. */
function planChanges(entry: Entry, target: Library): Change[] {
  const { kind, record } = entry;
  const existing = target.getEntry(kind, record.id);
  if (!existing) return [createChange(kind, record)];
  if (record.deleted || existing.hash === entry.hash) return [];
  const isSuperseded =
    !isPending(entry) && Date.parse(record.updatedAt) < Date.parse(existing.record.updatedAt);
  return isSuperseded ? [] : [createChange(kind, createConflictCopy(kind, record, target.entries))];
}

async function moveTrack(audio: AudioFile, source: TrackStore, target: TrackStore): Promise<void> {
  const address = await source.locate(audio.hash);
  if (!address) return;
  try {
    await target.keep(audio.hash, getTrackFormat(audio.fileName), address.uri);
  } catch (error) {
    throw writeFailure(error);
  } finally {
    address.release?.();
  }
  await source.remove(audio.hash);
}

/**
 * Adds the records of `source` to `target` as pending changes, and moves their tracks one at
 * a time, which needs free space for only one. Idempotent. Once it resolves, `source` can be deleted.
 */
export async function moveLibrary(source: BandStorage, target: BandStorage): Promise<void> {
  if (source.library.unreadable.includes('newerFormat')) {
    throw new Refusal('A newer Footlines saved these songs. Update the app.');
  }
  await target.library.update(() =>
    [...source.library.entries.values()].flatMap((entry) => planChanges(entry, target.library)),
  );
  for (const audio of [
    ...source.library.list('audio'),
    ...source.library.listTombstones('audio'),
  ]) {
    await moveTrack(audio, source.trackStore, target.trackStore);
  }
}
