import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { radii, spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface HomeTileProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  href: string;
}

export function HomeTile({ icon, title, detail, href }: HomeTileProps): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  return (
    <Tappable
      onPress={() => router.navigate(href)}
      style={[styles.tile, isPhone ? styles.twoAcross : styles.threeAcross]}
    >
      <Card style={[styles.card, !isPhone && styles.roomy]}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <AppText variant="row">{title}</AppText>
          {!!detail && (
            <AppText variant="detail" tone="second">
              {detail}
            </AppText>
          )}
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.row },
  twoAcross: { flexBasis: '45%' },
  threeAcross: { flexBasis: '30%' },
  card: { flexGrow: 1, gap: spacing.row, padding: spacing.inner },
  roomy: { gap: spacing.section, padding: 20 },
  text: { gap: 2 },
});
