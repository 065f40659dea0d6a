import * as z from 'zod';

/** When this device last synced. The pending list is not stored: the library derives it. */
export const syncStateSchema = z.object({
  lastSyncAt: z.iso.datetime().optional().catch(undefined),
  remoteManifestEtag: z.string().optional().catch(undefined),
});
