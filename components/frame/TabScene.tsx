import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { overlayStack } from '@/services/overlayStack';

/** On the web a tab that is left only lies behind the next, where it would keep the keyboard. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const inert = !useIsFocused();
  // A blurred tab stays mounted, so its overlays would cover the next screen.
  useFocusEffect(useCallback(() => overlayStack.closeAll, []));
  return (
    <View style={styles.fill} {...(Platform.OS === 'web' && { inert })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
