import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, paperPalette, shadows, stagePalette, type Palette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { DarkSurface, usePalette } from '@/contexts/PaletteContext';

function createFrostedStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    borderTopColor: palette.cardTopEdge,
    boxShadow: shadows.frosted,
  };
}

// Created once: react-native-web compiles an inline style again on every render of every row.
const surfaces = StyleSheet.create({
  paper: createFrostedStyle(paperPalette),
  stage: createFrostedStyle(stagePalette),
  black: {
    backgroundColor: colors.stageCard,
    borderWidth: 1,
    borderColor: colors.stageCard,
    boxShadow: shadows.raised,
  },
});

export const blackSurface: ViewStyle = surfaces.black;

export function frostedSurface(palette: Palette): ViewStyle {
  return palette === stagePalette ? surfaces.stage : surfaces.paper;
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.card, frostedSurface(usePalette()), style]} {...rest} />;
}

/** The solid near-black card. Parts inside it draw in the stage's colours. */
export function BlackCard({ style, ...rest }: ViewProps): ReactNode {
  return (
    <DarkSurface>
      <View style={[styles.card, blackSurface, style]} {...rest} />
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.row, padding: spacing.gutter, gap: spacing.inner },
});
