import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import type { ChosenFile } from '@/lib/audio/newTrack';
import { applyEdit, type ImportItem, type ItemEdit, type ItemEdits } from '@/lib/import/importItem';
import { releaseSources, type ImportSource } from '@/lib/import/importSource';
import type { TaskControl, TaskProgress } from '@/lib/import/progress';
import { runImport, type ItemOutcome } from '@/lib/import/runImport';
import { explain, Refusal } from '@/lib/refusal';
import { pickImportFiles, readImportFiles } from '@/services/importFiles';
import { newId } from '@/services/newId';
import { stayAwake } from '@/services/stayAwake';

export interface FileImport {
  sources: readonly ImportSource[];
  edits: ItemEdits;
  /** Set while files are being read or imported. */
  progress: TaskProgress | undefined;
  isImporting: boolean;
  /** Set once an import has ended. */
  outcomes: readonly ItemOutcome[] | undefined;
  /** Why the last pick or drop added nothing. */
  errorMessage: string | undefined;
  pickFiles: () => void;
  addFiles: (files: readonly ChosenFile[]) => void;
  editItem: (itemId: string, edit: ItemEdit) => void;
  startImport: (items: readonly ImportItem[]) => void;
  cancelTask: () => void;
  /** Returns from the outcomes to the preview of the same files. */
  dismissOutcomes: () => void;
  clearFiles: () => void;
}

/** The state of "Import files". Temporary track files are released however the screen is left. */
export function useFileImport(): FileImport {
  const library = useLibrary();
  const { trackStore } = useTracks();
  const [sources, setSources] = useState<readonly ImportSource[]>([]);
  const [edits, setEdits] = useState<ItemEdits>(new Map());
  const [progress, setProgress] = useState<TaskProgress>();
  // Refs, because a task can outlive the screen.
  const unreleasedSources = useRef<readonly ImportSource[]>([]);
  const activeTask = useRef<AbortController>(undefined);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return (): void => {
      isMounted.current = false;
      if (activeTask.current) activeTask.current.abort();
      else releaseSources(unreleasedSources.current);
    };
  }, []);

  async function runTask<Result>(task: (control: TaskControl) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    activeTask.current = controller;
    if (!isMounted.current) controller.abort();
    return task({ signal: controller.signal, onProgress: setProgress }).finally(() => {
      activeTask.current = undefined;
      setProgress(undefined);
      if (!isMounted.current) releaseSources(unreleasedSources.current);
    });
  }

  function replaceSources(nextSources: readonly ImportSource[]): void {
    unreleasedSources.current = nextSources;
    setSources(nextSources);
  }

  const importing = useMutation({
    mutationFn: (items: readonly ImportItem[]) =>
      runTask((control) => runImport(items, { library, trackStore, createId: newId }, control)),
  });

  function clearFiles(): void {
    releaseSources(unreleasedSources.current);
    replaceSources([]);
    setEdits(new Map());
    importing.reset();
  }

  const reading = useMutation({
    async mutationFn(getFiles: () => Promise<readonly ChosenFile[] | null>) {
      const files = await getFiles();
      if (!files) return;
      if (activeTask.current) {
        files.forEach((file) => file.release());
        throw new Refusal('Those files were not added. Add them again once these are done.');
      }
      if (importing.data) clearFiles();
      await runTask(async (control) => {
        const added = await readImportFiles(files, control);
        if (control.signal?.aborted) return releaseSources(added);
        if (added.length === 0) throw new Refusal('There are no lyrics files or tracks there.');
        replaceSources([...unreleasedSources.current, ...added]);
      });
    },
  });

  // A phone suspends the app when its screen locks.
  const isRunning = progress !== undefined;
  useEffect(() => (isRunning ? stayAwake('file-import') : undefined), [isRunning]);

  return {
    sources,
    edits,
    progress,
    isImporting: importing.isPending,
    outcomes: importing.data,
    errorMessage: reading.error ? explain(reading.error) : undefined,
    pickFiles: () => reading.mutate(pickImportFiles),
    addFiles: (files) => reading.mutate(async () => files),
    editItem: (itemId, edit) => setEdits((current) => applyEdit(current, itemId, edit)),
    startImport(items) {
      reading.reset();
      if (!activeTask.current) importing.mutate(items);
    },
    cancelTask: () => activeTask.current?.abort(),
    dismissOutcomes: importing.reset,
    clearFiles,
  };
}
