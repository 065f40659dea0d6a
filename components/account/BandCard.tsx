import dayjs from 'dayjs';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlackCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useBand } from '@/contexts/AccountContext';

export function BandCard(): ReactNode {
  const { bandName, createdAt } = useBand();
  return (
    <BlackCard style={styles.card}>
      <IconTile icon={Users} filled />
      <View style={styles.textColumn}>
        <AppText selectable variant="barTitle">
          {bandName}
        </AppText>
        <AppText variant="detail" tone="second">
          Band account since {dayjs(createdAt).format('D MMMM YYYY')}
        </AppText>
      </View>
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  textColumn: { flex: 1, gap: 2 },
});
