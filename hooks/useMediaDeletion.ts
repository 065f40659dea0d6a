import { useMutation } from '@tanstack/react-query';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { describeTrackDeletion } from '@/lib/media/describeTrack';
import { deleteStoredTrack, deleteUnusedRecords } from '@/lib/media/mediaActions';
import type { MediaTrack } from '@/lib/media/mediaList';
import { explain } from '@/lib/refusal';

import type { MediaList } from './useMediaList';
import { useTrackServices } from './useTrackServices';

interface MediaDeletion {
  /** The id of the track that is being deleted. */
  deletingId: string | undefined;
  /** Asks for confirmation first. */
  requestDeletion: (track: MediaTrack) => Promise<void>;
}

function createQuestion(track: MediaTrack): Question {
  const location = track.status === 'stored' ? 'the account' : 'this device';
  return {
    title: `Delete from ${location}?`,
    message: `${track.name}\n\n${describeTrackDeletion(track)}`,
    confirmLabel: 'Delete track',
  };
}

export function useMediaDeletion({ updateStoredTracks, refetch }: MediaList): MediaDeletion {
  const services = useTrackServices();
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (track: MediaTrack) =>
      track.status === 'stored'
        ? deleteStoredTrack(services, track)
        : deleteUnusedRecords(services.library, track),
    onSuccess(_, track) {
      updateStoredTracks((tracks) => tracks.filter(({ name }) => name !== track.id));
      showToast({ message: `Deleted “${track.name}”` });
    },
    onError(error) {
      showToast({ message: explain(error) });
      // The server may have removed the object although its response was lost.
      refetch();
    },
  });

  return {
    deletingId: isPending ? variables.id : undefined,
    async requestDeletion(track) {
      if (await confirm(createQuestion(track))) mutate(track);
    },
  };
}
