import type { RecordKind } from '@shared/records';

export interface VersionId {
  hash: string;
  revision: number;
}

export interface ManifestEntry extends VersionId {
  /** A `RecordKind`, or a kind that a newer app version added. */
  kind: string;
  id: string;
  deleted: boolean;
  sizeBytes: number;
}

export interface ManifestPage {
  entries: ManifestEntry[];
  more: boolean;
  /** The `since` of the next request. */
  revision: number;
  /** The revision of the newest purged tombstone. */
  purgeRevision: number;
  /** After a restore from a backup, the highest revision that the server and the device share. */
  restoredRevision: number | null;
  /** The number of live records in the complete manifest. */
  liveCount: number;
}

export interface RemoteRow {
  revision: number;
  /** Not validated by the server. */
  record: unknown;
  /** The most recently replaced versions; null unless requested. */
  history: VersionId[] | null;
}

export interface RecordUpload {
  kind: RecordKind;
  id: string;
  content: string;
  updatedAt: string;
  baseHash: string | null;
  /** The revision of the manifest that the upload was planned from, if any. */
  manifestRevision?: number;
}

export type RejectionOutcome = 'tooLarge' | 'tooMany' | 'storageFull' | 'invalid';

export type SaveResult =
  { outcome: 'saved' | 'unchanged'; revision: number } | { outcome: 'lost' | RejectionOutcome };

export interface SaveResponse {
  /** One for each upload, in order. */
  results: SaveResult[];
  previousRevision: number;
  revision: number;
}

/** The band's records on the server. Every method rejects with an `AccountError`. */
export interface RecordServer {
  readChanges(since: number, knownRevision: number): Promise<ManifestPage>;
  /** Omits a revision that has been replaced or purged. */
  readRecords(revisions: readonly number[], includeHistory: boolean): Promise<RemoteRow[]>;
  saveRecords(uploads: readonly RecordUpload[]): Promise<SaveResponse>;
}
