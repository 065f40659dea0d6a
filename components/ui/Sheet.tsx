import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import { FocusableScrollView } from './FocusableScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

/** Below this window height, as on a phone in landscape, the keyboard leaves about 150 points. */
const minHeightWithKeyboard = 500;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A tall sheet whose child scrolls by itself, such as a virtual list. */
  tall?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** A bottom sheet on phones and a dialog on larger screens. It is open while it is rendered. */
export function Sheet({ title, onClose, tall, footer, children }: SheetProps): ReactNode {
  const placement = useBreakpoint() === 'phone' ? 'bottom' : 'centre';
  const { height } = useWindowDimensions();
  const isContentOnly = useIsKeyboardOpen() && height < minHeightWithKeyboard;
  const isLandscapePhone = useIsLandscapePhone();
  const bottomPadding = isLandscapePhone ? styles.compactBottomPadding : styles.bottomPadding;
  return (
    <Overlay
      role="dialog"
      label={title}
      placement={placement}
      onClose={onClose}
      style={tall && styles.tall}
    >
      <View
        style={[
          styles.header,
          isLandscapePhone && styles.compactHeader,
          isContentOnly && styles.hidden,
        ]}
      >
        <OverlayHeading numberOfLines={isLandscapePhone ? 1 : 2} style={styles.fill}>
          {title}
        </OverlayHeading>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {tall ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <FocusableScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
          {isContentOnly && footer}
        </FocusableScrollView>
      )}
      {!!footer && !isContentOnly && (
        <View style={[styles.content, styles.footer, bottomPadding]}>{footer}</View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { height: 720 },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    paddingHorizontal: spacing.section,
    paddingTop: 20,
    paddingBottom: spacing.inner,
  },
  compactHeader: { paddingTop: spacing.row, paddingBottom: 4 },
  content: { gap: spacing.row, paddingHorizontal: spacing.section, paddingTop: 4 },
  footer: { paddingTop: spacing.inner },
  bottomPadding: { paddingBottom: spacing.section },
  compactBottomPadding: { paddingBottom: spacing.gutter },
});
