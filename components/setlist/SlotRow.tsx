import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListX from 'lucide-react-native/icons/list-x';
import { memo, type Dispatch, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import { Badge } from '@/components/ui/Badge';
import { MenuRow } from '@/components/ui/MenuRow';
import { colors, paperPalette, stagePalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useRecord } from '@/hooks/useRecords';
import { formatLength } from '@/lib/format';
import type { OrderAction, Slot } from '@/lib/setlist/runningOrder';

interface SlotRowProps {
  slot: Slot;
  index: number;
  isSelected: boolean;
  isCarried: boolean;
  dispatch: Dispatch<OrderAction>;
  onRemove: (slot: Slot, index: number) => void;
}

function renderRemoveMark(): ReactNode {
  return (
    <View aria-hidden style={styles.removeMark}>
      <ListX color={colors.onCrimson} size={22} />
    </View>
  );
}

export const SlotRow = memo(function SlotRow({
  slot,
  index,
  isSelected,
  isCarried,
  dispatch,
  onRemove,
}: SlotRowProps): ReactNode {
  const song = useRecord('song', slot.songId);
  const durationMs = useRecord('audio', song?.audioFileId)?.durationMs;
  const Grip = isCarried ? ArrowUpDown : GripVertical;

  return (
    <Swipeable
      renderRightActions={renderRemoveMark}
      onSwipeableWillOpen={() => onRemove(slot, index)}
      rightThreshold={removeMarkWidth}
      containerStyle={styles.unclipped}
      childrenContainerStyle={styles.backing}
    >
      <MenuRow
        testID="setlist-song"
        title={song?.title ?? 'Missing song'}
        titleLines={1}
        highlighted={isSelected}
        leading={<Badge round label={String(index + 1)} />}
        trailing={durationMs ? formatLength(durationMs) : undefined}
        accessibilityHint="Selects the song, to move or remove it"
        onPress={() => dispatch({ type: 'select', key: isSelected ? undefined : slot.key })}
        before={
          <Sortable.Handle>
            <View testID="drag-grip" style={styles.grip}>
              <Grip color={isSelected ? stagePalette.text : paperPalette.second} size={20} />
            </View>
          </Sortable.Handle>
        }
      />
    </Swipeable>
  );
});

const removeMarkWidth = 88;

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  // Frosted rows are see-through, and must hide what they slide over.
  backing: { backgroundColor: colors.page, borderRadius: radii.row },
  grip: {
    width: sizes.target,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  removeMark: {
    width: removeMarkWidth,
    marginLeft: spacing.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: paperPalette.error,
  },
});
