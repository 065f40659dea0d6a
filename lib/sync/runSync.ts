import { AccountError } from '@/lib/account/accountError';
import { getRowKey, isPending, type Entry } from '@/lib/library/entry';

import { readManifest, type Manifest } from './manifest';
import { isUnsentTrackDeletion, planSync, type SyncPlan } from './planSync';
import { pullRecords } from './pullRecords';
import { planLinkRepairs } from './repairLinks';
import type { SyncDevice } from './syncDevice';
import { createResult, type ResultListener } from './syncResult';
import { loadCursor } from './syncState';
import type { TrackTransferOptions } from './trackSync';
import { uploadRecords } from './uploadRecords';

/** A round is repeated when another device wrote during it. What remains waits for the next sync. */
const maxRoundCount = 4;

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
  /** The file name, while a track is transferred. */
  name?: string;
}

export interface SyncOptions {
  signal: AbortSignal;
  onProgress: (progress: SyncProgress) => void;
  onResults: ResultListener;
}

export interface SyncSummary {
  /** Whether every change was transferred, other than edits made during the sync. */
  isCaughtUp: boolean;
}

class SyncRun {
  /** The records that failed in either direction, which this run does not upload. */
  private readonly blockedKeys = new Set<string>();
  /** The uploads that the last round lost. The server's version can be older than the cursor. */
  private outdatedKeys: string[] = [];
  private cursor = 0;

  constructor(
    private readonly device: SyncDevice,
    private readonly options: SyncOptions,
  ) {}

  async run(): Promise<SyncSummary> {
    const { tracks, state, now } = this.device;
    this.cursor = await loadCursor(state);

    let isOutdated = true;
    for (let round = 0; isOutdated && round < maxRoundCount; round += 1) {
      const manifest = await this.loadManifest();
      const pull = await this.pullChanges(manifest);
      const push = await this.pushChanges(manifest.revision);
      isOutdated = pull.isOutdated || push.isOutdated;
    }

    await tracks.downloadTracks(this.getTrackOptions('download'));
    this.throwIfCancelled();
    await state.update({ lastSyncAt: new Date(now()).toISOString() });
    return { isCaughtUp: !isOutdated && this.blockedKeys.size === 0 };
  }

  private loadManifest(): Promise<Manifest> {
    const { library, server, manifestCache } = this.device;
    const cachedManifest = manifestCache.manifest;
    // Used once, so that a round that finds it outdated is followed by a fresh read.
    manifestCache.manifest = undefined;
    const options = { requiredKeys: this.outdatedKeys, cachedManifest };
    return readManifest(server, library.entries, this.cursor, options);
  }

  private async pullChanges(manifest: Manifest): Promise<{ isOutdated: boolean }> {
    const { library } = this.device;
    const plan = await this.applyManifest(manifest);
    const addProgress = this.startProgress('download', plan.downloads.length + plan.merges.length);

    let isOutdated = false;
    let hasUnreadable = false;
    await pullRecords(this.device, plan, (batch) => {
      isOutdated ||= batch.isOutdated;
      hasUnreadable ||= batch.unreadable.length > 0;
      for (const { key } of batch.unreadable) this.blockedKeys.add(key);
      this.options.onResults([...batch.results, ...batch.unreadable]);
      addProgress(batch.recordCount);
    });

    // With a record missing, a link can look broken when it is not. The cursor stays too, so the
    // record is listed again.
    if (!isOutdated && !hasUnreadable) {
      await library.update(() => planLinkRepairs(library));
      await this.saveCursor(manifest.revision);
    }
    return { isOutdated };
  }

  /** Plans the round, and writes the part of the plan that needs no further request. */
  private applyManifest(manifest: Manifest): Promise<SyncPlan> {
    const { library, now } = this.device;
    return library.runExclusive(async (writer) => {
      this.throwIfCancelled();
      const plan = planSync(library.entries, manifest, now());
      await writer.write([...plan.stateUpdates, ...plan.purged]);
      this.options.onResults(plan.purged.map((entry) => createResult(entry, 'deletedLocally')));
      return plan;
    });
  }

  private async pushChanges(manifestRevision: number): Promise<{ isOutdated: boolean }> {
    const { library, server, tracks } = this.device;
    const isUnblocked = (entry: Entry): boolean => !this.blockedKeys.has(getRowKey(entry));
    // Listed before the tracks are uploaded, so a track attached meanwhile waits with its record.
    const pending = [...library.entries.values()].filter(isPending).filter(isUnblocked);
    const audioFiles = pending.flatMap(
      ({ kind, record }) => (kind === 'audio' && library.get(kind, record.id)) || [],
    );
    await tracks.uploadTracks(audioFiles, this.getTrackOptions('upload'));

    const entries = pending.filter((entry) => isUnblocked(entry) && !isUnsentTrackDeletion(entry));
    const addProgress = this.startProgress('upload', entries.length);
    let revision = manifestRevision;
    let isOutdated = false;
    this.outdatedKeys = [];
    await uploadRecords(library, server, { entries, manifestRevision }, (batch) => {
      this.outdatedKeys.push(...batch.outdatedKeys);
      isOutdated ||= batch.outdatedKeys.length > 0 || batch.previousRevision !== revision;
      revision = batch.revision;
      for (const { key, outcome } of batch.results) {
        if (outcome === 'rejected') this.blockedKeys.add(key);
      }
      this.options.onResults(batch.results);
      addProgress(batch.results.length + batch.outdatedKeys.length);
    });

    // Every revision since the manifest is this device's own, so it need not be read back.
    if (!isOutdated && this.cursor === manifestRevision) await this.saveCursor(revision);
    return { isOutdated };
  }

  private getTrackOptions(direction: SyncProgress['direction']): TrackTransferOptions {
    const { signal, onProgress, onResults } = this.options;
    const isUpload = direction === 'upload';
    return {
      signal,
      onProgress: (progress) => onProgress({ ...progress, direction }),
      onTransferred: (record) => {
        // An uploaded track is reported with its record.
        if (!isUpload) onResults([createResult({ kind: 'audio', record }, 'downloaded')]);
      },
      onFailure: ({ audio, message }) => {
        const outcome = isUpload ? 'rejected' : 'failed';
        const result = createResult({ kind: 'audio', record: audio }, outcome, message);
        this.blockedKeys.add(result.key);
        onResults([result]);
      },
    };
  }

  /** Returns a function that reports completed records, and throws once the sync is cancelled. */
  private startProgress(
    direction: SyncProgress['direction'],
    totalCount: number,
  ): (recordCount: number) => void {
    let completedCount = 0;
    const addProgress = (recordCount: number): void => {
      completedCount += recordCount;
      if (totalCount > 0) this.options.onProgress({ direction, completedCount, totalCount });
      this.throwIfCancelled();
    };
    addProgress(0);
    return addProgress;
  }

  private async saveCursor(revision: number): Promise<void> {
    if (revision === this.cursor) return;
    await this.device.state.update({ remoteManifestEtag: String(revision) });
    this.cursor = revision;
  }

  private throwIfCancelled(): void {
    if (this.options.signal.aborted) throw new AccountError('cancelled');
  }
}

/**
 * Downloads and merges records, uploads tracks and then records, and downloads tracks. Each local
 * write is atomic and the cursor moves last, so the process can be killed at any point. The caller
 * must not run two syncs of one library at once.
 */
export function runSync(device: SyncDevice, options: SyncOptions): Promise<SyncSummary> {
  return new SyncRun(device, options).run();
}
