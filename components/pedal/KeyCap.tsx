import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { keyCapLabel } from '@/lib/pedal/keyNames';

export function KeyCap({ name }: { name: string }): ReactNode {
  const { control, outline } = usePalette();
  return (
    <View style={[styles.cap, { backgroundColor: control, borderColor: outline }]}>
      <AppText variant="tab" style={styles.label}>
        {keyCapLabel(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: {
    minWidth: 30,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderBottomWidth: 2,
  },
  label: { fontWeight: '700', textAlign: 'center' },
});
