import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, stagePalette, tint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { PedalAction } from '@/lib/pedal/pedalMap';
import { actionLabel } from '@/lib/pedal/pedalWords';

const lamps = [
  { action: 'prev', Icon: ChevronLeft },
  { action: 'playStop', Icon: Play },
  { action: 'next', Icon: ChevronRight },
] as const;

interface SwitchLampsProps {
  lit: PedalAction | undefined;
  renderUnder?: (action: PedalAction) => ReactNode;
}

/** The three actions laid out as a pedal. The words beside it say the same to a screen reader. */
export function SwitchLamps({ lit, renderUnder }: SwitchLampsProps): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {lamps.map(({ action, Icon }) => (
        <View key={action} style={styles.place}>
          <View style={[styles.lamp, action === lit && styles.lit]}>
            <Icon color={action === lit ? colors.onCrimson : stagePalette.text} size={26} />
          </View>
          <AppText variant="detail">{actionLabel(action)}</AppText>
          {renderUnder?.(action)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 4 },
  place: { flex: 1, alignItems: 'center', gap: spacing.row },
  lamp: { padding: 19, borderRadius: radii.pill, backgroundColor: stagePalette.rule },
  lit: { backgroundColor: colors.crimson, boxShadow: `0 0 0 6px ${tint(colors.crimson, 0.35)}` },
});
