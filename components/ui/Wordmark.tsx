import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, stagePalette } from '@/constants/colors';
import { usePalette } from '@/contexts/PaletteContext';

export function Wordmark({ size = 54 }: { size?: number }): ReactNode {
  const color = usePalette() === stagePalette ? colors.crimsonOnBlack : colors.crimson;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.wordmark, { color, fontSize: size, letterSpacing: size * -0.04 }]}
    >
      footlines
    </Text>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontWeight: '900' },
});
