import Cloud from 'lucide-react-native/icons/cloud';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/layout';

const statements = [
  {
    icon: ShieldCheck,
    title: 'Never asked for',
    text: 'Footlines asks for no personal information: no e-mail, phone number or member’s name. It has no adverts or analytics.',
  },
  {
    icon: Cloud,
    title: 'On the server',
    text: 'The band username, one-way hashes of the password and recovery code, and the songs, lyrics, setlists, cues and tracks that you sync.',
  },
  {
    icon: ScrollText,
    title: 'In the server’s logs',
    text: 'When each device connects, with its IP address and its kind of browser or phone.',
  },
  {
    icon: Smartphone,
    title: 'On this device',
    text: 'The band’s library, your stage and pedal settings, the sign-in, and a recovery code until you have saved it. A one-way hash of the password, never the password itself.',
  },
];

export function PrivacyStatement(): ReactNode {
  return (
    <Section title="What is stored">
      <Card style={styles.card}>
        {statements.map(({ icon, title, text }) => (
          <View key={title} style={styles.statement}>
            <IconTile icon={icon} tone="second" />
            <View style={styles.textColumn}>
              <AppText variant="row">{title}</AppText>
              <AppText variant="detail" tone="second">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, paddingHorizontal: 14 },
  statement: { flexDirection: 'row', gap: spacing.inner },
  textColumn: { flex: 1, gap: 2 },
});
