import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { cornerZonePercent } from '@/constants/layout';
import { HOLD_MS } from '@/lib/pedal/pressTiming';

interface CornerZoneProps {
  onTap: () => void;
  /** Called after `onTap`, once the same touch has lasted `HOLD_MS`. */
  onLongPress?: () => void;
  /** What a screen reader calls the zone. */
  label?: string;
}

/**
 * The invisible page-turn zone: the lower-right 15% × 15% of its parent. Like the pedal it acts on
 * the way down, so a tap that slides, lingers or follows close on another still counts, once.
 */
export function CornerZone({
  onTap,
  onLongPress,
  label = 'Next page',
}: CornerZoneProps): ReactElement {
  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onBegin(() => onTap());
    if (!onLongPress) return tap;
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .withTestId('corner-long-press')
      .minDuration(HOLD_MS)
      .onStart(() => onLongPress());
    return Gesture.Simultaneous(tap, longPress);
  }, [onTap, onLongPress]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onTap()}
        collapsable={false}
        style={styles.zone}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  zone: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: `${cornerZonePercent}%`,
    height: `${cornerZonePercent}%`,
  },
});
