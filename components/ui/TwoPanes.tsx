import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface TwoPanesProps {
  first: ReactNode;
  second: ReactNode;
  /** The panes take the screen's height, for a `Screen` that does not scroll. */
  fill?: boolean;
}

/** Side by side on a wide screen, else one over the other. Resizing remounts neither. */
export function TwoPanes({ first, second, fill }: TwoPanesProps): ReactNode {
  const isWide = useBreakpoint() === 'wide';
  return (
    <View style={[styles.stack, isWide && styles.sideBySide, fill && styles.fill]}>
      <View style={[styles.stack, (isWide || fill) && styles.larger]}>{first}</View>
      {!!second && <View style={[styles.stack, isWide && styles.fill]}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.inner },
  sideBySide: { flexDirection: 'row', gap: spacing.section },
  fill: { flex: 1 },
  larger: { flex: 1.2 },
});
