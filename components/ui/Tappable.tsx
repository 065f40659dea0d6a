import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { stagePalette } from '@/constants/colors';
import { usePalette } from '@/contexts/PaletteContext';
import { useCanTakeKeyFocus } from '@/contexts/PedalAreaContext';
import { useHapticPress } from '@/hooks/useHapticPress';

import { getSpaceKeyProps } from './getSpaceKeyProps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For controls that turn pages, which give no haptics. */
  quiet?: boolean;
  ref?: Ref<View>;
}

/** What every control is made of: a role, and pressed, hovered and disabled looks. */
export function Tappable({ onPress, style, quiet, disabled, ...rest }: TappableProps): ReactNode {
  const pressedLook = useReducedMotion() ? styles.dimmed : styles.shrunk;
  const hoveredLook = usePalette() === stagePalette ? styles.lightened : styles.darkened;
  const press = useHapticPress(onPress, !quiet);
  const canTakeKeyFocus = useCanTakeKeyFocus();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      focusable={canTakeKeyFocus}
      onPress={press}
      style={({ pressed, hovered }) => [
        disabled && styles.disabled,
        style,
        hovered && hoveredLook,
        pressed && pressedLook,
      ]}
      {...(!disabled && getSpaceKeyProps(rest.role, press))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }], opacity: 0.9 },
  dimmed: { opacity: 0.7 },
  darkened: { filter: 'brightness(0.96)' },
  lightened: { filter: 'brightness(1.2)' },
  disabled: { opacity: 0.55 },
});
