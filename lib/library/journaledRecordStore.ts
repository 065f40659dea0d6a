import type {
  BatchListener,
  ExternalChanges,
  RecordStore,
  StoredRow,
  TabCoordinator,
} from './recordStore';

/** A key with its new text, or with undefined to remove it. */
export type StorageWrite = readonly [key: string, text: string | undefined];

/** Key-value storage that several tabs have open. Each read and each write is one transaction. */
export interface SharedStorage extends Omit<TabCoordinator, 'readExternalChanges'> {
  readInBatches(onBatch: BatchListener): Promise<void>;
  read(keys: readonly string[]): Promise<readonly (string | undefined)[]>;
  write(writes: readonly StorageWrite[]): Promise<void>;
}

/** A tab that is more writes behind than this reads every row again. */
export const JOURNAL_LENGTH = 100;

const JOURNAL_PREFIX = 'journal/';
const REVISION_KEY = `${JOURNAL_PREFIX}revision`;

function getJournalKey(revision: number): string {
  return `${JOURNAL_PREFIX}${revision % JOURNAL_LENGTH}`;
}

/**
 * Stores a revision number and the changed keys with every write, so that a tab finds what it
 * missed in the storage itself. A late or lost message between tabs cannot cause a stale write.
 */
export function createJournaledRecordStore(storage: SharedStorage): RecordStore {
  let knownRevision = 0;

  async function readInBatches(onBatch: BatchListener): Promise<void> {
    let revisionText: string | undefined;
    await storage.readInBatches((rows) => {
      revisionText ??= rows.find(([key]) => key === REVISION_KEY)?.[1];
      onBatch(rows.filter(([key]) => !key.startsWith(JOURNAL_PREFIX)));
    });
    knownRevision = Number(revisionText ?? 0);
  }

  async function readAll(): Promise<StoredRow[]> {
    const allRows: StoredRow[] = [];
    await readInBatches((rows) => allRows.push(...rows));
    return allRows;
  }

  async function write(writes: readonly StorageWrite[]): Promise<void> {
    const revision = knownRevision + 1;
    await storage.write([
      ...writes,
      [REVISION_KEY, String(revision)],
      [getJournalKey(revision), JSON.stringify(writes.map(([key]) => key))],
    ]);
    knownRevision = revision;
  }

  async function readMissedKeys(missedCount: number): Promise<string[]> {
    const journalKeys = Array.from({ length: missedCount }, (_, index) =>
      getJournalKey(knownRevision + 1 + index),
    );
    const journalTexts = await storage.read(journalKeys);
    return [...new Set(journalTexts.flatMap((text): string[] => JSON.parse(text ?? '[]')))];
  }

  async function readExternalChanges(): Promise<ExternalChanges> {
    const [revisionText] = await storage.read([REVISION_KEY]);
    const missedCount = Number(revisionText ?? 0) - knownRevision;
    if (missedCount === 0) return { rows: [], removedKeys: [] };
    // The count is negative after the storage was cleared.
    if (missedCount < 0 || missedCount > JOURNAL_LENGTH) {
      return { rows: await readAll(), removedKeys: undefined };
    }

    const keys = await readMissedKeys(missedCount);
    const texts = await storage.read(keys);
    const rows: StoredRow[] = [];
    const removedKeys: string[] = [];
    for (const [index, key] of keys.entries()) {
      const text = texts[index];
      if (text === undefined) removedKeys.push(key);
      else rows.push([key, text]);
    }
    knownRevision += missedCount;
    return { rows, removedKeys };
  }

  return {
    readAll,
    readInBatches,
    write,
    remove: (keys) => write(keys.map((key) => [key, undefined])),
    tabs: {
      readExternalChanges,
      runExclusive: storage.runExclusive,
      subscribeToWrites: storage.subscribeToWrites,
    },
  };
}
