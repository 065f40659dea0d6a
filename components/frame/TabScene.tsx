import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useCloseOverlaysOnBlur } from '@/hooks/useCloseOverlaysOnBlur';

/** On the web a tab that is left only lies behind the next, where it would keep the keyboard. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const inert = !useIsFocused();
  useCloseOverlaysOnBlur();
  return (
    <View style={styles.fill} {...(Platform.OS === 'web' && { inert })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
