import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  /** Names the item in progress. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressCard({ label, completedCount, totalCount }: ProgressCardProps): ReactNode {
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.line}>
        <AppText variant="row" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail" tone="second">
          {completedCount + 1} of {totalCount}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  label: { flex: 1 },
});
