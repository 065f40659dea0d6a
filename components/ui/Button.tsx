import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { colors, paperPalette, tint, type Palette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

type ButtonKind = 'primary' | 'outline' | 'tinted' | 'plain';

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  kind?: ButtonKind;
  /** `full` is 52 high; `compact` and the round-ended `pill` are 44. */
  size?: 'full' | 'compact' | 'pill';
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

function lookOf(kind: ButtonKind, palette: Palette): { ink: string; surface?: ViewStyle } {
  switch (kind) {
    case 'primary':
      return { ink: colors.onCrimson, surface: { backgroundColor: colors.crimson } };
    case 'outline':
      return {
        ink: palette.text,
        surface: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.outline },
      };
    case 'tinted':
      return {
        ink: palette === paperPalette ? colors.crimsonDeep : palette.accent,
        surface: { backgroundColor: tint(palette.accent, 0.1) },
      };
    case 'plain':
      return { ink: palette.accent };
  }
}

export function Button({
  label,
  icon: Icon,
  kind = 'primary',
  size = 'full',
  busy = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { ink, surface } = lookOf(kind, usePalette());
  const isFull = size === 'full';

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], surface, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {Icon && !busy && <Icon color={ink} size={isFull ? 20 : 16} />}
      <AppText variant={isFull ? 'row' : 'control'} style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
  },
  full: { minHeight: sizes.control, borderRadius: radii.control, gap: 8 },
  compact: { minHeight: sizes.target, borderRadius: radii.control, gap: 6 },
  pill: { minHeight: sizes.target, borderRadius: radii.pill, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
