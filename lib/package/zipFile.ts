import type { TrackAddress } from '@/lib/audio/trackStore';

/** An entry as the zip's central directory declares it. None of its fields is trusted. */
export interface ZipEntry {
  path: string;
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
  /** Rejects if the content does not match `sizeBytes` or its checksum. */
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns a URI for `bytes`, the result of `readBytes`, that `TrackStore.keep` accepts. */
  getAddress(bytes: Uint8Array<ArrayBuffer>): TrackAddress;
}

/** A zip in the device's temporary storage, valid until `release`. */
export interface ZipFile {
  sizeBytes: number;
  /** Extracts nothing. `signal` also cancels the entries' reads. */
  listEntries(signal: AbortSignal): Promise<ZipEntry[]>;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  saveAs(fileName: string): Promise<void>;
  release(): void;
}

export type ZipInput =
  | { type: 'directory'; path: string }
  | { type: 'text'; path: string; text: string }
  | { type: 'file'; path: string; uri: string };

export interface ZipPlatform {
  /** Writes an uncompressed zip, consuming `inputs` one at a time. */
  createZip(inputs: Iterable<ZipInput>, signal: AbortSignal): Promise<ZipFile>;
  /** Stores the zip in `body`, and calls `onChunk` with the size of each chunk. */
  receiveZip(
    body: ReadableStream<Uint8Array>,
    onChunk: (byteCount: number) => void,
  ): Promise<ZipFile>;
}
