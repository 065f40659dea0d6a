import { RichText, type EditorBridge } from '@10play/tentap-editor';
import { useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, paperPalette, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';

interface LyricsPaperProps extends PropsWithChildren {
  editor: EditorBridge;
  isOpen: boolean;
  isFocused: boolean;
  footer?: ReactNode;
}

// On the web the WebView is an iframe, which screen readers announce by its title.
const frameProps = { title: 'Lyrics editor' };

/** The white card that holds the editor's page, under the toolbar given as its child. */
export function LyricsPaper({
  editor,
  isOpen,
  isFocused,
  footer,
  children,
}: LyricsPaperProps): ReactNode {
  // A phone short of memory ends the WebView's process. A new one asks for the text again.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);

  return (
    <View style={[styles.paper, isFocused && styles.focused]}>
      {children}
      <View style={styles.page}>
        <RichText
          key={restarts}
          editor={editor}
          onContentProcessDidTerminate={restart}
          onRenderProcessGone={restart}
          {...frameProps}
        />
        {!isOpen && (
          <ActivityIndicator
            aria-label="Opening the lyrics"
            color={colors.crimson}
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: paperPalette.rule,
    backgroundColor: colors.card,
    boxShadow: shadows.frosted,
  },
  focused: { borderColor: colors.crimson },
  page: { flex: 1 },
  cover: { backgroundColor: colors.card },
});
