import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import type { Tone } from './AppText';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  filled?: boolean;
}

/** Memoised, because an SVG icon is the most expensive part of a recycled list row. */
export const IconTile = memo(function IconTile({
  icon: Icon,
  tone = 'accent',
  filled,
}: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: filled ? colors.crimson : palette.control }]}>
      <Icon color={filled ? colors.onCrimson : palette[tone]} size={20} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
