import type { Library } from '@/lib/library/library';
import { importPackage } from '@/lib/package/importPackage';
import type { ImportedItem } from '@/lib/package/importReport';
import type { PackageTask } from '@/lib/package/packageTask';
import type { ZipFile } from '@/lib/package/zipFile';
import { openZipBlob, zipPlatform } from '@/services/zipPlatform.web';

import { computeSha256 } from './computeSha256';
import { createTestLibrary } from './createTestLibrary';
import { createMemoryTrackStore } from './memoryTrackStore';
import type { PackageFiles } from './packageFixtures';
import { zipFiles } from './zipFiles';

export interface PackageDevice {
  library: Library;
  task: PackageTask;
  tracksByHash: Map<string, Blob>;
  savedZips: { fileName: string; zipFile: ZipFile }[];
  importZip(bytes: Uint8Array<ArrayBuffer>): Promise<ImportedItem[]>;
  importFiles(files: PackageFiles): Promise<ImportedItem[]>;
}

/** An in-memory device that uses the browser's zip code. Saved zips go to `savedZips`. */
export async function createPackageDevice(
  overrides: Partial<PackageTask> = {},
): Promise<PackageDevice> {
  const tracksByHash = new Map<string, Blob>();
  const savedZips: PackageDevice['savedZips'] = [];
  const captureSave = (zipFile: ZipFile): ZipFile => ({
    ...zipFile,
    saveAs: async (fileName) => void savedZips.push({ fileName, zipFile }),
    // A saved zip must stay readable.
    release: () => undefined,
  });
  const task: PackageTask = {
    library: (await createTestLibrary({})).library,
    trackStore: createMemoryTrackStore(tracksByHash),
    account: { id: 'test-account', bandName: 'The Ferries' },
    signal: new AbortController().signal,
    hashBytes: async (bytes) => computeSha256(bytes),
    onProgress: () => undefined,
    zipPlatform: {
      createZip: (...parameters) => zipPlatform.createZip(...parameters).then(captureSave),
      receiveZip: (...parameters) => zipPlatform.receiveZip(...parameters).then(captureSave),
    },
    ...overrides,
  };
  const importZip: PackageDevice['importZip'] = (bytes) =>
    importPackage(openZipBlob(new Blob([bytes])), task);
  return {
    library: task.library,
    task,
    tracksByHash,
    savedZips,
    importZip,
    importFiles: async (files) => importZip(await zipFiles(files)),
  };
}
