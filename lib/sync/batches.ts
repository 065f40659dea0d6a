const maxBatchBytes = 1_000_000;

const kindsByDependency = ['audio', 'lyrics', 'autoturn', 'song', 'setlist'];

/**
 * The sort key of a transfer. A live record precedes the records that link to it, and a tombstone
 * follows them, so an interrupted sync leaves no song without its lyrics, cues or track.
 */
export function getTransferRank(kind: string, isDeleted: boolean): number {
  const index = kindsByDependency.indexOf(kind);
  return isDeleted ? 2 * kindsByDependency.length - index : index;
}

/** Splits `items` in order, by `maxCount` and by size. An oversized item gets its own batch. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  maxCount: number,
  getSizeBytes: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const sizeBytes = getSizeBytes(item);
    if (batch && batch.length < maxCount && batchBytes + sizeBytes <= maxBatchBytes) {
      batch.push(item);
      batchBytes += sizeBytes;
    } else {
      batches.push([item]);
      batchBytes = sizeBytes;
    }
  }
  return batches;
}
