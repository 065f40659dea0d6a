import { entryFromText, entryToRow, omitSyncState } from './entry';
import type { RecordStore } from './recordStore';

async function rewriteSyncedRows(store: RecordStore): Promise<void> {
  const rows = (await store.readAll()).flatMap(([, text]) => {
    const entry = entryFromText(text);
    return typeof entry === 'string' ? [] : [entryToRow(omitSyncState(entry))];
  });
  if (rows.length > 0) await store.write(rows);
}

/** Marks every record in `store` as pending. A `Library` open on `store` must be reopened. */
export function clearSyncedHashes(store: RecordStore): Promise<void> {
  const rewriteRows = (): Promise<void> => rewriteSyncedRows(store);
  return store.tabs ? store.tabs.runExclusive(rewriteRows) : rewriteRows();
}
