import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { MenuRow, type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'title' | 'titleLines' | 'detail' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. It is drawn here because Android's own would take the pedal's keys. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value ? styles.on : { backgroundColor: palette.outline }]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  on: { backgroundColor: colors.crimson, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
