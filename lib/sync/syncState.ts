import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import * as z from 'zod';

import { countOf } from '@/lib/format';
import type { StoredValue } from '@/lib/storage/storedValue';

dayjs.extend(relativeTime);

/** When this device last synced. The pending list is not stored: the library derives it. */
export const syncStateSchema = z.object({
  lastSyncAt: z.iso.datetime().optional().catch(undefined),
  /** The cursor: the server revision up to which every change has been applied. */
  remoteManifestEtag: z.string().optional().catch(undefined),
});

export type SyncState = z.infer<typeof syncStateSchema>;

/** Reads from storage, because another tab may have synced. 0 before the first sync. */
export async function loadCursor(state: StoredValue<SyncState>): Promise<number> {
  await state.load();
  return Number(state.snapshot().value.remoteManifestEtag) || 0;
}

function formatSyncTime(lastSyncAt: string): string {
  return dayjs().diff(lastSyncAt, 'minute') === 0 ? 'just now' : dayjs(lastSyncAt).fromNow();
}

/** "Synced 2 hours ago · 2 changes pending" */
export function describeSyncState(lastSyncAt: string | undefined, pendingCount: number): string {
  const when = lastSyncAt ? `Synced ${formatSyncTime(lastSyncAt)}` : 'Not synced yet';
  return `${when} · ${countOf(pendingCount, 'change')} pending`;
}
