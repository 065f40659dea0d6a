import { getRowKey, isPending } from '@/lib/library/entry';

import { getManifestKey, readManifest } from './manifest';
import { planSync } from './planSync';
import { fetchInBatches } from './pullRecords';
import { resolveVersion } from './resolveVersion';
import type { SyncDevice } from './syncDevice';
import { loadCursor } from './syncState';

export interface SyncCounts {
  downloadCount: number;
  uploadCount: number;
  conflictCount: number;
}

/** Counts what a sync would do. Writes nothing, on the device or the server. */
export async function countChanges(device: SyncDevice): Promise<SyncCounts> {
  const { library, server, tracks, state, manifestCache, now } = device;
  const manifest = await readManifest(server, library.entries, await loadCursor(state));
  manifestCache.manifest = manifest;
  const missingTracks = await tracks.listMissingTracks();
  const plan = planSync(library.entries, manifest, now());

  // The deletion of a record that this device does not list changes nothing that the user sees.
  const visibleDownloads = plan.downloads.filter(
    (remote) =>
      !remote.deleted || library.entries.get(getManifestKey(remote))?.record.deleted === false,
  );
  // An audio record and its file count once.
  const downloadKeys = new Set([
    ...visibleDownloads.map(getManifestKey),
    ...plan.purged.map(getRowKey),
    ...missingTracks.map((record) => getRowKey({ kind: 'audio', record })),
  ]);
  let uploadCount = plan.uploads.length;
  let conflictCount = 0;

  // Only the contents tell a conflict from edits to different fields.
  const localEntries = new Map(plan.merges.map(({ local }) => [getRowKey(local), local]));
  const mergeRemotes = plan.merges.map(({ remote }) => remote);
  await fetchInBatches(server, mergeRemotes, true, ({ versions, unreadable }) => {
    for (const { key } of unreadable) downloadKeys.add(key);
    for (const version of versions) {
      const { entries, result } = resolveVersion(localEntries, version, now());
      if (result?.outcome === 'conflict') {
        conflictCount += 1;
      } else {
        const staysDeleted = !result && entries.every(({ record }) => record.deleted);
        if (!staysDeleted) downloadKeys.add(getRowKey(version));
        uploadCount += entries.filter(isPending).length;
      }
    }
  });
  return { downloadCount: downloadKeys.size, uploadCount, conflictCount };
}
