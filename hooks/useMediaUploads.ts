import { getStoredTrackName } from '@shared/trackFile';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import type { ChosenFile } from '@/lib/audio/newTrack';
import { uploadDeviceTrack, uploadNewTrack } from '@/lib/media/mediaActions';
import type { MediaTrack } from '@/lib/media/mediaList';
import { runUploadQueue, type UploadJob, type UploadJobResult } from '@/lib/media/uploadQueue';
import { explain } from '@/lib/refusal';
import { attachmentOf } from '@/lib/song/saveSong';
import { checkTrackFile, pickTrackFiles } from '@/services/chooseTrack';
import { newId } from '@/services/newId';
import { stayAwake } from '@/services/stayAwake';

import { useLeaveGuard } from './useLeaveGuard';
import type { MediaList } from './useMediaList';
import { useTrackServices } from './useTrackServices';

export interface MediaUploads {
  /** Undefined when no upload is running. */
  progress: { name: string; completedCount: number; totalCount: number } | undefined;
  results: readonly UploadJobResult[];
  pickFiles: () => void;
  uploadFiles: (files: readonly ChosenFile[]) => void;
  uploadLocalTrack: (track: MediaTrack) => void;
  cancelUploads: () => void;
  clearResults: () => void;
}

const leaveQuestion = {
  title: 'Stop uploading?',
  message: 'Tracks that have finished stay in the account. The rest will not be uploaded.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep uploading',
};

export function useMediaUploads({ updateStoredTracks }: MediaList): MediaUploads {
  const services = useTrackServices();
  const showToast = useToast();
  const [results, setResults] = useState<readonly UploadJobResult[]>([]);
  const controller = useRef<AbortController>(undefined);

  function addResult(result: UploadJobResult): void {
    setResults((previous) => [...previous, result]);
    if (result.status !== 'uploaded') return;
    const added = { name: getStoredTrackName(result.audio), sizeBytes: result.audio.sizeBytes };
    updateStoredTracks((tracks) => [...tracks.filter(({ name }) => name !== added.name), added]);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ jobs, signal }: { jobs: readonly UploadJob[]; signal: AbortSignal }) =>
      runUploadQueue(services, jobs, { signal, onResult: addResult }),
    onSettled: () => (controller.current = undefined),
  });

  function startJobs(jobs: readonly UploadJob[]): void {
    if (jobs.length === 0) return;
    if (controller.current) {
      for (const job of jobs) job.release?.();
      return showToast({ message: 'Wait for these uploads to finish, then add more.' });
    }
    controller.current = new AbortController();
    setResults([]);
    mutate({ jobs, signal: controller.current.signal });
  }

  function createFileJob(file: ChosenFile): UploadJob {
    return {
      name: file.name,
      release: file.release,
      async run(uploader) {
        const attachment = attachmentOf(services.library, await checkTrackFile(file), newId());
        return uploadNewTrack(services, uploader, attachment);
      },
    };
  }

  useLeaveGuard(isPending, leaveQuestion);
  useEffect(() => (isPending ? stayAwake('media-upload') : undefined), [isPending]);
  useEffect(() => () => controller.current?.abort(), []);

  const uploadFiles: MediaUploads['uploadFiles'] = (files) => startJobs(files.map(createFileJob));
  const jobs = isPending ? variables.jobs : [];
  const currentJob = jobs[results.length];

  return {
    progress: currentJob && {
      name: currentJob.name,
      completedCount: results.length,
      totalCount: jobs.length,
    },
    results,
    uploadFiles,
    pickFiles() {
      pickTrackFiles({ multiple: true }).then(uploadFiles, (error: unknown) =>
        showToast({ message: explain(error) }),
      );
    },
    uploadLocalTrack: (track) =>
      startJobs([
        { name: track.name, run: (uploader) => uploadDeviceTrack(services, uploader, track) },
      ]),
    cancelUploads: () => controller.current?.abort(),
    clearResults: () => setResults([]),
  };
}
