import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, stagePalette } from '@/constants/colors';
import { usePalette } from '@/contexts/PaletteContext';

export interface CueLineProps {
  positionMs: number;
  durationMs: number;
  cuesMs: readonly number[];
}

export function placeOnLine(ms: number, durationMs: number): DimensionValue {
  return `${durationMs > 0 ? Math.min(ms / durationMs, 1) * 100 : 0}%`;
}

// Memoised, so that a tick which also turns the page spends no time on the marks.
const CueMarks = memo(function CueMarks({
  cuesMs,
  durationMs,
}: Omit<CueLineProps, 'positionMs'>): ReactNode {
  const backgroundColor = usePalette().text;
  return cuesMs
    .filter((cueMs) => cueMs <= durationMs)
    .map((cueMs, index) => (
      <View
        key={index}
        style={[styles.mark, { left: placeOnLine(cueMs, durationMs), backgroundColor }]}
      />
    ));
});

/** A thin progress line with a mark at each cue. */
export function CueLine({ positionMs, durationMs, cuesMs }: CueLineProps): ReactElement {
  const palette = usePalette();
  const played = palette === stagePalette ? colors.crimsonOnBlack : colors.crimson;

  return (
    <View style={styles.frame} aria-hidden>
      <View style={[styles.line, { backgroundColor: palette.rule }]}>
        <View
          style={[
            styles.line,
            { width: placeOnLine(positionMs, durationMs), backgroundColor: played },
          ]}
        />
      </View>
      <CueMarks cuesMs={cuesMs} durationMs={durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 10, justifyContent: 'center' },
  line: { height: 4, borderRadius: 2 },
  mark: { position: 'absolute', top: 0, width: 2, height: 10, marginLeft: -1, borderRadius: 1 },
});
