import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { paperPalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { pedalModes } from '@/constants/pedalGuide';

export function PedalModes(): ReactNode {
  return (
    <Section title="Pedal modes">
      <Card>
        <AppText variant="note" tone="second">
          Any mode that sends keys will do. This is what common pedals are reported to send; your
          manual says how to change mode.
        </AppText>
        {pedalModes.map(({ pedal, sends }) => (
          <View key={pedal} accessible style={styles.pedal}>
            <AppText variant="row">{pedal}</AppText>
            <AppText variant="detail" tone="second">
              {sends}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pedal: {
    gap: 2,
    paddingTop: spacing.inner,
    borderTopWidth: 1,
    borderTopColor: paperPalette.rule,
  },
});
