import { setlistSchema } from '@shared/records';
import { useCallback, useEffect, useReducer, type Dispatch } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useToast } from '@/contexts/ToastContext';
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
  dispatch: Dispatch<OrderAction>;
  add: (songIds: readonly string[]) => void;
  remove: (slot: Slot, index: number) => void;
  step: (by: 1 | -1) => void;
}

/** A setlist's songs under the hand and the pedal. */
export function useRunningOrder(firstSongIds: readonly string[]): Arranger {
  const library = useLibrary();
  const showToast = useToast();
  const [order, dispatch] = useReducer(arrange, firstSongIds, startOrder);

  // An Undo must not outlive the list that it would change.
  useEffect(() => () => showToast(undefined), [showToast]);

  function add(songIds: readonly string[]): void {
    const all = [...order.slots.map((slot) => slot.songId), ...songIds];
    const problem = setlistSchema.shape.songIds.safeParse(all).error?.issues[0];
    if (problem) showToast({ message: problem.message });
    else dispatch({ type: 'add', songIds });
  }

  const remove = useCallback(
    (slot: Slot, index: number): void => {
      dispatch({ type: 'remove', key: slot.key });
      const title = library.get('song', slot.songId)?.title;
      showToast({
        message: title ? `Removed “${title}”` : 'Removed a missing song',
        action: { label: 'Undo', onPress: () => dispatch({ type: 'restore', slot, index }) },
      });
    },
    [library, showToast],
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

  return { order, dispatch, add, remove, step };
}
