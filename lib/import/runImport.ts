import { splitByWeight } from '@shared/splitByWeight';

import type { NewTrack } from '@/lib/audio/newTrack';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Change } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { explain } from '@/lib/refusal';
import { attachmentOf, saveAttachment } from '@/lib/song/saveSong';

import type { ImportItem } from './importItem';
import { createItemChanges } from './itemChanges';
import type { TaskControl } from './progress';

export interface ImportTarget {
  library: Library;
  trackStore: TrackStore;
  createId(): string;
}

export interface ItemOutcome extends ImportItem {
  status: 'imported' | 'skipped' | 'failed' | 'cancelled';
  errorMessage?: string;
}

const BATCH_SIZE = 100;
const CONCURRENT_BATCH_COUNT = 3;

function getTrackToStore({ track, action }: ImportItem): NewTrack | undefined {
  return action.type === 'update' && !action.parts.includes('track') ? undefined : track?.file;
}

/** Writes all of `items` or none. At most one of them has a track to store. */
function writeItems(
  items: readonly ImportItem[],
  { library, trackStore, createId }: ImportTarget,
): Promise<void> {
  const track = items.map(getTrackToStore).find(Boolean);
  const attachment = track && attachmentOf(library, track, createId());
  const getItemChanges = (): Change[] =>
    items.flatMap((item) =>
      createItemChanges(library, item, createId, getTrackToStore(item) && attachment?.audio),
    );

  if (!attachment) return library.update(getItemChanges);
  return saveAttachment(library, trackStore, attachment, (getTrackChanges) =>
    library.update(() => [...getTrackChanges(), ...getItemChanges()]),
  );
}

/** A batch that fails is retried item by item, so that only the items at fault fail. */
async function importBatch(
  items: readonly ImportItem[],
  target: ImportTarget,
): Promise<ItemOutcome[]> {
  try {
    await writeItems(items, target);
    return items.map((item) => ({ ...item, status: 'imported' }));
  } catch (error) {
    if (items.length === 1) {
      return items.map((item) => ({ ...item, status: 'failed', errorMessage: explain(error) }));
    }
    const outcomes: ItemOutcome[] = [];
    for (const item of items) outcomes.push(...(await importBatch([item], target)));
    return outcomes;
  }
}

function getTrackHash(batch: readonly ImportItem[]): string | undefined {
  return batch.find(({ track }) => track)?.track?.file.facts.hash;
}

/** Batches with the same track hash run in sequence, so that the later one finds its audio record. */
function groupConcurrentBatches(batches: readonly ImportItem[][]): ImportItem[][][] {
  const groups: ImportItem[][][] = [];
  for (const batch of batches) {
    const group = groups.at(-1);
    const hasSameHash = group?.some((other) => getTrackHash(other) === getTrackHash(batch));
    if (group && group.length < CONCURRENT_BATCH_COUNT && !hasSameHash) group.push(batch);
    else groups.push([batch]);
  }
  return groups;
}

/** Imports `items` until done or aborted, and returns the outcome of each, in order. Never rejects. */
export async function runImport(
  items: readonly ImportItem[],
  target: ImportTarget,
  { signal, onProgress }: TaskControl = {},
): Promise<ItemOutcome[]> {
  const pendingItems = items.filter(({ action }) => action.type !== 'skip');
  const outcomesById = new Map<string, ItemOutcome>();
  const batches = splitByWeight(pendingItems, BATCH_SIZE, ({ track }) => (track ? BATCH_SIZE : 1));
  for (const group of groupConcurrentBatches(batches)) {
    if (signal?.aborted) break;
    onProgress?.({
      name: group[0]?.[0]?.title ?? '',
      completedCount: outcomesById.size,
      totalCount: pendingItems.length,
    });
    const outcomes = await Promise.all(group.map((batch) => importBatch(batch, target)));
    for (const outcome of outcomes.flat()) outcomesById.set(outcome.id, outcome);
  }
  return items.map(
    (item) =>
      outcomesById.get(item.id) ?? {
        ...item,
        status: item.action.type === 'skip' ? 'skipped' : 'cancelled',
      },
  );
}
