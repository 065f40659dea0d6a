import type { NewTrack } from '@/lib/audio/newTrack';

import type { SongName } from './parseFileName';

interface SourceFile {
  id: string;
  fileName: string;
}

/** One song of a lyrics file. */
export interface LyricsSource extends SourceFile, SongName {
  kind: 'lyrics';
  note?: string;
  body: string;
  pageCount: number;
  /** Empty unless the file is timed. */
  cuesMs: number[];
}

export interface TrackFileSource extends SourceFile, SongName {
  kind: 'track';
  file: NewTrack;
}

export interface RejectedSource extends SourceFile {
  kind: 'rejected';
  reason: string;
}

/** What reading a file yields. */
export type ImportSource = LyricsSource | TrackFileSource | RejectedSource;

/** Frees the temporary files of the tracks in `sources`. */
export function releaseSources(sources: readonly ImportSource[]): void {
  for (const source of sources) {
    if (source.kind === 'track') source.file.release();
  }
}
