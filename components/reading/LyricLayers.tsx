import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Row } from '@/lib/reading/rows';

import { LyricRows } from './LyricRows';

/** Lets a turn paint before the next adjacent step is rendered. */
const PRERENDER_DELAY_MS = 50;

interface LyricLayersProps {
  /** Every step of every page, in reading order. */
  steps: readonly (readonly Row[])[];
  visibleIndex: number;
  padding: ViewStyle;
}

/** Shows one step and lays out the adjacent ones invisibly, so a turn only changes opacity. */
export function LyricLayers({ steps, visibleIndex, padding }: LyricLayersProps): ReactNode {
  const [painted, setPainted] = useState<{ steps: typeof steps; index: number }>();
  useEffect(() => {
    const timer = setTimeout(() => setPainted({ steps, index: visibleIndex }), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [steps, visibleIndex]);

  // These stay mounted until the timer fires, so a turn unmounts nothing.
  const retainedIndexes =
    painted?.steps === steps ? [painted.index - 1, painted.index, painted.index + 1] : [];
  return [...new Set([...retainedIndexes, visibleIndex])].map((index) => {
    const isVisible = index === visibleIndex;
    return (
      <View
        key={index}
        testID={isVisible ? 'stage-lyrics' : undefined}
        aria-hidden={!isVisible}
        // View flattening would otherwise reparent the rows whenever the opacity changes.
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.layer, padding, !isVisible && styles.hidden]}
      >
        <LyricRows rows={steps[index] ?? []} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  // `willChange` makes a browser paint a hidden layer in advance.
  layer: { pointerEvents: 'none', ...Platform.select({ web: { willChange: 'opacity' } }) },
  hidden: { opacity: 0 },
});
