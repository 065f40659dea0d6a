import { createListeners } from '@/lib/listeners';

const { subscribe, notify } = createListeners();
let openIds: readonly string[] = [];

/** The sheets and dialogs that are open, so that Back, Escape and the pedal go to the right one. */
export const overlayStack = {
  subscribe,
  isEmpty: (): boolean => openIds.length === 0,
  isInFront: (id: string): boolean => openIds.at(-1) === id,
  open(id: string): () => void {
    openIds = [...openIds, id];
    notify();
    return () => {
      openIds = openIds.filter((openId) => openId !== id);
      notify();
    };
  },
};
