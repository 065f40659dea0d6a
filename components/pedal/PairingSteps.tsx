import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/layout';
import { pairingGuides } from '@/constants/pedalGuide';
import { useDeviceKinds } from '@/hooks/useDeviceKinds';

export function PairingSteps(): ReactNode {
  const kinds = useDeviceKinds();
  const [kind, setKind] = useState(kinds[0]);
  const { label, steps, note } = pairingGuides[kind];

  return (
    <Section title="Pairing">
      <SegmentedTabs
        label="Device"
        segments={kinds.map((value) => ({ value, label: pairingGuides[value].label }))}
        value={kind}
        onChange={setKind}
      />
      <View role="tabpanel" aria-label={label} style={styles.steps}>
        {steps.map((step, index) => (
          <Card key={step} style={styles.step}>
            <Badge round label={String(index + 1)} />
            <AppText style={styles.text}>{step}</AppText>
          </Card>
        ))}
        <Banner status="info" message={note} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.row },
  step: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1 },
});
