export type StoredRow = readonly [key: string, text: string];

/** Where one band's records live on the device: one key per record. */
export interface RecordStore {
  readAll(): Promise<readonly StoredRow[]>;
  /** Writes every row, or none. */
  write(rows: readonly StoredRow[]): Promise<void>;
}
