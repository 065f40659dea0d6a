import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { useLibrary } from '@/contexts/LibraryContext';
import type { FileItem } from '@/lib/files/links';
import { createNameValidator } from '@/lib/library/nameRule';
import { nameFields } from '@/lib/library/names';
import { saveEdit } from '@/lib/library/saveEdit';
import { explain } from '@/lib/refusal';

interface RenameValues {
  name: string;
}

interface RenameForm {
  control: Control<RenameValues>;
  getSuggestion: (rejectedName: string) => string | undefined;
  submit: () => Promise<void>;
  isSubmitting: boolean;
}

export function useRenameForm(item: FileItem, onRenamed: () => void): RenameForm {
  const { kind, id } = item;
  const library = useLibrary();

  const { refineName, getSuggestion } = createNameValidator(library, kind, (name: string) => ({
    id,
    name,
    artist: kind === 'song' ? library.get(kind, id)?.artist : undefined,
  }));
  const schema = z.object({ name: z.string().superRefine(refineName) });
  const { control, handleSubmit, setError, formState } = useForm<RenameValues>({
    mode: 'onChange',
    defaultValues: { name: item.name },
    resolver: zodResolver(schema),
  });

  async function saveName({ name }: RenameValues): Promise<void> {
    try {
      const edited = { id, [nameFields[kind].key]: name };
      if (name !== item.name) await saveEdit(library, { kind, base: undefined, edited });
      onRenamed();
    } catch (error) {
      setError('name', { message: explain(error) });
    }
  }

  return {
    control,
    getSuggestion,
    submit: handleSubmit(saveName),
    isSubmitting: formState.isSubmitting,
  };
}
