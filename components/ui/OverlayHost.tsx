import { PortalHost } from '@rn-primitives/portal';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsUncovered } from '@/hooks/useOverlays';

import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Draws sheets, dialogs and toasts over its children. They see the providers around this host. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isUncovered = useIsUncovered();
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        importantForAccessibility={isUncovered ? 'auto' : 'no-hide-descendants'}
        style={styles.fill}
      >
        {children}
      </View>
      <ConfirmDialog />
      <PortalHost />
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
