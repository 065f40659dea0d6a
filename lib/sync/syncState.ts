import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import * as z from 'zod';

import { countOf } from '@/lib/format';

dayjs.extend(relativeTime);

/** When this device last synced. The pending list is not stored: the library derives it. */
export const syncStateSchema = z.object({
  lastSyncAt: z.iso.datetime().optional().catch(undefined),
  remoteManifestEtag: z.string().optional().catch(undefined),
});

/** "Synced 2 hours ago · 2 changes pending" */
export function describeSyncState(lastSyncAt: string | undefined, pendingCount: number): string {
  const when = lastSyncAt ? `Synced ${dayjs(lastSyncAt).fromNow()}` : 'Not synced yet';
  return `${when} · ${countOf(pendingCount, 'change')} pending`;
}
