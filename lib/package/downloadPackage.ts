import { limits } from '@shared/limits';

import type { AccountStore } from '@/lib/account/accountStore';
import { Refusal } from '@/lib/refusal';
import { isDiskFull, writeFailure } from '@/lib/storage/writeFailure';
import type { BodyConsumer } from '@/lib/supabase/serverFetch';

import type { SavedFile, SavedPackage } from './exportPackage';
import { importPackage } from './importPackage';
import type { ImportedItem } from './importReport';
import { createPackageFileName } from './packageFileName';
import { throwIfCancelled, type PackageTask } from './packageTask';
import type { ZipFile } from './zipFile';

interface DownloadedPart {
  zipFile: ZipFile;
  index: number;
  count: number;
}

// Small parts need less temporary storage, and finish within a hosted function's time limit.
const importPartBytes = 25_000_000;

async function receivePart(
  body: ReadableStream<Uint8Array>,
  { zipPlatform, signal }: PackageTask,
  onChunk: (byteCount: number) => void,
): Promise<ZipFile> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await zipPlatform.receiveZip(body, onChunk);
    // The response has no Content-Length. A truncated zip lacks its central directory.
    await zipFile.listEntries(signal);
    return zipFile;
  } catch (cause) {
    zipFile?.release();
    throwIfCancelled(signal);
    if (isDiskFull(cause)) throw writeFailure(cause);
    throw new Refusal('The download was cut off. Check your connection and try again.', { cause });
  }
}

/** Downloads the account's package one part at a time, releasing each after `handlePart`. */
async function downloadParts(
  accountStore: AccountStore,
  task: PackageTask,
  maxPartBytes: number,
  handlePart: (part: DownloadedPart) => Promise<void>,
): Promise<void> {
  const { signal, onProgress } = task;
  const { settings } = await accountStore.platform.loadServerApi();
  const { version, partSizes } = await accountStore.callServer(
    (band, api) => api.fetchPackagePlan(band, maxPartBytes),
    signal,
  );
  const count = partSizes.length;
  const totalBytes = partSizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
  let previousPartsBytes = 0;

  for (const [index, partBytes] of partSizes.entries()) {
    const label = count === 1 ? 'Downloading' : `Downloading part ${index + 1} of ${count}`;
    const request = { version, maxPartBytes, partIndex: index };
    let receivedBytes = previousPartsBytes;
    const consumeBody: BodyConsumer<ZipFile> = (body, onChunk) =>
      receivePart(body, task, (byteCount) => {
        onChunk();
        receivedBytes += byteCount;
        onProgress({ label, fraction: receivedBytes / totalBytes });
      });
    const zipFile = await accountStore.callServer(
      (band, api) => api.downloadPackagePart(band, { settings, request, signal, consumeBody }),
      signal,
    );
    try {
      throwIfCancelled(signal);
      await handlePart({ zipFile, index, count });
    } finally {
      zipFile.release();
    }
    previousPartsBytes += partBytes;
  }
}

/** Imports the account's package. Each part is atomic, and a failure keeps the earlier parts. */
export async function importAccountPackage(
  accountStore: AccountStore,
  task: PackageTask,
  maxPartBytes = importPartBytes,
): Promise<ImportedItem[]> {
  const itemsByKey = new Map<string, ImportedItem>();
  const partTask = { ...task, onProgress: () => undefined };
  await downloadParts(accountStore, task, maxPartBytes, async ({ zipFile }) => {
    for (const item of await importPackage(zipFile, partTask, { isJustDownloaded: true })) {
      // A record that songs share is repeated in later parts, where it is always skipped.
      if (!itemsByKey.has(item.key)) itemsByKey.set(item.key, item);
    }
  });
  return [...itemsByKey.values()];
}

/** Saves each part of the account's package as a file. The library is not changed. */
export async function saveAccountPackage(
  accountStore: AccountStore,
  task: PackageTask,
  maxPartBytes: number = limits.packagePartBytes,
): Promise<SavedPackage> {
  const files: SavedFile[] = [];
  const date = new Date();
  await downloadParts(accountStore, task, maxPartBytes, async ({ zipFile, index, count }) => {
    const fileName = createPackageFileName(task.account.bandName, date, { index, count });
    await zipFile.saveAs(fileName);
    files.push({ fileName, sizeBytes: zipFile.sizeBytes });
  });
  return { files, missingTrackNames: [] };
}
