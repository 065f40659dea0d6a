import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { HttpError } from '../_shared/http.ts';
import { getRequiredEnv, serveFunction } from '../_shared/runtime.ts';

// Bounds one run. The next run continues with what remains.
const maxBatchCount = 100;

async function authenticateSchedule(client: SupabaseClient, request: Request): Promise<void> {
  const candidate = request.headers.get('X-Purge-Secret');
  const verification =
    candidate && (await client.rpc('verify_purge_secret', { candidate }).throwOnError());
  if (!verification || verification.data !== true) {
    throw new HttpError(401, 'unauthorized', 'The X-Purge-Secret header is missing or invalid.');
  }
}

async function purgeTombstoneBatch(client: SupabaseClient): Promise<number> {
  const { data: purgedCount } = await client.rpc('purge_tombstones').throwOnError();
  return purgedCount;
}

async function purgeTrackBatch(client: SupabaseClient): Promise<number> {
  const { data: paths } = await client.rpc('list_expired_tracks').throwOnError();
  if (paths.length === 0) return 0;
  const { data: removedObjects, error } = await client.storage.from('audio').remove(paths);
  if (error) throw error;
  return removedObjects.length;
}

/** Calls `purgeBatch` until it removes nothing, and returns the total that it removed. */
async function purgeInBatches(purgeBatch: () => Promise<number>): Promise<number> {
  let totalCount = 0;
  for (let batchIndex = 0; batchIndex < maxBatchCount; batchIndex++) {
    const purgedCount = await purgeBatch();
    if (purgedCount === 0) break;
    totalCount += purgedCount;
  }
  return totalCount;
}

serveFunction(async (request) => {
  const client = createClient(
    getRequiredEnv('SUPABASE_URL'),
    getRequiredEnv('SUPABASE_SERVICE_ROLE_KEY'),
    { auth: { persistSession: false, autoRefreshToken: false } },
  );
  await authenticateSchedule(client, request);

  // Tombstones first, because a tombstone still references its track.
  const tombstoneCount = await purgeInBatches(() => purgeTombstoneBatch(client));
  const trackCount = await purgeInBatches(() => purgeTrackBatch(client));
  return Response.json({ tombstoneCount, trackCount });
});
