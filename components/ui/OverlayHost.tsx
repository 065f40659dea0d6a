import { PortalHost } from '@rn-primitives/portal';
import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayStack } from '@/services/overlayStack';

import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Draws sheets, dialogs and toasts over its children. They see the providers around this host. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isUncovered = useSyncExternalStore(overlayStack.subscribe, overlayStack.isEmpty);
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
