import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { paperPalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { pedalTroubles } from '@/constants/pedalGuide';

export function Troubleshooting(): ReactNode {
  return (
    <Section title="Troubleshooting">
      {pedalTroubles.map((entry) => (
        <Trouble key={entry.trouble} {...entry} />
      ))}
    </Section>
  );
}

function Trouble({ trouble, remedy }: { trouble: string; remedy: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.question}>
        <AppText variant="row" style={styles.fill}>
          {trouble}
        </AppText>
        <Chevron color={paperPalette.muted} size={18} />
      </Tappable>
      {isOpen && (
        <AppText variant="note" tone="second" style={styles.remedy}>
          {remedy}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: sizes.control,
    padding: 14,
    borderRadius: radii.row,
  },
  fill: { flex: 1 },
  remedy: { paddingHorizontal: 14, paddingBottom: 14 },
});
