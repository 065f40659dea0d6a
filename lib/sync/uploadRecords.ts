import { getRowKey, isPending, markSynced, type Entry } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { serializeContent } from '@/lib/library/recordHash';

import { getHighestRevision } from './manifest';
import type { RecordServer, RecordUpload, RejectionOutcome, SaveResponse } from './recordServer';
import { createResult, type SyncResult } from './syncResult';
import { createUploadBatches } from './uploadBatches';

const rejectionMessages: Record<RejectionOutcome, string> = {
  storageFull: 'The band’s storage is full. Ask whoever runs Footlines for your band for more.',
  tooLarge: 'This is too large for the server. Shorten it and sync again.',
  tooMany: 'The band’s account holds as many of these as it can. Delete some and sync again.',
  invalid: 'The server could not read this. Edit it, save it and sync again.',
};

export interface UploadedBatch extends Omit<SaveResponse, 'results'> {
  results: SyncResult[];
  /** The row keys of the records whose server version must be read first. They stay pending. */
  outdatedKeys: string[];
}

function toUpload({ kind, record, syncedHash }: Entry): RecordUpload {
  const { id, updatedAt } = record;
  return { kind, id, updatedAt, content: serializeContent(record), baseHash: syncedHash ?? null };
}

/** Stores `sentHash` before the request. Skips an entry that has changed since it was listed. */
function markSent(library: Library, batch: readonly Entry[]): Promise<Entry[]> {
  return library.runExclusive(async (writer) => {
    const sentEntries = batch.flatMap((listed) => {
      const current = library.entries.get(getRowKey(listed));
      if (current?.hash !== listed.hash || !isPending(current)) return [];
      return { ...current, sentHash: current.hash, sentRecord: undefined };
    });
    await writer.write(sentEntries);
    return sentEntries;
  });
}

function applyResponse(
  library: Library,
  sentEntries: readonly Entry[],
  response: SaveResponse,
): Promise<UploadedBatch> {
  return library.runExclusive(async (writer) => {
    const batch: UploadedBatch = { ...response, results: [], outdatedKeys: [] };
    const updatedEntries: Entry[] = [];
    for (const [index, sent] of sentEntries.entries()) {
      const result = response.results[index];
      const current = library.entries.get(getRowKey(sent));
      if (!result || current?.sentHash !== sent.hash) continue;

      if ('revision' in result) {
        updatedEntries.push(markSynced(current, { hash: sent.hash, revision: result.revision }));
        batch.results.push(
          createResult(sent, sent.record.deleted ? 'deletedRemotely' : 'uploaded'),
        );
        continue;
      }
      updatedEntries.push({ ...current, sentHash: undefined, sentRecord: undefined });
      if (result.outcome === 'lost') batch.outdatedKeys.push(getRowKey(sent));
      else batch.results.push(createResult(sent, 'rejected', rejectionMessages[result.outcome]));
    }
    await writer.write(updatedEntries);
    return batch;
  });
}

/** Makes a request only if the save did not directly follow a revision that this device holds. */
async function wasServerRestored(
  library: Library,
  server: RecordServer,
  { previousRevision, revision }: SaveResponse,
): Promise<boolean> {
  const knownRevision = getHighestRevision(library.entries);
  if (knownRevision === 0 || knownRevision === previousRevision) return false;
  const { restoredRevision } = await server.readChanges(revision, knownRevision);
  return restoredRevision !== null;
}

/** Uploads pending `entries` by compare-and-swap. An entry edited in the meantime stays pending. */
export async function uploadRecords(
  library: Library,
  server: RecordServer,
  { entries, manifestRevision }: { entries: readonly Entry[]; manifestRevision?: number },
  onBatch: (batch: UploadedBatch) => void,
): Promise<void> {
  for (const batch of createUploadBatches(entries)) {
    const sentEntries = await markSent(library, batch);
    if (sentEntries.length === 0) continue;
    const uploads = sentEntries.map((entry) => ({ ...toUpload(entry), manifestRevision }));
    const response = await server.saveRecords(uploads);
    if (await wasServerRestored(library, server, response)) {
      // Storing a revision issued after the restore would hide the restore from `readManifest`.
      return onBatch({ ...response, results: [], outdatedKeys: sentEntries.map(getRowKey) });
    }
    onBatch(await applyResponse(library, sentEntries, response));
  }
}
