import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { usePedalDevice } from '@/contexts/PedalContext';
import { describeOpening } from '@/lib/pedal/pedalWords';

/** Says how this device's pedal opens the highlighted row. */
export function OpeningHint(): ReactNode {
  const { map } = usePedalDevice();
  return (
    <View style={[useColumnStyle(), styles.hint]}>
      <Footprints color={usePalette().second} size={14} />
      <AppText variant="detail" tone="second" style={styles.text}>
        To open by foot, {describeOpening(map)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: spacing.row },
  text: { flex: 1 },
});
