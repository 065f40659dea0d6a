import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface FileListHeaderProps {
  countLabel: string;
  onImport: () => void;
  onExport: () => void;
}

/** The row count, beside the actions that concern the whole library. */
export function FileListHeader({ countLabel, onImport, onExport }: FileListHeaderProps): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  const packageButtons = (
    <View style={[styles.packageButtons, isPhone && styles.fullRow]}>
      <Button
        kind="tinted"
        size="pill"
        icon={PackageOpen}
        label="Import package (.zip)"
        onPress={onImport}
        style={styles.grow}
      />
      <Button
        kind="tinted"
        size="pill"
        icon={Share}
        label="Export"
        aria-label="Export library"
        onPress={onExport}
        style={styles.grow}
      />
    </View>
  );

  return (
    <View style={[useColumnStyle(), styles.header]}>
      {isPhone && packageButtons}
      <AppText variant="groupLabel" tone="second" aria-live="polite" style={styles.grow}>
        {countLabel}
      </AppText>
      {!isPhone && packageButtons}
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
  packageButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  fullRow: { width: '100%' },
  grow: { flexGrow: 1 },
});
