import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RowList, type RowListHandle } from '@/components/ui/RowList';
import { useColumnStyle } from '@/components/ui/Screen';
import { useIsUncovered } from '@/hooks/useOverlays';
import { usePedalHighlight } from '@/hooks/usePedalHighlight';
import { useSearchTimeout } from '@/hooks/useSearchTimeout';

import { OpeningHint } from './OpeningHint';

interface PedalListProps<Row> {
  rows: readonly Row[];
  /** `state.onOpen` changes only when the `onOpen` prop does, so a row can be memoised. */
  renderRow: (row: Row, state: { highlighted: boolean; onOpen: (row: Row) => void }) => ReactNode;
  onOpen: (row: Row) => void;
  empty: ReactNode;
  query?: string;
  testID: string;
}

/** A screen's list, with a highlight that the pedal moves and that is kept in view. */
export function PedalList<Row extends { id: string }>({
  rows,
  renderRow,
  onOpen,
  empty,
  query,
  testID,
}: PedalListProps<Row>): ReactNode {
  const list = useRef<RowListHandle>(null);
  const centreRow = (index: number): void => list.current?.centreRow(index);
  const { index, open } = usePedalHighlight({ rows, query, onOpen, onStep: centreRow });
  const isFocused = useIsFocused();
  const isUncovered = useIsUncovered();
  useSearchTimeout(query, isFocused && isUncovered);

  // Turning the device changes which rows are in view, also while a song covers the list.
  const { width } = useWindowDimensions();
  const centreHighlight = useEffectEvent(() => centreRow(index));
  const centredWidth = useRef(width);
  useEffect(() => {
    if (!isFocused || centredWidth.current === width) return;
    centredWidth.current = width;
    centreHighlight();
  }, [width, isFocused]);

  return (
    <>
      {rows.length > 0 && <OpeningHint />}
      <RowList
        ref={list}
        testID={testID}
        rows={rows}
        renderRow={(row) => renderRow(row, { highlighted: row === rows[index], onOpen: open })}
        empty={empty}
        query={query}
        columnStyle={useColumnStyle()}
      />
    </>
  );
}
