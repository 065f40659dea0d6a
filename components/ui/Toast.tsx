import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { useOpenToast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsUncovered } from '@/hooks/useOverlays';

import { AppText } from './AppText';
import { BlackCard } from './Card';
import { ToastButton } from './ToastButton';

const TAB_BAR_CLEARANCE = 100;
/** Beside a button, a 120-character title would wrap to eight lines on a small phone. */
const MAX_LINES_WITH_ACTION = 3;

function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const breakpoint = useBreakpoint();
  const isUncovered = useIsUncovered();
  if (breakpoint === 'wide') {
    return { left: sizes.rail + spacing.section, bottom: insets.bottom + spacing.section };
  }
  const left = insets.left + spacing.gutter;
  return isUncovered
    ? { left, bottom: insets.bottom + TAB_BAR_CLEARANCE }
    : { left, top: insets.top + spacing.row };
}

/** Shows the `useToast` message, clear of the tab bar, the page-turn corner and a sheet's controls. */
export function Toast(): ReactNode {
  const { toast, setToast, setFocusedToast } = useOpenToast();
  const position = useToastPosition();
  // An open sheet or dialog is modal, so no control may lie outside it.
  const action = useIsUncovered() ? toast?.action : undefined;
  useAnnouncement(toast?.message);

  return (
    <View aria-live="polite" style={[styles.container, position]}>
      {toast && (
        <BlackCard style={[styles.toast, !action && styles.passive]}>
          <AppText
            variant="note"
            numberOfLines={action ? MAX_LINES_WITH_ACTION : undefined}
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {action && (
            <ToastButton
              action={action}
              onDismiss={() => setToast(undefined)}
              onFocus={() => setFocusedToast(toast)}
              onBlur={() => setFocusedToast(undefined)}
            />
          )}
        </BlackCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: '17%',
    maxWidth: 560,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingVertical: spacing.row,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
});
