import { useConfirm } from '@/contexts/ConfirmContext';
import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
import type { DeletedItem } from '@/lib/files/deletedItems';
import { describeDeletion } from '@/lib/files/describeDeletion';
import type { FileItem } from '@/lib/files/links';
import { deleteRecord } from '@/lib/library/deletion';
import { nameOf } from '@/lib/library/names';
import { restoreRecord } from '@/lib/library/restore';
import { explain } from '@/lib/refusal';

interface FileActions {
  /** Asks for confirmation first. */
  deleteItem: (item: FileItem) => Promise<void>;
  restoreItem: (item: FileItem | DeletedItem) => Promise<void>;
}

/** Each action reports its result or its error in a toast. */
export function useFileActions(): FileActions {
  const library = useLibrary();
  const confirm = useConfirm();
  const showToast = useToast();

  async function restoreItem({ kind, id, name }: FileItem | DeletedItem): Promise<void> {
    try {
      await restoreRecord(library, kind, id);
      const record = library.get(kind, id);
      if (!record) return showToast({ message: `“${name}” can no longer be restored.` });
      const restoredName = nameOf(kind, record);
      showToast({
        message: restoredName === name ? `Restored “${name}”` : `Restored as “${restoredName}”`,
      });
    } catch (error) {
      showToast({ message: explain(error) });
    }
  }

  async function deleteItem(item: FileItem): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${item.name}”?`,
      message: describeDeletion(library, item),
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    try {
      await deleteRecord(library, item.kind, item.id);
      const action = { label: 'Undo', onPress: () => void restoreItem(item) };
      showToast({ message: `Deleted “${item.name}”`, action });
    } catch (error) {
      showToast({ message: explain(error) });
    }
  }

  return { deleteItem, restoreItem };
}
