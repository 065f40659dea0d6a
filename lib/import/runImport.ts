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

/** Imports `items` until done or aborted, and returns the outcome of each, in order. Never rejects. */
export async function runImport(
  items: readonly ImportItem[],
  target: ImportTarget,
  { signal, onProgress }: TaskControl = {},
): Promise<ItemOutcome[]> {
  const pendingItems = items.filter(({ action }) => action.type !== 'skip');
  const outcomesById = new Map<string, ItemOutcome>();
  // A track ends its batch, so that a later item with the same audio finds its record.
  for (const batch of splitByWeight(pendingItems, BATCH_SIZE, ({ track }) =>
    track ? BATCH_SIZE : 1,
  )) {
    if (signal?.aborted) break;
    onProgress?.({
      name: batch[0]?.title ?? '',
      completedCount: outcomesById.size,
      totalCount: pendingItems.length,
    });
    for (const outcome of await importBatch(batch, target)) outcomesById.set(outcome.id, outcome);
  }
  return items.map(
    (item) =>
      outcomesById.get(item.id) ?? {
        ...item,
        status: item.action.type === 'skip' ? 'skipped' : 'cancelled',
      },
  );
}
