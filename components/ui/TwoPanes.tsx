import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

interface TwoPanesProps {
  first: ReactNode;
  second: ReactNode;
  /** The panes take the screen's height, for a `Screen` that does not scroll. */
  fill?: boolean;
}

/** Side by side on a wide screen or a landscape phone, else stacked. Resizing remounts neither. */
export function TwoPanes({ first, second, fill }: TwoPanesProps): ReactNode {
  const breakpoint = useBreakpoint();
  const isLandscapePhone = useIsLandscapePhone();
  const isSideBySide = breakpoint === 'wide' || (breakpoint === 'tablet' && isLandscapePhone);
  return (
    <View style={[styles.stack, isSideBySide && styles.sideBySide, fill && styles.fill]}>
      <View style={[styles.stack, (isSideBySide || fill) && styles.larger]}>{first}</View>
      {!!second && <View style={[styles.stack, isSideBySide && styles.fill]}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.inner },
  sideBySide: { flexDirection: 'row', gap: spacing.section },
  fill: { flex: 1 },
  larger: { flex: 1.2 },
});
