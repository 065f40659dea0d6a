import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { paperPalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';

interface WebImportBarProps {
  sourceUrl: string | undefined;
  onImport: () => void;
}

/** The editor's footer. Its content is left-aligned, clear of the page-turn corner. */
export function WebImportBar({ sourceUrl, onImport }: WebImportBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Button kind="plain" size="compact" icon={Globe} label="Import from web" onPress={onImport} />
      {sourceUrl !== undefined && (
        <AppText variant="detail" tone="second" numberOfLines={1} style={styles.source}>
          From {sourceUrl.replace(/^https?:\/\/(www\.)?/, '')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: paperPalette.rule,
  },
  source: { flex: 1, marginRight: '12%' },
});
