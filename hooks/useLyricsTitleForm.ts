import { zodResolver } from '@hookform/resolvers/zod';
import { lyricsSchema } from '@shared/records';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { useLibrary } from '@/contexts/LibraryContext';
import type { Draft } from '@/lib/library/change';
import { createNameValidator } from '@/lib/library/nameRule';

interface LyricsTitleForm {
  form: UseFormReturn<{ title: string }>;
  getTitleSuggestion: (rejectedTitle: string) => string | undefined;
}

export function useLyricsTitleForm(draft: Draft<'lyrics'>): LyricsTitleForm {
  const library = useLibrary();
  const { refineName, getSuggestion } = createNameValidator(library, 'lyrics', (name: string) => ({
    id: draft.id,
    name,
  }));

  const form = useForm<{ title: string }>({
    resolver: zodResolver(z.object({ title: lyricsSchema.shape.title.superRefine(refineName) })),
    mode: 'onChange',
    defaultValues: { title: draft.title },
  });
  return { form, getTitleSuggestion: getSuggestion };
}
