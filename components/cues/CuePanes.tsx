import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FocusableScrollView } from '@/components/ui/FocusableScrollView';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';

/** Two panes as wide as the narrowest phone. */
const SIDE_BY_SIDE_WIDTH = 640;

/** The height of the header, the clock, the footer and two cue rows. */
const RESERVED_HEIGHT = 640;
const MIN_LYRICS_HEIGHT = 80;

interface CuePanesProps {
  clock: ReactNode;
  /** `lyricsHeight` leaves the first cues in view; undefined when the page has its own pane. */
  renderPage: (lyricsHeight?: number) => ReactNode;
  cues: ReactNode;
}

/** The clock stays in view as the cues scroll. On a screen that lies sideways, so does the page. */
export function CuePanes({ clock, renderPage, cues }: CuePanesProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && width >= SIDE_BY_SIDE_WIDTH;

  return (
    <View style={[useColumnStyle(true), styles.panes]}>
      <View style={styles.pane}>
        {clock}
        <ScrollView {...scrolling}>
          {!isSideBySide && renderPage(Math.max(height - RESERVED_HEIGHT, MIN_LYRICS_HEIGHT))}
          {cues}
        </ScrollView>
      </View>
      {isSideBySide && (
        <View style={styles.pane}>
          <FocusableScrollView {...scrolling}>{renderPage()}</FocusableScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.section },
  pane: { flex: 1 },
  // Wider than its pane, so that the cards' shadows are not cut off.
  scroller: { marginHorizontal: -spacing.inner },
  content: { gap: spacing.inner, paddingHorizontal: spacing.inner, paddingBottom: spacing.section },
});

const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  style: styles.scroller,
  contentContainerStyle: styles.content,
} as const;
