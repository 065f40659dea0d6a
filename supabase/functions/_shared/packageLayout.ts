import * as z from 'zod';

import type { AudioFile, RecordKind } from './records.ts';
import { getTrackFormat } from './trackFile.ts';

export const packageDirectories = {
  song: 'songs',
  lyrics: 'lyrics',
  setlist: 'setlists',
  autoturn: 'autoturn',
  audio: 'audio',
} as const satisfies Record<RecordKind, string>;

/** Written when there are no songs: `songs/` is required, and zip tools drop empty directories. */
export const songsPlaceholderPath = 'songs/.keep';

export const accountManifestPath = 'account.json';

/** Written by `build-package`: identifies the records that are copies of the account's. */
export const accountManifestSchema = z.object({
  accountId: z.string(),
  createdAt: z.iso.datetime(),
  versionsByPath: z.record(z.string(), z.object({ hash: z.string(), revision: z.int() })),
});

export type AccountManifest = z.infer<typeof accountManifestSchema>;

export function getRecordPath(kind: RecordKind, id: string): string {
  return `${packageDirectories[kind]}/${id}.json`;
}

export function getTrackPath({ id, fileName }: Pick<AudioFile, 'id' | 'fileName'>): string {
  return `${packageDirectories.audio}/${id}.${getTrackFormat(fileName)}`;
}
