import * as z from 'zod';

import type { ManifestPage, RecordUpload, RemoteRow, SaveResponse } from '@/lib/sync/recordServer';

import type { BandConnection } from './bandClient';
import { unwrapResponse } from './serverError';

const manifestPageSize = 5000;

const versionIdSchema = z.object({ hash: z.string(), revision: z.number() });

const manifestPageSchema = z.object({
  entries: z.array(
    versionIdSchema.extend({
      kind: z.string(),
      id: z.string(),
      deleted: z.boolean(),
      sizeBytes: z.number(),
    }),
  ),
  more: z.boolean(),
  revision: z.number(),
  purgeRevision: z.number(),
  restoredRevision: z.number().nullable(),
  liveCount: z.number(),
});

const remoteRowsSchema = z.array(
  z.object({
    revision: z.number(),
    record: z.unknown(),
    history: z.array(versionIdSchema).nullable(),
  }),
);

const saveResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion('outcome', [
      z.object({ outcome: z.enum(['saved', 'unchanged']), revision: z.number() }),
      z.object({ outcome: z.enum(['lost', 'tooLarge', 'tooMany', 'storageFull', 'invalid']) }),
    ]),
  ),
  previousRevision: z.number(),
  revision: z.number(),
});

export async function readChanges(
  { client }: BandConnection,
  since: number,
  knownRevision: number,
): Promise<ManifestPage> {
  const parameters = { since, known_revision: knownRevision, page_size: manifestPageSize };
  return manifestPageSchema.parse(unwrapResponse(await client.rpc('read_changes', parameters)));
}

export async function readRecords(
  { client }: BandConnection,
  revisions: readonly number[],
  includeHistory: boolean,
): Promise<RemoteRow[]> {
  const parameters = { revisions, include_history: includeHistory };
  return remoteRowsSchema.parse(unwrapResponse(await client.rpc('read_records', parameters)));
}

export async function saveRecords(
  { client }: BandConnection,
  changes: readonly RecordUpload[],
): Promise<SaveResponse> {
  return saveResponseSchema.parse(unwrapResponse(await client.rpc('save_records', { changes })));
}
