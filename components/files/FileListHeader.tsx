import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';

interface FileListHeaderProps {
  countLabel: string;
  onImport: () => void;
  onExport: () => void;
}

/** The row count, with the actions that concern the whole library. */
export function FileListHeader({ countLabel, onImport, onExport }: FileListHeaderProps): ReactNode {
  return (
    <View style={[useColumnStyle(), styles.header]}>
      <View style={styles.row}>
        <Button
          kind="tinted"
          size="pill"
          icon={FolderInput}
          label="Import files"
          onPress={() => router.navigate('/import')}
          style={styles.grow}
        />
        <Button
          kind="tinted"
          size="pill"
          icon={PackageOpen}
          label="Import package (.zip)"
          onPress={onImport}
          style={styles.grow}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="groupLabel" tone="second" aria-live="polite" style={styles.count}>
          {countLabel}
        </AppText>
        <Button
          kind="tinted"
          size="pill"
          icon={Share}
          label="Export"
          aria-label="Export library"
          onPress={onExport}
        />
        <Button
          kind="tinted"
          size="pill"
          icon={ArchiveRestore}
          label="Recently deleted"
          onPress={() => router.navigate('/recently-deleted')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.row, paddingBottom: spacing.inner },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.row },
  grow: { flexGrow: 1 },
  // On a phone the label wraps before the buttons do.
  count: { flexGrow: 1, flexBasis: 64 },
});
