import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useRowTabOrder } from '@/hooks/useRowTabOrder';

import { RestWhileCovered } from './RestWhileCovered';
import { updateScrollTabStop } from './updateScrollTabStop';

/** FlashList's native default. Its web default of 500 renders half of a tablet's rows off screen. */
const DRAW_DISTANCE = 250;
/** Each keystroke renders every mounted row again, so a search mounts fewer rows off screen. */
const SEARCH_DRAW_DISTANCE = 100;

export interface RowListHandle {
  centreRow(index: number): void;
}

interface RowListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  /** Shown above the rows or the empty state, and scrolls with them. */
  header?: ReactElement;
  /** Shown in place of the list while it has no rows. */
  empty: ReactNode;
  /** The rows' width and gutters. The list itself scrolls from edge to edge. */
  columnStyle: ViewStyle;
  /** The search that the rows answer. A new one starts from the top. */
  query?: string;
  /** The row that is at the top when the list opens. */
  firstRowIndex?: number;
  testID?: string;
  ref?: Ref<RowListHandle>;
}

/** A list that fills its parent and draws only the rows in view, however many there are. */
export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  header,
  empty,
  columnStyle,
  query,
  firstRowIndex,
  testID,
  ref,
}: RowListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  const frame = useRowTabOrder();
  const foot = { paddingBottom: useSafeAreaInsets().bottom + spacing.section };

  useImperativeHandle(ref, () => ({
    centreRow: (index) => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
  }));
  useEffect(() => {
    if (query !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <View ref={frame} testID={testID} style={styles.fill}>
      {rows.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.grow, foot]}>
          {header}
          {empty}
        </ScrollView>
      ) : (
        <RestWhileCovered>
          <FlashList
            ref={list}
            data={rows}
            drawDistance={query ? SEARCH_DRAW_DISTANCE : DRAW_DISTANCE}
            ListHeaderComponent={header}
            initialScrollIndex={firstRowIndex}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => (
              <View style={[columnStyle, styles.row]}>{renderRow(item)}</View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={foot}
            onContentSizeChange={() => updateScrollTabStop(list.current)}
          />
        </RestWhileCovered>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { paddingBottom: spacing.row },
});
