import type { AudioFile } from '@shared/records';

import type { TrackFormat } from '@/lib/audio/trackFormat';

export type TrackIdentity = Pick<AudioFile, 'fileName' | 'hash'>;

export function getDeclaredFormat({ fileName }: TrackIdentity): TrackFormat {
  return /\.m4a$/i.test(fileName) ? 'm4a' : 'mp3';
}

/** The track's name in the band's Storage directory. */
export function getObjectName(track: TrackIdentity): string {
  return `${track.hash}.${getDeclaredFormat(track)}`;
}
