import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentWidths, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { DocumentTitle } from './DocumentTitle';
import { FocusableScrollView } from './FocusableScrollView';
import { ScreenHeader } from './ScreenHeader';

export interface ScreenProps extends PropsWithChildren {
  /** Without a title there is no header. */
  title?: string;
  /** The browser tab's title, where it differs from `title`. */
  documentTitle?: string;
  /** A tab's header: a large title and no back button. */
  tab?: boolean;
  /** At the header's right. */
  action?: ReactNode;
  /** Stays in view under the header. */
  pinned?: ReactNode;
  /** Turn off when the content scrolls by itself; give that content `useColumnStyle`. */
  scroll?: boolean;
  /** Takes up to 1100 points on a wide screen, for two panes. */
  wide?: boolean;
  /** Drawn over the whole screen, such as the corner zone. */
  overlay?: ReactNode;
}

/** The centred content column with its gutters. */
export function useColumnStyle(wide = false): ViewStyle {
  if (useBreakpoint() !== 'wide') return styles.compactColumn;
  return wide ? styles.twoPaneColumn : styles.column;
}

export function Screen({
  title,
  documentTitle = title,
  tab,
  action,
  pinned,
  scroll = true,
  wide,
  overlay,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const column = useColumnStyle(wide);
  const topGap = useBreakpoint() === 'wide' ? spacing.inner : 0;
  const safeArea = {
    paddingTop: insets.top + topGap,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: usePalette().page }]}>
      <DocumentTitle title={documentTitle} />
      <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, safeArea]}>
        <View style={column}>
          {title !== undefined && <ScreenHeader title={title} tab={tab} action={action} />}
          {!!pinned && <View style={styles.pinned}>{pinned}</View>}
        </View>
        {scroll ? (
          <FocusableScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View style={[column, styles.content, { paddingBottom: insets.bottom + 48 }]}>
              {children}
            </View>
          </FocusableScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const columnStyle: ViewStyle = {
  width: '100%',
  maxWidth: contentWidths.column,
  alignSelf: 'center',
  paddingHorizontal: spacing.section,
};

const styles = StyleSheet.create({
  column: columnStyle,
  compactColumn: { ...columnStyle, paddingHorizontal: spacing.gutter },
  twoPaneColumn: { ...columnStyle, maxWidth: contentWidths.wide },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  pinned: { gap: spacing.inner, paddingBottom: spacing.inner },
  content: { flexGrow: 1, gap: spacing.inner },
});
