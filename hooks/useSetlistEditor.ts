import { zodResolver } from '@hookform/resolvers/zod';
import type { Setlist } from '@shared/records';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
import { validateName } from '@/lib/library/nameRule';
import { saveEdit } from '@/lib/library/saveEdit';
import {
  createSetlistFormSchema,
  type SetlistDetails,
  type SetlistFormValues,
} from '@/lib/setlist/setlistForm';
import { newId } from '@/services/newId';

import { useDuplicateSetlist } from './useDuplicateSetlist';
import { useRunningOrder, type Arranger } from './useRunningOrder';

interface SetlistEditing {
  control: Control<SetlistFormValues, unknown, SetlistDetails>;
  arranger: Arranger;
  hasUnsavedChanges: boolean;
  /** Returns an unused name if `name` is a duplicate. */
  suggestName: (name: string) => string | undefined;
  save: () => Promise<boolean>;
  /** Saves the songs on screen as a new setlist; undefined until this one has been saved. */
  duplicate: (() => void) | undefined;
}

/** `base` is the setlist as the editor loaded it; undefined for a new one. */
export function useSetlistEditor(base: Setlist | undefined): SetlistEditing {
  const library = useLibrary();
  const showToast = useToast();
  const duplicateSetlist = useDuplicateSetlist();
  const [id] = useState(() => base?.id ?? newId());
  const [schema] = useState(() => createSetlistFormSchema(library, id));
  const { control, trigger, getValues, formState } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { name: base?.name ?? '', gigDate: base?.gigDate ?? '' },
  });
  const baseSongIds = base?.songIds ?? [];
  const arranger = useRunningOrder(baseSongIds);
  const { songIds } = arranger;

  async function save(): Promise<boolean> {
    if (!(await trigger(undefined, { shouldFocus: true }))) return false;
    const edited = { ...schema.parse(getValues()), id, songIds };
    const { conflictNotice } = await saveEdit(library, { kind: 'setlist', base, edited });
    if (conflictNotice) showToast({ message: conflictNotice });
    return true;
  }

  return {
    control,
    arranger,
    hasUnsavedChanges: formState.isDirty || songIds.join() !== baseSongIds.join(),
    suggestName: (name) => validateName(library, 'setlist', { id, name })?.suggestion,
    save,
    duplicate:
      base &&
      ((): void => duplicateSetlist({ name: getValues('name').trim() || base.name, songIds })),
  };
}
