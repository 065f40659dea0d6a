import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import { createYielder } from '@/lib/package/createYielder';
import type { ZipEntry, ZipFile, ZipInput, ZipPlatform } from '@/lib/package/zipFile';
import { Refusal } from '@/lib/refusal';

import { createCacheDirectory, deleteCacheItem } from './packageCache';
import { watchDirectorySize } from './watchDirectorySize';

/** The disk space that an entry may use beyond its content: a partial block and its directories. */
const ENTRY_OVERHEAD_BYTES = 8192;

/** react-native-zip-archive takes plain paths: it does not percent-decode a `file://` URI. */
function getNativePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Android extracts a backslash as a directory separator. iOS keeps it in the file name. */
function getExtractedFile(directory: Directory, entryPath: string): File {
  const path = Platform.OS === 'android' ? entryPath.replaceAll('\\', '/') : entryPath;
  return new File(directory, path);
}

async function extractZip(
  file: File,
  outputDirectory: Directory,
  entries: readonly { size: number }[],
  signal: AbortSignal,
): Promise<void> {
  const unpackedBytes = entries.reduce((total, entry) => total + entry.size, 0);
  // iOS reports a full disk only as "failed to write extracted file".
  if (unpackedBytes > Paths.availableDiskSpace) {
    throw new Error(`ENOSPC: extraction needs ${unpackedBytes} bytes.`);
  }

  // The native extractors have no size limit. iOS cancels at once, and Android after the entry.
  const maxBytes = unpackedBytes + entries.length * ENTRY_OVERHEAD_BYTES;
  const sizeLimitController = new AbortController();
  const stopWatching = watchDirectorySize(outputDirectory, maxBytes, () =>
    sizeLimitController.abort(),
  );
  try {
    const options = { signal: AbortSignal.any([signal, sizeLimitController.signal]) };
    await unzip(getNativePath(file), getNativePath(outputDirectory), options);
  } finally {
    stopWatching();
  }
}

async function listEntries(
  file: File,
  outputDirectory: Directory,
  signal: AbortSignal,
): Promise<ZipEntry[]> {
  const entries = await listContents(getNativePath(file));
  let extraction: Promise<void> | undefined;

  return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
    path,
    sizeBytes: size,
    isDirectory,
    isEncrypted,
    async readBytes() {
      // The first read extracts the whole zip, because each native call scans all of its entries.
      extraction ??= extractZip(file, outputDirectory, entries, signal);
      await extraction;
      const extractedFile = getExtractedFile(outputDirectory, path);
      // The native extractors do not stop at the declared size.
      if (extractedFile.size !== size) {
        throw new Error(`Entry declares ${size} bytes but has ${extractedFile.size}.`);
      }
      return extractedFile.bytes();
    },
    getAddress: () => ({ uri: getExtractedFile(outputDirectory, path).uri }),
  }));
}

/** The shared file outlives the call: on Android the receiving app reads it later. */
async function shareZip(file: File, fileName: string): Promise<void> {
  try {
    const sharedFile = new File(createCacheDirectory(), fileName);
    // `move` changes the `uri` of its instance, and `file` is deleted on release.
    await new File(file.uri).move(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  } catch (cause) {
    throw new Refusal('The package could not be shared. Please try again.', { cause });
  }
}

/** Takes ownership of `file` and `workDirectory`, and deletes both on release. */
function openZip(file: File, workDirectory: Directory): ZipFile {
  return {
    sizeBytes: file.size,
    listEntries: (signal) => listEntries(file, new Directory(workDirectory, 'extracted'), signal),
    saveAs: (fileName) => shareZip(file, fileName),
    release() {
      deleteCacheItem(file);
      deleteCacheItem(workDirectory);
    },
  };
}

/** `asset` must be the picker's copy in the cache directory. */
export function openPickedZip(asset: DocumentPickerAsset): ZipFile {
  return openZip(new File(asset.uri), createCacheDirectory());
}

async function createTemporaryZip(writeZip: (file: File) => Promise<void>): Promise<ZipFile> {
  const workDirectory = createCacheDirectory();
  const file = new File(workDirectory, 'package.zip');
  try {
    await writeZip(file);
    return openZip(file, workDirectory);
  } catch (error) {
    deleteCacheItem(workDirectory);
    throw error;
  }
}

async function stageInputs(inputs: Iterable<ZipInput>, directory: Directory): Promise<void> {
  const yieldIfDue = createYielder();
  for (const input of inputs) {
    if (input.type === 'directory') new Directory(directory, input.path).create();
    else if (input.type === 'text') new File(directory, input.path).write(input.text);
    else await new File(input.uri).copy(new File(directory, input.path));
    await yieldIfDue();
  }
}

export const zipPlatform: ZipPlatform = {
  createZip: (inputs, signal) =>
    createTemporaryZip(async (file) => {
      const stagingDirectory = createCacheDirectory();
      try {
        await stageInputs(inputs, stagingDirectory);
        const options = { compressionLevel: NO_COMPRESSION, signal };
        await zip(getNativePath(stagingDirectory), getNativePath(file), options);
      } finally {
        deleteCacheItem(stagingDirectory);
      }
    }),

  receiveZip: (body, onChunk) =>
    createTemporaryZip(async (file) => {
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      const reader = body.getReader();
      try {
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          handle.writeBytes(chunk.value);
          onChunk(chunk.value.length);
        }
      } finally {
        handle.close();
        // Stops the transfer after a failed write. Rejects if the stream itself has failed.
        await reader.cancel().catch(() => undefined);
      }
    }),
};
