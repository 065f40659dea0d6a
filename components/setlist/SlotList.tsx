import ListMusic from 'lucide-react-native/icons/list-music';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/layout';
import { useCornerClearance } from '@/hooks/useCornerClearance';
import type { Arranger } from '@/hooks/useRunningOrder';
import { useSlotScrolling } from '@/hooks/useSlotScrolling';
import { selectedIndexOf } from '@/lib/setlist/runningOrder';

import { SlotRow } from './SlotRow';

const selectedSongBarRoom = 110;

interface SlotListProps extends PropsWithChildren {
  arranger: Arranger;
  footer?: ReactNode;
}

/** The setlist's songs, in one scroll view with `children` above and `footer` below. */
export function SlotList({ arranger, footer, children }: SlotListProps): ReactNode {
  const { order, dispatch, remove } = arranger;
  const clearance = Math.max(useCornerClearance(), selectedSongBarRoom);
  const { scrollRef, onViewportLayout, onRowsLayout } = useSlotScrolling(
    selectedIndexOf(order),
    order.slots.length,
    clearance,
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onLayout={onViewportLayout}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
    >
      {children}
      {order.slots.length === 0 ? (
        <EmptyState
          icon={ListMusic}
          title="No songs in this setlist yet"
          hint="Add songs, then drag them into order."
        />
      ) : (
        <View testID="setlist-songs" onLayout={onRowsLayout}>
          <Sortable.Grid
            data={order.slots}
            keyExtractor={(slot) => slot.key}
            renderItem={({ item, index }) => (
              <SlotRow
                slot={item}
                index={index}
                isSelected={item.key === order.selectedKey}
                isCarried={item.key === order.selectedKey && order.isCarrying}
                dispatch={dispatch}
                onRemove={remove}
              />
            )}
            onDragEnd={({ key, toIndex }) => dispatch({ type: 'move', key, toIndex })}
            scrollableRef={scrollRef}
            rowGap={spacing.row}
            customHandle
            dragActivationDelay={0}
            // A grip has no other use, so a drag that sets off within its first frame still counts.
            dragActivationFailOffset={Infinity}
            overDrag="vertical"
            activeItemScale={1.02}
            inactiveItemOpacity={0.7}
          />
        </View>
      )}
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  // Wider than its rows, so that their shadows are not clipped.
  scroller: { marginHorizontal: -spacing.inner },
  content: { gap: spacing.inner, paddingHorizontal: spacing.inner },
});
