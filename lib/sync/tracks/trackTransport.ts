import type { TrackAddress } from '@/lib/audio/trackStore';

/** One track's object in Storage. Browsers transfer a Blob; phones stream through a signed URL. */
export interface TrackObject {
  contentType: string;
  uploadBlob(blob: Blob): Promise<void>;
  downloadBlob(): Promise<Blob>;
  /** `put` sends the file to `signedUrl` with HTTP PUT and returns the response body. */
  uploadWithSignedUrl(put: (signedUrl: string) => Promise<string>): Promise<void>;
  createDownloadUrl(): Promise<string>;
}

/** A temporary copy of a track, not yet verified. */
export interface DownloadedTrack extends Required<TrackAddress> {
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** The platform-specific part of a transfer. A network failure rejects as `unreachable`. */
export interface TrackTransport {
  uploadFile(object: TrackObject, sourceUri: string, signal: AbortSignal): Promise<void>;
  downloadFile(object: TrackObject, signal: AbortSignal): Promise<DownloadedTrack>;
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
