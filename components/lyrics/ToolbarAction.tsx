import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { paperPalette } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

interface ToolbarActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A labelled toolbar button. The label is below the icon, and wraps on a narrow screen. */
export function ToolbarAction({ icon: Icon, label, onPress }: ToolbarActionProps): ReactNode {
  return (
    <Tappable aria-label={label} style={styles.action} onPress={onPress}>
      <Icon color={paperPalette.accent} size={16} />
      <AppText variant="tab" tone="accent" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: sizes.target,
    alignItems: 'center',
    gap: 2,
    padding: 6,
    borderRadius: radii.control,
  },
  label: { textAlign: 'center' },
});
