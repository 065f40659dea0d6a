import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Footprints from 'lucide-react-native/icons/footprints';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BlackCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useColumnStyle } from '@/components/ui/Screen';
import { stagePalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { usePedalDevice } from '@/contexts/PedalContext';
import { useRecord } from '@/hooks/useRecords';
import type { Arranger } from '@/hooks/useRunningOrder';
import { describeLongPress } from '@/lib/pedal/pedalWords';
import { selectedIndexOf } from '@/lib/setlist/runningOrder';

/** What can be done with the selected song without a drag or a swipe. */
export function SelectedSongBar({ arranger }: { arranger: Arranger }): ReactNode {
  const { order, dispatch, remove } = arranger;
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle(true);
  const { map } = usePedalDevice();
  const index = selectedIndexOf(order);
  const slot = order.slots[index];
  const title = useRecord('song', slot?.songId)?.title ?? 'Missing song';
  if (!slot) return null;

  const offsets = {
    left: insets.left,
    right: insets.right,
    bottom: insets.bottom + spacing.gutter,
  };
  const moveTo = (toIndex: number): void => dispatch({ type: 'move', key: slot.key, toIndex });

  const bar = order.isCarrying ? (
    <BlackCard role="status" style={styles.bar}>
      <Footprints color={stagePalette.accent} size={20} style={styles.icon} />
      <AppText variant="note" numberOfLines={3} style={styles.message}>
        Moving “{title}”. To put it down, {map.isTwoSwitch ? describeLongPress(map) : 'press play'},
        or hold the corner.
      </AppText>
    </BlackCard>
  ) : (
    <BlackCard role="toolbar" aria-label={title} style={[styles.bar, styles.tight]}>
      <IconButton
        kind="tile"
        icon={ArrowUp}
        label="Move up"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        kind="tile"
        icon={ArrowDown}
        label="Move down"
        disabled={index === order.slots.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <Button
        kind="tinted"
        size="compact"
        icon={ListX}
        label="Remove"
        onPress={() => remove(slot, index)}
      />
    </BlackCard>
  );

  return (
    <View style={[styles.layer, offsets]}>
      <View style={[columnStyle, styles.column]}>{bar}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  column: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  bar: {
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.inner,
  },
  tight: { gap: spacing.row, padding: spacing.row },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1 },
});
