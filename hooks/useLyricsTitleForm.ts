import { zodResolver } from '@hookform/resolvers/zod';
import { lyricsSchema } from '@shared/records';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLibrary } from '@/contexts/LibraryContext';
import type { Draft } from '@/lib/library/change';
import { validateName, type NameError } from '@/lib/library/nameRule';

interface LyricsTitleForm {
  form: UseFormReturn<{ title: string }>;
  validateTitle: (title: string) => NameError | undefined;
}

const titleSchema = lyricsSchema.pick({ title: true });

export function useLyricsTitleForm(draft: Draft<'lyrics'>): LyricsTitleForm {
  const library = useLibrary();
  const validateTitle = (title: string): NameError | undefined =>
    validateName(library, 'lyrics', { id: draft.id, name: title });

  const form = useForm<{ title: string }>({
    resolver: zodResolver(
      titleSchema.superRefine(({ title }, context) => {
        const error = validateTitle(title);
        if (error) context.addIssue({ code: 'custom', path: ['title'], message: error.message });
      }),
    ),
    mode: 'onChange',
    defaultValues: { title: draft.title },
  });
  return { form, validateTitle };
}
