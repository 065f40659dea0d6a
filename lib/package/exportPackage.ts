import {
  getRecordPath,
  getTrackPath,
  packageDirectories,
  songsPlaceholderPath,
} from '@shared/packageLayout';
import { recordKinds, type RecordKind, type RecordOf } from '@shared/records';

import type { TrackAddress } from '@/lib/audio/trackStore';
import type { Library } from '@/lib/library/library';
import { explain, Refusal } from '@/lib/refusal';
import { writeFailure } from '@/lib/storage/writeFailure';

import { assertWithinPackageLimits } from './listPackageFiles';
import { createPackageFileName } from './packageFileName';
import { throwIfCancelled, type PackageTask } from './packageTask';
import type { ZipInput } from './zipFile';

export interface SavedFile {
  fileName: string;
  sizeBytes: number;
}

export interface SavedPackage {
  files: SavedFile[];
  /** The file names of the tracks that were left out because the device does not have them. */
  missingTrackNames: string[];
}

type Selection = { [Kind in RecordKind]: readonly RecordOf<Kind>[] };

function selectLibrary(library: Library): Selection {
  return {
    song: library.list('song'),
    lyrics: library.list('lyrics'),
    setlist: library.list('setlist'),
    autoturn: library.list('autoturn'),
    audio: library.list('audio'),
  };
}

function selectSetlist(library: Library, setlist: RecordOf<'setlist'>): Selection {
  const getRecords = <Kind extends RecordKind>(
    kind: Kind,
    ids: readonly (string | undefined)[],
  ): RecordOf<Kind>[] =>
    [...new Set(ids)].map((id) => library.get(kind, id)).filter((record) => record !== undefined);

  const songs = getRecords('song', setlist.songIds);
  const getLinkedIds = (field: 'lyricsId' | 'autoTurnId' | 'audioFileId'): (string | undefined)[] =>
    songs.map((song) => song[field]);
  return {
    song: songs,
    setlist: [setlist],
    lyrics: getRecords('lyrics', getLinkedIds('lyricsId')),
    autoturn: getRecords('autoturn', getLinkedIds('autoTurnId')),
    audio: getRecords('audio', getLinkedIds('audioFileId')),
  };
}

function createRecordInputs(selection: Selection): ZipInput[] {
  const inputs: ZipInput[] = Object.values(packageDirectories).map((path) => ({
    type: 'directory',
    path,
  }));
  if (selection.song.length === 0)
    inputs.push({ type: 'text', path: songsPlaceholderPath, text: '' });
  for (const kind of recordKinds) {
    for (const record of selection[kind]) {
      const text = JSON.stringify(record, null, 2);
      inputs.push({ type: 'text', path: getRecordPath(kind, record.id), text });
    }
  }
  return inputs;
}

/** A backup that the import would reject is worse than an error now. */
function assertImportable(inputs: readonly ZipInput[], trackBytes: number): void {
  const textBytes = inputs
    .map((input) => (input.type === 'text' ? new TextEncoder().encode(input.text).length : 0))
    .reduce((total, byteCount) => total + byteCount, 0);
  try {
    assertWithinPackageLimits(inputs.length, textBytes + trackBytes);
  } catch (cause) {
    throw new Refusal(`${explain(cause)} Export one setlist at a time.`, { cause });
  }
}

function* iterateWithProgress(inputs: readonly ZipInput[], task: PackageTask): Generator<ZipInput> {
  const getWeight = (input: ZipInput): number => (input.type === 'file' ? 100 : 1);
  const totalWeight = inputs.reduce((total, input) => total + getWeight(input), 0);
  let completedWeight = 0;
  for (const input of inputs) {
    throwIfCancelled(task.signal);
    task.onProgress({ label: 'Making the package', fraction: completedWeight / totalWeight });
    yield input;
    completedWeight += getWeight(input);
  }
}

async function saveZip(
  inputs: readonly ZipInput[],
  fileName: string,
  task: PackageTask,
): Promise<SavedFile> {
  const zipFile = await task.zipPlatform
    .createZip(iterateWithProgress(inputs, task), task.signal)
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : writeFailure(error);
    });
  try {
    throwIfCancelled(task.signal);
    await zipFile.saveAs(fileName);
    return { fileName, sizeBytes: zipFile.sizeBytes };
  } finally {
    zipFile.release();
  }
}

async function exportSelection(
  selection: Selection,
  name: string,
  task: PackageTask,
): Promise<SavedPackage> {
  const inputs = createRecordInputs(selection);
  const addresses: TrackAddress[] = [];
  const missingTrackNames: string[] = [];
  let trackBytes = 0;
  try {
    for (const audio of selection.audio) {
      const address = await task.trackStore.locate(audio.hash);
      if (address) {
        addresses.push(address);
        inputs.push({ type: 'file', path: getTrackPath(audio), uri: address.uri });
        trackBytes += audio.sizeBytes;
      } else {
        missingTrackNames.push(audio.fileName);
      }
    }
    assertImportable(inputs, trackBytes);
    const file = await saveZip(inputs, createPackageFileName(name, new Date()), task);
    return { files: [file], missingTrackNames };
  } finally {
    for (const address of addresses) address.release?.();
  }
}

/** Saves every live record, with the tracks that are on the device. */
export function exportLibrary(task: PackageTask): Promise<SavedPackage> {
  return exportSelection(selectLibrary(task.library), task.account.bandName, task);
}

/** Saves a setlist with its songs and their lyrics, cues and tracks. */
export async function exportSetlist(setlistId: string, task: PackageTask): Promise<SavedPackage> {
  const setlist = task.library.get('setlist', setlistId);
  if (!setlist) throw new Refusal('This setlist has been deleted.');
  return exportSelection(selectSetlist(task.library, setlist), setlist.name, task);
}
