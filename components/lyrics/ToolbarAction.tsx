import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { paperPalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface ToolbarActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A labelled toolbar button. On phones the label is below the icon, so that four fit in a row. */
export function ToolbarAction({ icon: Icon, label, onPress }: ToolbarActionProps): ReactNode {
  const isStacked = useBreakpoint() === 'phone';
  return (
    <Tappable
      aria-label={label}
      style={[styles.action, isStacked ? styles.stacked : styles.inline]}
      onPress={onPress}
    >
      <Icon color={paperPalette.accent} size={16} />
      <AppText variant={isStacked ? 'tab' : 'control'} tone="accent">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  stacked: { flexGrow: 1, gap: 2, paddingHorizontal: 2 },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.inner },
});
