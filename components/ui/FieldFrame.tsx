import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  round?: boolean;
  isFocused?: boolean;
}

/** The label, outline and error around any kind of input. */
export function FieldFrame({
  label,
  icon: Icon,
  trailing,
  hint,
  error,
  round,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const palette = usePalette();
  const restingEdge = isFocused ? palette.text : palette.outline;
  const edge = error ? palette.error : restingEdge;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!!label && (
        <AppText variant="note" tone="second">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: palette.control, borderColor: edge },
          isFocused && { boxShadow: `inset 0 0 0 1px ${edge}` },
          round && styles.round,
          !!trailing && styles.withTrailing,
        ]}
      >
        {Icon && <Icon color={palette.second} size={20} />}
        {children}
        {trailing}
      </View>
      {!!error && (
        <AppText role="alert" aria-live="assertive" variant="note" tone="error">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="detail" tone="second">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  round: { minHeight: sizes.target + 2, borderRadius: radii.pill },
  withTrailing: { paddingRight: 4 },
});
