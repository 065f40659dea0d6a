import { entryFromText, entryToRow } from './entry';
import type { RecordStore } from './recordStore';

/** Marks every record in `store` as pending. A `Library` open on `store` must be reopened. */
export async function clearSyncedHashes(store: RecordStore): Promise<void> {
  const rows = (await store.readAll()).flatMap(([, text]) => {
    const entry = entryFromText(text);
    const isSynced = typeof entry !== 'string' && entry.syncedHash !== undefined;
    return isSynced ? [entryToRow({ ...entry, syncedHash: undefined })] : [];
  });
  if (rows.length > 0) await store.write(rows);
}
