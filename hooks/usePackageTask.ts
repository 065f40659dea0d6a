import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import { AccountError } from '@/lib/account/accountError';
import type { PackageProgress } from '@/lib/package/packageTask';
import { hashBytes } from '@/services/hashBytes';
import {
  runPackageAction,
  type PackageAction,
  type PackageResult,
} from '@/services/packageActions';
import { stayAwake } from '@/services/stayAwake';

export type { PackageAction, PackageResult };

export interface PackageTaskState {
  /** The current or last action. Undefined when idle, and while the file picker is open. */
  action: PackageAction | undefined;
  isRunning: boolean;
  progress: PackageProgress | undefined;
  result: PackageResult | undefined;
  error: Error | null;
  start(action: PackageAction): void;
  cancel(): void;
  reset(): void;
}

/** Runs one import, export or download at a time. Unmounting cancels it. */
export function usePackageTask(): PackageTaskState {
  const library = useLibrary();
  const { trackStore } = useTracks();
  const { accountStore } = useAccount();
  const [progress, setProgress] = useState<PackageProgress>();
  const controller = useRef<AbortController>(undefined);

  useEffect(() => () => controller.current?.abort(), []);

  // Rounded to a whole percent, so that a large package does not render once per chunk.
  function onProgress({ label, fraction }: PackageProgress): void {
    const rounded = Math.floor(fraction * 100) / 100;
    setProgress((current) =>
      current?.label === label && current.fraction === rounded
        ? current
        : { label, fraction: rounded },
    );
  }

  const mutation = useMutation({
    gcTime: 0,
    async mutationFn(action: PackageAction) {
      controller.current?.abort();
      controller.current = new AbortController();
      const { signal } = controller.current;
      const account = accountStore.requireAccount();
      const task = { library, trackStore, account, signal, hashBytes, onProgress };
      try {
        return await runPackageAction(action, accountStore, task);
      } catch (error) {
        throw signal.aborted ? new AccountError('cancelled') : error;
      }
    },
  });

  // A phone suspends the app when its screen locks.
  const isRunning = mutation.isPending;
  useEffect(() => (isRunning ? stayAwake('package') : undefined), [isRunning]);

  return {
    action: progress || mutation.isError ? mutation.variables : undefined,
    isRunning,
    progress,
    result: mutation.data,
    error: mutation.error,
    start(action) {
      setProgress(undefined);
      mutation.mutate(action);
    },
    cancel: () => controller.current?.abort(),
    reset: mutation.reset,
  };
}
