import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
import type { FileItem } from '@/lib/files/links';
import { adoptConflictCopy } from '@/lib/library/adoptConflictCopy';
import { explain } from '@/lib/refusal';

/** Returns the "Use this one" action, which reports its result or its error in a toast. */
export function useConflictAdoption({ kind, id }: FileItem): () => void {
  const library = useLibrary();
  const showToast = useToast();
  return () => {
    adoptConflictCopy(library, kind, id).then(
      () => showToast({ message: 'Now in use. The other version is in Recently deleted.' }),
      (error: unknown) => showToast({ message: explain(error) }),
    );
  };
}
