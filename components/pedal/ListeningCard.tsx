import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlackCard } from '@/components/ui/Card';
import { stagePalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface ListeningCardProps extends PropsWithChildren {
  title: string;
  isPaused?: boolean;
  /** A control at the right of the title. */
  action?: ReactNode;
}

/** The black card that says the pedal is being heard. */
export function ListeningCard({
  title,
  isPaused,
  action,
  children,
}: ListeningCardProps): ReactNode {
  return (
    <BlackCard>
      <View style={styles.header}>
        <View style={[styles.dot, isPaused && styles.unlit]} />
        <AppText role="heading" aria-level={2} variant="groupLabel" style={styles.title}>
          {title} · {isPaused ? 'Paused' : 'Listening'}
        </AppText>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: stagePalette.success },
  unlit: { backgroundColor: stagePalette.outline },
  title: { flex: 1 },
  action: { margin: -spacing.inner },
});
