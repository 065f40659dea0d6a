import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tint } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { AppText, type Tone } from './AppText';

interface BadgeProps {
  label: string;
  /** Solid crimson without a tone; with one, that colour on its own tint. */
  tone?: Tone;
  /** A circle, for a position in a list. */
  round?: boolean;
  /** Readable from standing height. */
  large?: boolean;
  testID?: string;
}

export function Badge({ label, tone, round, large, testID }: BadgeProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = tone ? tint(palette[tone], 0.1) : colors.crimson;
  return (
    <View style={[styles.badge, round && styles.round, large && styles.large, { backgroundColor }]}>
      <AppText
        testID={testID}
        variant="badge"
        style={[large && styles.largeLabel, { color: tone ? palette[tone] : colors.onCrimson }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    minWidth: 26,
    paddingHorizontal: 9,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { minHeight: 32, paddingHorizontal: 10 },
  largeLabel: { fontSize: 18 },
  round: { paddingHorizontal: 4, borderRadius: radii.pill },
});
