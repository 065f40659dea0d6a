import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { SyncCounts } from '@/lib/sync/countChanges';

const tiles = [
  { key: 'downloadCount', label: 'To download', icon: ArrowDown, testID: 'sync-download-count' },
  { key: 'uploadCount', label: 'To upload', icon: ArrowUp, testID: 'sync-upload-count' },
  { key: 'conflictCount', label: 'Conflicts', icon: GitCompare, testID: 'sync-conflict-count' },
] as const;

/** An unknown count is shown as a dash. */
export function SyncCountTiles({ counts }: { counts: Partial<SyncCounts> }): ReactNode {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ key, label, icon: Icon, testID }) => {
        const count = counts[key]?.toLocaleString('en-GB');
        return (
          <Card
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${count ?? 'not known'}`}
            style={styles.tile}
          >
            <Icon color={colors.crimson} size={20} />
            <AppText testID={testID} variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
              {count ?? '–'}
            </AppText>
            <AppText variant="detail" tone="second" style={styles.label}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.row },
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  label: { textAlign: 'center' },
});
