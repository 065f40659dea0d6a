const maxBatchBytes = 1_000_000;

// Cues precede lyrics, so that storage commits their many small rows while lyrics are being parsed.
const kindsByDependency = ['audio', 'autoturn', 'lyrics', 'song', 'setlist'];

/**
 * The sort key of a transfer. A live record precedes the records that link to it, and a tombstone
 * follows them, so an interrupted sync leaves no song without its lyrics, cues or track.
 */
export function getTransferRank(kind: string, isDeleted: boolean): number {
  const index = kindsByDependency.indexOf(kind);
  return isDeleted ? 2 * kindsByDependency.length - index : index;
}

/** Splits `items` in order, by `maxCount` records and by size. An oversized item gets its own batch. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  maxCount: number,
  getSizeBytes: (item: Item) => number,
  getRecordCount: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let batchRecordCount = 0;
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const recordCount = getRecordCount(item);
    const sizeBytes = getSizeBytes(item);
    const fitsBatch =
      batchRecordCount + recordCount <= maxCount && batchBytes + sizeBytes <= maxBatchBytes;
    if (batch && fitsBatch) {
      batch.push(item);
      batchRecordCount += recordCount;
      batchBytes += sizeBytes;
    } else {
      batches.push([item]);
      batchRecordCount = recordCount;
      batchBytes = sizeBytes;
    }
  }
  return batches;
}
