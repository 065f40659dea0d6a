import { zodResolver } from '@hookform/resolvers/zod';
import { setlistSchema, type Setlist } from '@shared/records';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { useLibrary } from '@/contexts/LibraryContext';
import { newId } from '@/services/newId';

import { useRunningOrder, type Arranger } from './useRunningOrder';

const detailsSchema = z.object({
  name: setlistSchema.shape.name,
  gigDate: z
    .string()
    .transform((text) => text || undefined)
    .pipe(setlistSchema.shape.gigDate),
});

export type SetlistDetailsControl = Control<
  z.input<typeof detailsSchema>,
  unknown,
  z.output<typeof detailsSchema>
>;

interface SetlistEditing {
  control: SetlistDetailsControl;
  arranger: Arranger;
  hasUnsavedChanges: boolean;
  save: () => Promise<boolean>;
}

export function useSetlistEditor(setlist: Setlist | undefined): SetlistEditing {
  const library = useLibrary();
  const [opened] = useState(() => setlist ?? { id: newId(), songIds: [] });
  const { control, trigger, getValues, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    mode: 'onChange',
    defaultValues: { name: setlist?.name ?? '', gigDate: setlist?.gigDate ?? '' },
  });
  const arranger = useRunningOrder(opened.songIds);
  const songIds = arranger.order.slots.map((slot) => slot.songId);

  async function save(): Promise<boolean> {
    if (!(await trigger(undefined, { shouldFocus: true }))) return false;
    const record = { ...setlist, ...detailsSchema.parse(getValues()), id: opened.id, songIds };
    await library.save([{ kind: 'setlist', record }]);
    return true;
  }

  const hasUnsavedChanges = formState.isDirty || songIds.join() !== opened.songIds.join();
  return { control, arranger, hasUnsavedChanges, save };
}
