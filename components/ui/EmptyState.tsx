import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { tint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { AppText } from './AppText';
import { Button } from './Button';

/** Below this window height, the icon would push the action out of view. */
const minHeightWithIcon = 600;

export interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { accent } = usePalette();
  const isCompact = useWindowDimensions().height < minHeightWithIcon;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      {!isCompact && (
        <View style={[styles.halo, { backgroundColor: tint(accent, 0.06) }]}>
          <View style={[styles.disc, { backgroundColor: tint(accent, 0.1) }]}>
            <Icon color={accent} size={30} />
          </View>
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="barTitle" style={styles.title}>
        {title}
      </AppText>
      {!!hint && (
        <AppText tone="second" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.row,
    padding: spacing.section,
  },
  compactState: { paddingVertical: spacing.row },
  halo: { padding: 10, marginBottom: spacing.row, borderRadius: radii.pill },
  disc: { padding: 20, borderRadius: radii.pill },
  title: { maxWidth: 310, textAlign: 'center' },
  hint: { maxWidth: 340, textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.inner, paddingHorizontal: spacing.section },
});
