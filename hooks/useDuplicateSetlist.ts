import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
import { explain } from '@/lib/refusal';
import { duplicateSetlist, type SetlistContent } from '@/lib/setlist/duplicateSetlist';
import { newId } from '@/services/newId';

/** Saves a copy of a setlist and offers to open it. */
export function useDuplicateSetlist(): (source: SetlistContent) => void {
  const library = useLibrary();
  const showToast = useToast();

  return useMutation({
    async mutationFn(source: SetlistContent) {
      const copyId = newId();
      await duplicateSetlist(library, source, copyId);
      return copyId;
    },
    onSuccess: (copyId) =>
      showToast({
        message: `Created “${library.get('setlist', copyId)?.name}”`,
        action: { label: 'Edit copy', onPress: () => router.push(`/setlist/${copyId}`) },
      }),
    onError: (error) => showToast({ message: explain(error) }),
  }).mutate;
}
