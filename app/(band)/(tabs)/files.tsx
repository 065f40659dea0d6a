import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileKinds, openEditor } from '@/components/files/fileKinds';
import { FileList } from '@/components/files/FileList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/layout';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import type { NamedKind } from '@/lib/library/nameRule';

const kinds = Object.keys(fileKinds) as NamedKind[];
const segments = kinds.map((kind) => ({ value: kind, label: fileKinds[kind].tabLabel }));

export default function FileManagerScreen(): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const kind = kinds.find((candidate) => candidate === tab) ?? 'song';
  const { createLabel, searchPlaceholder } = fileKinds[kind];
  const [query, setQuery] = useState('');
  const isLandscapePhone = useIsLandscapePhone();
  const hasFilterRow = useBreakpoint() === 'wide' || isLandscapePhone;
  const filterStyle = hasFilterRow && styles.fill;

  return (
    <Screen
      title="File Manager"
      tab
      wide
      scroll={false}
      action={
        <IconButton
          icon={Plus}
          tone="accent"
          label={createLabel}
          onPress={() => openEditor({ kind, id: 'new' })}
        />
      }
      pinned={
        <View style={[styles.filters, hasFilterRow && styles.filterRow]}>
          <View style={filterStyle}>
            <SegmentedTabs
              label="File type"
              segments={segments}
              value={kind}
              onChange={(value) => router.setParams({ tab: value })}
            />
          </View>
          <View style={filterStyle}>
            <SearchPill value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
          </View>
        </View>
      }
    >
      <FileList kind={kind} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.inner },
  filterRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
