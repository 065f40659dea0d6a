import type { ChosenFile } from '@/lib/audio/newTrack';
import type { ImportSource } from '@/lib/import/importSource';
import type { TaskControl } from '@/lib/import/progress';
import { readSources } from '@/lib/import/readSources';
import { Refusal } from '@/lib/refusal';

import { checkTrackFile } from './chooseTrack';
import { openFilePicker } from './filePicker';
import { newId } from './newId';
import { readTrackTags } from './trackTags';

/** Null if the picker is cancelled. Any type, because ChordPro, OnSong and LRC have no MIME type. */
export async function pickImportFiles(): Promise<ChosenFile[] | null> {
  const files = await openFilePicker({ type: '*/*', multiple: true }).catch((cause: unknown) => {
    const message =
      'The files could not be opened. Check that they are on this device, and try again.';
    throw new Refusal(message, { cause });
  });
  return files.length > 0 ? files : null;
}

export function readImportFiles(
  files: readonly ChosenFile[],
  control: TaskControl,
): Promise<ImportSource[]> {
  return readSources(
    files,
    { createId: newId, checkTrack: checkTrackFile, readTags: readTrackTags },
    control,
  );
}
