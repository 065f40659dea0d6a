export type StoredRow = readonly [key: string, text: string];

export type BatchListener = (rows: readonly StoredRow[]) => void;

/** What other tabs wrote since this store last read or wrote. */
export interface ExternalChanges {
  rows: readonly StoredRow[];
  /** Undefined when `rows` is the complete contents, so that any other key was removed. */
  removedKeys: readonly string[] | undefined;
}

/** Coordinates the browser tabs that have one band's storage open. */
export interface TabCoordinator {
  /** Runs `task` under a lock that all of the tabs share. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Call under the lock, and before every write. */
  readExternalChanges(): Promise<ExternalChanges>;
  subscribeToWrites(listener: () => void): () => void;
}

/** Where one band's records live on the device: one key per record. */
export interface RecordStore {
  readAll(): Promise<readonly StoredRow[]>;
  /** Reads what `readAll` does, so that one batch can be parsed while the next is being read. */
  readInBatches?(onBatch: BatchListener): Promise<void>;
  /** Writes every row, or none. */
  write(rows: readonly StoredRow[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Absent on iOS and Android, where one app instance owns the storage. */
  tabs?: TabCoordinator;
}
