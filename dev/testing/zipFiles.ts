import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { ZipWriterConstructorOptions } from '@zip.js/zip.js';

import { encodeContent, type PackageFiles } from './packageFixtures';

/** A deflated zip of `files`. A path that ends in a slash is a directory entry. */
export async function zipFiles(
  files: PackageFiles,
  options?: ZipWriterConstructorOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files)) {
    if (content === undefined) continue;
    await writer.add(
      path,
      path.endsWith('/') ? undefined : new Uint8ArrayReader(encodeContent(content)),
    );
  }
  return writer.close();
}

/** The files of a zip by path, without its directory entries. */
export async function unzipFiles(zipBytes: Uint8Array): Promise<Record<string, Uint8Array>> {
  const options = { useWebWorkers: false, checkCrc32: true };
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(zipBytes)), options);
  const files: Record<string, Uint8Array> = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) files[entry.filename] = await entry.getData(new Uint8ArrayWriter());
  }
  return files;
}
