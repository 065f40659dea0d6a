import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { useOpenToast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { AppText } from './AppText';
import { Button } from './Button';
import { BlackCard } from './Card';

const aboveTabBar = 100;

/** Shows the message that `useToast` gave, clear of the tab bar and the page-turn corner. */
export function Toast(): ReactNode {
  const { toast, setToast } = useOpenToast();
  const insets = useSafeAreaInsets();
  const isWide = useBreakpoint() === 'wide';
  const place = isWide
    ? { left: sizes.rail + spacing.section, bottom: insets.bottom + spacing.section }
    : { left: insets.left + spacing.gutter, bottom: insets.bottom + aboveTabBar };
  const action = toast?.action;
  useAnnouncement(toast?.message);

  return (
    <View aria-live="polite" style={[styles.place, place]}>
      {toast && (
        <BlackCard style={[styles.toast, !action && styles.passive]}>
          <AppText variant="note" style={styles.message}>
            {toast.message}
          </AppText>
          {action && (
            <Button
              kind="tinted"
              size="pill"
              label={action.label}
              onPress={() => {
                setToast(undefined);
                action.onPress();
              }}
            />
          )}
        </BlackCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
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
