import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';

/** The row count, beside the actions that concern the whole library. */
export function FileListHeader({ countLabel }: { countLabel: string }): ReactNode {
  return (
    <View style={[useColumnStyle(), styles.header]}>
      <AppText variant="groupLabel" tone="second" aria-live="polite" style={styles.count}>
        {countLabel}
      </AppText>
      <Button
        kind="tinted"
        size="pill"
        icon={ArchiveRestore}
        label="Recently deleted"
        onPress={() => router.navigate('/recently-deleted')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.row,
    paddingBottom: spacing.inner,
  },
  count: { flexGrow: 1 },
});
