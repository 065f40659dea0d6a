import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Reads `directory` recursively. Paths are relative to it, sorted, and use forward slashes. */
export function readDirectoryFiles(directory: string): { path: string; bytes: Buffer }[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(directory, name)).isFile())
    .sort()
    .map((name) => ({
      path: name.replaceAll(sep, '/'),
      bytes: readFileSync(join(directory, name)),
    }));
}
