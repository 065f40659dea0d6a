import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

const pillProps = {
  kind: 'tinted',
  size: 'pill',
  style: { paddingHorizontal: spacing.inner },
} as const;

interface FileListHeaderProps {
  countLabel: string;
  onImport: () => void;
  onExport: () => void;
}

/** The row count, with the actions that concern the whole library. */
export function FileListHeader({ countLabel, onImport, onExport }: FileListHeaderProps): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  return (
    <View style={[useColumnStyle(true), styles.header, !isPhone && styles.singleRow]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.buttons}
      >
        <Button
          {...pillProps}
          icon={FolderInput}
          label="Import files"
          onPress={() => router.navigate('/import')}
        />
        <Button
          {...pillProps}
          icon={PackageOpen}
          label="Import package (.zip)"
          onPress={onImport}
        />
        <Button
          {...pillProps}
          icon={Share}
          label="Export"
          aria-label="Export library"
          onPress={onExport}
        />
        <Button
          {...pillProps}
          icon={ArchiveRestore}
          label="Recently deleted"
          onPress={() => router.navigate('/recently-deleted')}
        />
      </ScrollView>
      <AppText variant="groupLabel" tone="second" aria-live="polite">
        {countLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.row, paddingBottom: spacing.row },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  // Extends over the gutters, so that overflowing buttons are clipped at the screen's edge.
  scrollView: { marginHorizontal: -spacing.gutter },
  // The vertical padding keeps the focus outline inside the scroll view.
  buttons: { gap: spacing.row, paddingHorizontal: spacing.gutter, paddingVertical: 4 },
});
