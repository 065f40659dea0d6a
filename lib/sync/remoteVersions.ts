import { documentOf, documentSchema } from '@shared/lyricsDocument';
import { recordKinds, recordSchemas, type RecordKind } from '@shared/records';
import * as z from 'zod';

import { getCompiledSchema } from '@/lib/library/compiledSchema';
import type { Entry } from '@/lib/library/entry';

import { getManifestKey } from './manifest';
import type { ManifestEntry, RecordServer, RemoteRow, VersionId } from './recordServer';
import type { SyncResult } from './syncResult';

/** The limit of `read_records` is 2,000. */
export const maxDownloadBatchCount = 1000;

export interface RemoteVersion extends VersionId {
  kind: RecordKind;
  record: Entry['record'];
  history: readonly VersionId[];
}

export interface FetchedVersions {
  versions: RemoteVersion[];
  /** The records that fail this app version's validation. */
  unreadable: SyncResult[];
  /** Whether a listed version was replaced or purged before it could be read. */
  isOutdated: boolean;
}

const namesSchema = z
  .object({ title: z.string(), name: z.string(), fileName: z.string() })
  .partial()
  .catch({});

export function createUnreadableResult(
  remote: Pick<ManifestEntry, 'kind' | 'id'>,
  record: unknown,
): SyncResult {
  const { title, name, fileName } = namesSchema.parse(record);
  return {
    key: getManifestKey(remote),
    kind: recordKinds.find((kind) => kind === remote.kind),
    id: remote.id,
    name: title || name || fileName || 'Unnamed item',
    outcome: 'failed',
    message: 'This version of Footlines cannot read it. Update the app, then sync again.',
  };
}

function isReadableBody(body: string): boolean {
  return documentOf(body, getCompiledSchema(documentSchema)) !== undefined;
}

function parseVersion(remote: ManifestEntry, row: RemoteRow): RemoteVersion | undefined {
  const kind = recordKinds.find((knownKind) => knownKind === remote.kind);
  const record = kind && getCompiledSchema(recordSchemas[kind]).safeParse(row.record).data;
  if (!record) return undefined;
  if (kind === 'lyrics' && 'body' in record && !isReadableBody(String(record.body)))
    return undefined;
  return { kind, record, hash: remote.hash, revision: remote.revision, history: row.history ?? [] };
}

/** Downloads and validates one batch of the versions that the manifest lists. */
export async function fetchVersions(
  server: RecordServer,
  batch: readonly ManifestEntry[],
  includeHistory: boolean,
): Promise<FetchedVersions> {
  const revisions = batch.map(({ revision }) => revision);
  const rows = await server.readRecords(revisions, includeHistory);
  const rowsByRevision = new Map(rows.map((row) => [row.revision, row]));

  const fetched: FetchedVersions = { versions: [], unreadable: [], isOutdated: false };
  for (const remote of batch) {
    const row = rowsByRevision.get(remote.revision);
    const version = row && parseVersion(remote, row);
    if (version) fetched.versions.push(version);
    else if (row) fetched.unreadable.push(createUnreadableResult(remote, row.record));
    else fetched.isOutdated = true;
  }
  return fetched;
}
