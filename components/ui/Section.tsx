import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

/** A group label over rows that stand 8 apart. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="groupLabel" tone="second">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the screen's own gap, sections stand 24 apart.
  section: { gap: spacing.row, marginTop: spacing.section - spacing.inner },
});
