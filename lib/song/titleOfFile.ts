import { limits } from '@shared/limits';

/** A first guess at a song's title: "Night_Ferry.mp3" is "Night Ferry". */
export function titleOfFile(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(/[_\s]+/g, ' ')
    .slice(0, limits.titleLength)
    .trim();
}
