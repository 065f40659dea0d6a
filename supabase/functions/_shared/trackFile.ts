import type { AudioFile } from './records.ts';

export function getTrackFormat(fileName: string): 'mp3' | 'm4a' {
  return /\.m4a$/i.test(fileName) ? 'm4a' : 'mp3';
}

/** The track's object name in Storage, relative to the band's directory. */
export function getStoredTrackName({
  hash,
  fileName,
}: Pick<AudioFile, 'hash' | 'fileName'>): string {
  return `${hash}.${getTrackFormat(fileName)}`;
}
