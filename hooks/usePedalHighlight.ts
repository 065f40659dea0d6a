import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { PedalAction } from '@/lib/pedal/pedalMap';
import { stepHaptic } from '@/services/haptics';

import { usePedal } from './usePedal';

interface HighlightOptions<Row> {
  rows: readonly Row[];
  /** A new search puts the highlight on its first row. */
  query?: string;
  onOpen: (row: Row) => void;
  /** Asks for a row to be scrolled into view. */
  onStep: (index: number) => void;
}

interface Highlight<Row> {
  index: number;
  /** Opens a row and leaves the highlight on it. */
  open(row: Row): void;
}

/** The row that the pedal is on. It stops at either end, and stays with its row as rows change. */
export function usePedalHighlight<Row extends { id: string }>({
  rows,
  query,
  onOpen,
  onStep,
}: HighlightOptions<Row>): Highlight<Row> {
  const [chosen, choose] = useState<{ id?: string; query?: string }>({ query });
  if (chosen.query !== query) choose({ query });
  const chosenIndex = rows.findIndex(({ id }) => id === chosen.id);
  const index = Math.max(chosenIndex, 0);
  // A press moves the highlight before it can be known to be a long one.
  const rowBeforePress = useRef<Row>(undefined);

  const open = useCallback(
    (row: Row | undefined): void => {
      if (!row) return;
      // A search field that kept the focus would keep the pedal's keys on the next screen.
      Keyboard.dismiss();
      choose((previous) => ({ ...previous, id: row.id }));
      onOpen(row);
    },
    [onOpen],
  );

  function onPress(action: PedalAction): void {
    rowBeforePress.current = rows[index];
    if (action === 'playStop') return open(rows[index]);
    const targetIndex = index + (action === 'next' ? 1 : -1);
    const row = rows[targetIndex];
    if (row) {
      choose({ id: row.id, query });
      stepHaptic();
    }
    onStep(row ? targetIndex : index);
  }

  function onHold(action: PedalAction): void {
    if (action === 'next') open(rowBeforePress.current);
  }

  usePedal(onPress, { isList: true, onHold });

  return { index, open };
}
