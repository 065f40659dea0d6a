import { groupBy } from '@/lib/groupBy';
import { getRowKey, type Entry } from '@/lib/library/entry';

import { getTransferRank, splitIntoBatches } from './batches';

const maxBatchCount = 200;

/** The row key of the record that `entry` is a live conflict copy of, if any. */
function getOriginalKey({ kind, record }: Entry): string | undefined {
  return record.conflictOf && !record.deleted ? `${kind}/${record.conflictOf}` : undefined;
}

/** The row keys of `entry`, its original, that record's original, and so on. */
function listChainKeys(entry: Entry, entriesByKey: ReadonlyMap<string, Entry>): string[] {
  const keys = [getRowKey(entry)];
  let originalKey = getOriginalKey(entry);
  // The `conflictOf` fields of an imported package can form a cycle.
  while (originalKey && !keys.includes(originalKey)) {
    keys.push(originalKey);
    const original = entriesByKey.get(originalKey);
    originalKey = original && getOriginalKey(original);
  }
  return keys;
}

/** Groups each record with its conflict copies and theirs. A copy precedes its original. */
function groupWithCopies(entries: readonly Entry[]): Entry[][] {
  const entriesByKey = new Map(entries.map((entry) => [getRowKey(entry), entry]));
  const getDepth = (entry: Entry): number => listChainKeys(entry, entriesByKey).length;
  const entriesByRootKey = groupBy(entries, (entry) => listChainKeys(entry, entriesByKey).at(-1));
  return [...entriesByRootKey.values()].map((group) =>
    group.sort((first, second) => getDepth(second) - getDepth(first)),
  );
}

/**
 * Puts each conflict copy before its original, in the same request. `save_records` then rejects the
 * original if it rejects the copy, and an interrupted sync cannot save one without the other.
 */
export function createUploadBatches(entries: readonly Entry[]): Entry[][] {
  const getRank = ({ kind, record }: Entry): number => getTransferRank(kind, record.deleted);
  const ordered = [...entries].sort((first, second) => getRank(first) - getRank(second));
  // A group is split by count only, because `save_records` refuses a longer list outright.
  const groups = groupWithCopies(ordered).flatMap((group) =>
    splitIntoBatches(group, maxBatchCount, () => 0),
  );
  const getSize = (group: Entry[]): number =>
    JSON.stringify(group.map(({ record }) => record)).length;
  const batches = splitIntoBatches(groups, maxBatchCount, getSize, (group) => group.length);
  return batches.map((batch) => batch.flat());
}
