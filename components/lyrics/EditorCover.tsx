import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

/**
 * Shows `cover`, if any, in place of `children`. They stay mounted and laid out, because a WebView
 * that is detached loses its undo history and cannot scroll.
 */
export function EditorCover({
  cover,
  children,
}: PropsWithChildren<{ cover: ReactNode }>): ReactNode {
  return (
    <View style={styles.stack}>
      <View collapsable={false} aria-hidden={!!cover} style={[styles.stack, !!cover && invisible]}>
        {children}
      </View>
      {!!cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

// In a browser, `visibility` also takes the covered controls out of the tab order.
const invisible = Platform.select<ViewStyle>({
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' },
});

const styles = StyleSheet.create({
  stack: { flex: 1, gap: spacing.inner },
});
