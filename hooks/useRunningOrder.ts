import { setlistSchema } from '@shared/records';
import { useCallback, useEffect, useMemo, useReducer, useRef, type Dispatch } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useOpenToast } from '@/contexts/ToastContext';
import {
  arrange,
  startOrder,
  type OrderAction,
  type RunningOrder,
  type Slot,
} from '@/lib/setlist/runningOrder';
import { stepHaptic } from '@/services/haptics';

import { usePedal } from './usePedal';

export interface Arranger {
  order: RunningOrder;
  songIds: string[];
  dispatch: Dispatch<OrderAction>;
  add: (songIds: readonly string[]) => void;
  remove: (slot: Slot, index: number) => void;
  step: (by: 1 | -1) => void;
}

/** A setlist's songs under the hand and the pedal. */
export function useRunningOrder(firstSongIds: readonly string[]): Arranger {
  const library = useLibrary();
  const { setToast } = useOpenToast();
  const [order, dispatch] = useReducer(arrange, firstSongIds, startOrder);
  const songIds = useMemo(() => order.slots.map((slot) => slot.songId), [order.slots]);

  // An Undo must not outlive the list that it would change. Any other toast stays.
  const undoToast = useRef<object>(undefined);
  useEffect(
    () => () => setToast((toast) => (toast === undoToast.current ? undefined : toast)),
    [setToast],
  );

  function add(addedIds: readonly string[]): void {
    const all = [...songIds, ...addedIds];
    const problem = setlistSchema.shape.songIds.safeParse(all).error?.issues[0];
    if (problem) setToast({ message: problem.message });
    else dispatch({ type: 'add', songIds: addedIds });
  }

  const remove = useCallback(
    (slot: Slot, index: number): void => {
      dispatch({ type: 'remove', key: slot.key });
      const title = library.get('song', slot.songId)?.title;
      const toast = {
        message: title ? `Removed “${title}”` : 'Removed a missing song',
        action: { label: 'Undo', onPress: (): void => dispatch({ type: 'restore', slot, index }) },
      };
      undoToast.current = toast;
      setToast(toast);
    },
    [library, setToast],
  );

  function step(by: 1 | -1): void {
    dispatch({ type: 'step', by });
    stepHaptic();
  }

  usePedal(
    (action) =>
      action === 'playStop' ? dispatch({ type: 'toggleCarry' }) : step(action === 'next' ? 1 : -1),
    { takesRock: true, onHold: (action) => action !== 'playStop' && dispatch({ type: 'hold' }) },
  );

  return { order, songIds, dispatch, add, remove, step };
}
