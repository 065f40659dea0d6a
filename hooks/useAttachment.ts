import type { AudioFile } from '@shared/records';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import type { ChosenFile, NewTrack } from '@/lib/audio/newTrack';
import { explain } from '@/lib/refusal';
import { attachmentOf, type Attachment } from '@/lib/song/saveSong';
import { checkDroppedTrack, chooseTrack } from '@/services/chooseTrack';
import { newId } from '@/services/newId';

type TrackLoader = () => Promise<NewTrack | null>;

export interface Attaching {
  attachment: Attachment | undefined;
  isChoosing: boolean;
  /** Why the last file was refused. */
  problem: string | undefined;
  choose: () => void;
  attachDroppedFiles: (files: readonly ChosenFile[]) => void;
  /** Waits for a file that is still being checked. Null if that file is refused. */
  settled: () => Promise<{ attachment: Attachment | undefined } | null>;
  /** Lets go of the chosen file, once it is saved or no longer wanted. */
  clear: () => void;
}

/** Holds a chosen track until its song is saved, and frees it however the editor is left. */
export function useAttachment(onAttach: (audio: AudioFile) => void): Attaching {
  const library = useLibrary();
  const { unsavedTracks } = useTracks();
  const [attachment, setAttachment] = useState<Attachment>();
  const isOpen = useRef(false);
  // Refs, because a save that waits for a check outlives the render that started it.
  const latest = useRef<Attachment>(undefined);
  const check = useRef<Promise<boolean>>(undefined);

  function hold(chosen: Attachment | undefined): void {
    latest.current = chosen;
    setAttachment(chosen);
  }

  useEffect(() => {
    isOpen.current = true;
    return (): void => {
      isOpen.current = false;
    };
  }, []);

  // A layout effect, so that the track can be found by the time its preview opens.
  useLayoutEffect(() => {
    if (!attachment) return undefined;
    unsavedTracks.add(attachment.track);
    return (): void => void unsavedTracks.delete(attachment.track);
  }, [attachment, unsavedTracks]);

  useEffect(() => attachment?.track.release, [attachment]);

  const { mutateAsync, reset, isPending, error } = useMutation({
    async mutationFn(loadTrack: TrackLoader) {
      const track = await loadTrack();
      if (!track || !isOpen.current) return track?.release();
      const chosen = attachmentOf(library, track, newId());
      hold(chosen);
      onAttach(chosen.audio);
    },
  });

  function attachTrack(loadTrack: TrackLoader): void {
    check.current ??= mutateAsync(loadTrack)
      .then(() => true)
      .catch(() => false)
      .finally(() => (check.current = undefined));
  }

  return {
    attachment,
    isChoosing: isPending,
    problem: error ? explain(error) : undefined,
    choose: () => attachTrack(chooseTrack),
    attachDroppedFiles: (files) => attachTrack(() => checkDroppedTrack(files)),
    async settled() {
      const isAccepted = (await check.current) ?? true;
      return isAccepted ? { attachment: latest.current } : null;
    },
    clear() {
      reset();
      hold(undefined);
    },
  };
}
