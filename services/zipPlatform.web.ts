// The single-file build. With the default entry, Metro hoists the reader into the start-up bundle.
import {
  BlobReader,
  BlobWriter,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index.cjs';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { TrackAddress } from '@/lib/audio/trackStore';
import { createYielder } from '@/lib/package/createYielder';
import type { ZipEntry, ZipFile, ZipInput, ZipPlatform } from '@/lib/package/zipFile';

import { CachedBlobReader } from './zipBlobReader';

const zipMimeType = 'application/zip';
// Safari reads the URL only after the user has confirmed the download.
const downloadUrlLifetimeMs = 60_000;

function createBlobAddress(bytes: Uint8Array<ArrayBuffer>): TrackAddress {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

async function listEntries(blob: Blob, signal: AbortSignal): Promise<ZipEntry[]> {
  const reader = new ZipReader(new CachedBlobReader(blob), {
    checkCrc32: true,
    useWebWorkers: false,
    // `listPackageFiles` validates paths, with the same errors on every platform.
    filenameValidation: 'tolerant',
  });
  return (await reader.getEntries()).map((entry) => ({
    path: entry.filename,
    sizeBytes: entry.uncompressedSize,
    isDirectory: entry.directory,
    isEncrypted: entry.encrypted,
    // zip.js stops inflating as soon as the output exceeds `uncompressedSize`.
    readBytes: async () =>
      entry.directory ? new Uint8Array() : entry.getData(new Uint8ArrayWriter(), { signal }),
    getAddress: createBlobAddress,
  }));
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), downloadUrlLifetimeMs);
}

export function openZipBlob(source: Blob): ZipFile {
  let blob = source;
  return {
    sizeBytes: blob.size,
    listEntries: (signal) => listEntries(blob, signal),
    saveAs: async (fileName) => downloadBlob(blob, fileName),
    // Drops the reference, so the Blob is collected even while something retains this object.
    release() {
      blob = new Blob();
    },
  };
}

export function openPickedZip({ file, uri }: DocumentPickerAsset): ZipFile {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('DocumentPickerAsset.file is undefined.');
  return openZipBlob(file);
}

async function addInput(writer: ZipWriter<Blob>, input: ZipInput): Promise<unknown> {
  switch (input.type) {
    case 'directory':
      return writer.add(input.path, undefined, { directory: true });
    case 'text':
      return writer.add(input.path, new Uint8ArrayReader(new TextEncoder().encode(input.text)));
    case 'file':
      return writer.add(input.path, new BlobReader(await (await fetch(input.uri)).blob()));
  }
}

/** A Blob built from a stream is held by the browser, which can page it to disk. */
export const zipPlatform: ZipPlatform = {
  async createZip(inputs, signal) {
    const options = { level: 0, useWebWorkers: false, signal };
    const writer = new ZipWriter(new BlobWriter(zipMimeType), options);
    const yieldIfDue = createYielder();
    for (const input of inputs) {
      await addInput(writer, input);
      await yieldIfDue();
    }
    return openZipBlob(await writer.close());
  },

  async receiveZip(body, onChunk) {
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        onChunk(chunk.length);
        controller.enqueue(chunk);
      },
    });
    const headers = { 'Content-Type': zipMimeType };
    return openZipBlob(await new Response(body.pipeThrough(byteCounter), { headers }).blob());
  },
};
