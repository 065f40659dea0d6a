import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { paperPalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useBand } from '@/contexts/AccountContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface HomeTileProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  href: string;
}

export function HomeTile({ icon: Icon, title, detail, href }: HomeTileProps): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  const { recovery, hasSessionEnded } = useBand();
  // Compact tiles offset the height of `RecoveryCard`, so that all six stay visible.
  const isCompact = isPhone && recovery.kind === 'unsaved' && !hasSessionEnded;
  return (
    <Tappable
      onPress={() => router.navigate(href)}
      style={[styles.tile, isPhone ? styles.twoAcross : styles.threeAcross]}
    >
      <Card style={[styles.card, !isPhone && styles.roomy, isCompact && styles.compactCard]}>
        {isCompact ? (
          <Icon color={paperPalette.accent} size={18} style={styles.compactIcon} />
        ) : (
          <IconTile icon={Icon} />
        )}
        <View style={styles.text}>
          <AppText variant={isCompact ? 'control' : 'row'}>{title}</AppText>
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
  compactCard: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  compactIcon: { flexShrink: 0 },
  text: { flexShrink: 1, gap: 2 },
});
