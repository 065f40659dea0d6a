import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { webFontFamily } from '@/constants/lyricFaces';

import type { RowTextProps } from './RowText';

export function RowText({ rightToLeft, style, children }: RowTextProps): ReactNode {
  return (
    <Text style={[styles.row, { writingDirection: rightToLeft ? 'rtl' : 'ltr' }, style]}>
      {children}
    </Text>
  );
}

// Without hinting, a word's width is in proportion to its size, so one measurement serves all.
const row = { fontFamily: webFontFamily, whiteSpace: 'pre', textRendering: 'geometricPrecision' };

const styles = StyleSheet.create({ row });
