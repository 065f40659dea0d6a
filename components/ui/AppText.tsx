import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';

const variantStyles = StyleSheet.create(typography);

export type Tone = 'text' | 'second' | 'muted' | 'accent' | 'success' | 'warning' | 'error';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike `View`, React Native's `Text` does not pass `aria-live` to TalkBack.
      accessibilityLiveRegion={rest['aria-live'] === 'off' ? 'none' : rest['aria-live']}
      style={[variantStyles[variant], { color: palette[tone] }, style]}
      {...rest}
    />
  );
}
