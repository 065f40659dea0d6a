import createContextHook from '@nkzw/create-context-hook';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { Refusal } from '@/lib/refusal';
import { bandKey } from '@/lib/storage/bandKey';
import { createStoredValue } from '@/lib/storage/storedValue';
import { connectRecordServer } from '@/lib/sync/connectRecordServer';
import type { SyncCounts } from '@/lib/sync/countChanges';
import type { ManifestCache } from '@/lib/sync/manifest';
import { runSync, type SyncProgress, type SyncSummary } from '@/lib/sync/runSync';
import type { SyncDevice } from '@/lib/sync/syncDevice';
import { addResults, type SyncResult } from '@/lib/sync/syncResult';
import { syncStateSchema } from '@/lib/sync/syncState';
import { subscribeToOtherTabWrites } from '@/services/otherTabs';
import { stayAwake } from '@/services/stayAwake';
import { syncLock } from '@/services/syncLock';

import { useAccount, useBand } from './AccountContext';

/** Passed in by the caller, because the provider mounts before the library is open. */
type LocalData = Pick<SyncDevice, 'library' | 'tracks'>;

/** Holds the sync mutation, so that it continues after the Sync screen is closed. */
export const [SyncProvider, useSync] = createContextHook(() => {
  const { accountStore } = useAccount();
  const { localId } = useBand();
  const queryClient = useQueryClient();
  const countsQueryKey = ['syncCounts', localId];

  const stateKey = bandKey(localId, 'sync');
  const [state] = useState(() => createStoredValue(AsyncStorage, stateKey, syncStateSchema));
  const { value, isLoaded } = useSyncExternalStore(state.subscribe, state.snapshot);
  const [progress, setProgress] = useState<SyncProgress>();
  const [results, setResults] = useState<readonly SyncResult[]>([]);
  const [error, setError] = useState<Error | null>(null);
  // Not the mutation's `reset`, which would also detach it from a sync in progress.
  const clearError = useCallback(() => setError(null), []);
  const abortController = useRef<AbortController>(undefined);
  const manifestCache = useRef<ManifestCache>({});

  useEffect(() => {
    void state.load();
    return subscribeToOtherTabWrites(stateKey, () => void state.load());
  }, [state, stateKey]);
  useEffect(() => () => abortController.current?.abort(), []);

  function cancelSync(): void {
    abortController.current?.abort();
  }

  function createDevice(localData: LocalData, signal: AbortSignal): SyncDevice {
    const server = connectRecordServer(accountStore, signal);
    return { ...localData, server, state, manifestCache: manifestCache.current, now: Date.now };
  }

  async function syncExclusively(localData: LocalData): Promise<SyncSummary> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(undefined);
    setResults([]);
    clearError();
    const runDeviceSync = (): Promise<SyncSummary> =>
      runSync(createDevice(localData, signal), {
        signal,
        onProgress: setProgress,
        onResults: (added) => setResults((previous) => addResults(previous, added)),
      });
    const summary = await syncLock.tryRun(localId, runDeviceSync, cancelSync);
    if (!summary) throw new Refusal('This device is already syncing, perhaps in another tab.');
    return summary;
  }

  async function updateCounts(
    summary: SyncSummary | undefined,
    _error: Error | null,
    { library }: LocalData,
  ): Promise<void> {
    await queryClient.cancelQueries({ queryKey: countsQueryKey });
    if (summary?.isCaughtUp) {
      const uploadCount = library.pending().length;
      queryClient.setQueryData<SyncCounts>(countsQueryKey, {
        downloadCount: 0,
        uploadCount,
        conflictCount: 0,
      });
    } else {
      void queryClient.invalidateQueries({ queryKey: countsQueryKey });
    }
  }

  const mutation = useMutation({
    mutationFn: syncExclusively,
    onError: (syncError: Error) => setError(syncError),
    onSettled: updateCounts,
  });
  const isSyncing = mutation.isPending;
  // A phone suspends the app when its screen locks, which would interrupt a long first sync.
  useEffect(() => (isSyncing ? stayAwake('sync') : undefined), [isSyncing]);

  return {
    lastSyncAt: value.lastSyncAt,
    isLoaded,
    countsQueryKey,
    createDevice,
    isSyncing,
    progress,
    results,
    error,
    clearError,
    startSync: mutation.mutate,
    cancelSync,
  };
});
