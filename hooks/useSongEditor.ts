import { zodResolver } from '@hookform/resolvers/zod';
import type { AudioFile } from '@shared/records';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
import { useTracks } from '@/contexts/TrackContext';
import { createNameValidator } from '@/lib/library/nameRule';
import { explain } from '@/lib/refusal';
import { saveSong } from '@/lib/song/saveSong';
import {
  advanceBase,
  editsBetween,
  formOf,
  hasEdits,
  songFormSchema,
  type SongForm,
} from '@/lib/song/songForm';
import { titleOfFile } from '@/lib/song/titleOfFile';
import { newId } from '@/services/newId';

import { useAttachment, type Attaching } from './useAttachment';
import { useEditedRecord } from './useEditedRecord';
import { useRecord } from './useRecords';

export interface SongEditing {
  songId: string;
  control: Control<SongForm>;
  form: SongForm;
  /** The song's track, saved or not. */
  audio: AudioFile | undefined;
  attaching: Attaching;
  hasUnsavedChanges: boolean;
  /** The song was deleted by another tab or a sync while the editor was open. */
  isDeleted: boolean;
  /** Why the last save failed. */
  problem: string | undefined;
  getTitleSuggestion: (rejectedTitle: string) => string | undefined;
  /** An empty id unlinks. */
  link: (field: 'audioFileId' | 'lyricsId' | 'autoTurnId', id: string) => void;
  setLevel: (trackLevel: number) => void;
  save: () => Promise<boolean>;
  /** The lyrics and cue editors work on the stored song, so it is saved on the way to them. */
  saveAndOpen: (href: Href) => Promise<void>;
}

/** Edits the song with this id, or a new one when the id is "new". */
export function useSongEditor(id: string): SongEditing {
  const library = useLibrary();
  const { trackStore } = useTracks();
  const [songId] = useState(() => (id === 'new' ? newId() : id));
  const showToast = useToast();
  const song = useEditedRecord('song', songId);
  const isDeleted = useRecord('song', songId) === undefined && song !== undefined;
  const saved = formOf(song);
  const { refineName, getSuggestion } = createNameValidator(
    library,
    'song',
    ({ title, artist }: SongForm) => ({ id: songId, name: title, artist }),
    ['title'],
  );

  // Untouched fields follow the stored song, which is how a link made by another editor shows.
  const { control, trigger, getValues, setValue, reset } = useForm<SongForm>({
    resolver: zodResolver(songFormSchema.superRefine(refineName)),
    mode: 'onChange',
    values: saved,
    resetOptions: { keepDirtyValues: true },
  });
  const form = { ...saved, ...useWatch({ control }) };
  const [baseForm, setBaseForm] = useState(saved);
  const advancedBase = advanceBase(baseForm, saved, form);
  if (hasEdits(baseForm, advancedBase)) setBaseForm(advancedBase);

  const link: SongEditing['link'] = (field, to) => setValue(field, to, { shouldDirty: true });
  const attaching = useAttachment((audio) => {
    link('audioFileId', audio.id);
    if (getValues('title').trim()) return;
    setValue('title', titleOfFile(audio.fileName), { shouldDirty: true, shouldValidate: true });
  });
  const { attachment } = attaching;
  const storedAudio = useRecord('audio', form.audioFileId);

  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn() {
      const track = await attaching.settled();
      if (!track || !(await trigger(undefined, { shouldFocus: true }))) return false;
      const edits = editsBetween(saved, getValues());
      const base = song && { ...song, ...editsBetween(saved, baseForm) };
      const { conflictNotice } = await saveSong(library, trackStore, {
        id: songId,
        base,
        edits,
        ...track,
      });
      if (conflictNotice) showToast({ message: conflictNotice });
      reset(formOf(library.get('song', songId)), { keepDirtyValues: false });
      attaching.clear();
      return true;
    },
  });
  const save = async (): Promise<boolean> => !isPending && mutateAsync().catch(() => false);

  // Waits for the song's own address, so that Back and reload return to it and not to "new".
  const [next, setNext] = useState<{ href: Href }>();
  useEffect(() => {
    if (next && id === songId) router.push(next.href);
  }, [next, id, songId]);

  async function saveAndOpen(href: Href): Promise<void> {
    if (!(await save())) return;
    router.setParams({ id: songId });
    setNext({ href });
  }

  return {
    songId,
    control,
    form,
    audio: attachment?.audio ?? storedAudio,
    attaching,
    hasUnsavedChanges: !!attachment || hasEdits(saved, form),
    isDeleted,
    problem: error ? explain(error) : undefined,
    getTitleSuggestion: (title) => getSuggestion({ ...form, title }),
    link,
    setLevel: (trackLevel) => setValue('trackLevel', trackLevel, { shouldDirty: true }),
    save,
    saveAndOpen,
  };
}
