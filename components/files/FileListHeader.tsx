import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';

/** Below this window width, the two import buttons fit in one row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 375;

interface FileListHeaderProps {
  countLabel: string;
  onImport: () => void;
  onExport: () => void;
}

function HeaderButton({ icon, style, ...buttonProps }: ButtonProps): ReactNode {
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <Button
      {...buttonProps}
      size="pill"
      icon={hasIcon ? icon : undefined}
      style={[styles.button, style]}
    />
  );
}

/** The row count, with the actions that concern the whole library. */
export function FileListHeader({ countLabel, onImport, onExport }: FileListHeaderProps): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  const columnStyle = useColumnStyle(true);

  const importButtons = (
    <View style={styles.importButtons}>
      <HeaderButton
        kind="tinted"
        icon={FolderInput}
        label="Import files"
        onPress={() => router.navigate('/import')}
        style={styles.importButton}
      />
      <HeaderButton
        kind="tinted"
        icon={PackageOpen}
        label="Import package (.zip)"
        onPress={onImport}
        style={styles.importButton}
      />
    </View>
  );

  return (
    <View style={[columnStyle, styles.header]}>
      {isPhone && importButtons}
      <View style={[styles.countRow, !isPhone && styles.singleRow]}>
        <AppText variant="groupLabel" tone="second" aria-live="polite" style={styles.count}>
          {countLabel}
        </AppText>
        <HeaderButton
          kind="plain"
          icon={Share}
          label="Export"
          aria-label="Export library"
          onPress={onExport}
        />
        <HeaderButton
          kind="plain"
          icon={ArchiveRestore}
          label="Recently deleted"
          onPress={() => router.navigate('/recently-deleted')}
        />
        {!isPhone && importButtons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the focus outline inside the list.
  header: { paddingTop: 4 },
  button: { paddingHorizontal: spacing.row },
  importButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row, maxWidth: '100%' },
  importButton: { flexGrow: 1, paddingHorizontal: spacing.inner },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  singleRow: { columnGap: 4, paddingBottom: spacing.inner },
  count: { flexGrow: 1, flexBasis: 80 },
});
