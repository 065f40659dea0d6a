import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { cornerZonePercent } from '@/constants/layout';

interface CornerZoneProps {
  onTap: () => void;
  /** What a screen reader calls the zone. */
  label?: string;
}

/**
 * The invisible page-turn zone: the lower-right 15% × 15% of its parent. Like the pedal it acts on
 * the way down, so a tap that slides, lingers or follows close on another still counts, once.
 */
export function CornerZone({ onTap, label = 'Next page' }: CornerZoneProps): ReactElement {
  const touch = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onBegin(() => onTap()),
    [onTap],
  );

  return (
    <GestureDetector gesture={touch}>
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
