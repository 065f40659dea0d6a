import { createListeners } from '@/lib/listeners';

const { subscribe, notify } = createListeners();
let overlays: readonly { id: string; onClose: () => void }[] = [];

/** The sheets and dialogs that are open, so that Back, Escape and the pedal go to the right one. */
export const overlayStack = {
  subscribe,
  isEmpty: (): boolean => overlays.length === 0,
  isInFront: (id: string): boolean => overlays.at(-1)?.id === id,
  open(id: string, onClose: () => void): () => void {
    overlays = [...overlays, { id, onClose }];
    notify();
    return () => {
      overlays = overlays.filter((overlay) => overlay.id !== id);
      notify();
    };
  },
  /** Calls every overlay's `onClose`, which cancels a dialog. */
  closeAll(): void {
    for (const { onClose } of overlays) onClose();
  },
};
