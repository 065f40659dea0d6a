import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import { useColumnStyle } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/layout';
import type { FileImport } from '@/hooks/useFileImport';
import { useFileImportPlan } from '@/hooks/useFileImportPlan';
import { countOf } from '@/lib/format';
import { isPaired, type ImportItem } from '@/lib/import/importItem';

import { ImportItemRow } from './ImportItemRow';
import { ImportItemSheet } from './ImportItemSheet';
import { ImportLayout } from './ImportLayout';

const filters = {
  All: () => true,
  New: (item) => item.action.type === 'create',
  Paired: isPaired,
  Skipped: (item) => item.action.type === 'skip',
} satisfies Record<string, (item: ImportItem) => boolean>;

type FilterName = keyof typeof filters;
const filterNames = Object.keys(filters) as FilterName[];

export function ImportPreview({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { sources, edits, errorMessage } = fileImport;
  const items = useFileImportPlan(sources, edits);
  const columnStyle = useColumnStyle();
  const [filterName, setFilterName] = useState<FilterName>('All');
  const [editedId, setEditedId] = useState<string>();
  if (!items) return <ImportLayout errorMessage={errorMessage} />;

  const songCount = items.length - items.filter(filters.Skipped).length;
  const editedItem = items.find(({ id }) => id === editedId);
  const segments = filterNames.map((value) => ({
    value,
    label: `${value} ${items.filter(filters[value]).length.toLocaleString('en-GB')}`,
  }));

  return (
    <ImportLayout
      errorMessage={errorMessage}
      scroll={false}
      action={
        <Button
          size="pill"
          label="Import"
          disabled={songCount === 0}
          onPress={() => fileImport.startImport(items)}
        />
      }
      pinned={
        <>
          {songCount === 0 && (
            <Banner
              status="warning"
              message="Nothing to import"
              detail="Every file is skipped, for the reason under its name."
            />
          )}
          <SegmentedTabs
            label="Files to show"
            segments={segments}
            value={filterName}
            onChange={setFilterName}
          />
        </>
      }
    >
      <RowList
        rows={items.filter(filters[filterName])}
        query={filterName}
        columnStyle={columnStyle}
        header={
          <View style={[columnStyle, styles.header]}>
            <AppText variant="groupLabel" tone="second" aria-live="polite" style={styles.count}>
              {countOf(songCount, 'song')} to import
            </AppText>
            <Button
              kind="plain"
              size="pill"
              label="Clear"
              aria-label="Clear the list"
              onPress={fileImport.clearFiles}
            />
            <Button
              kind="tinted"
              size="pill"
              icon={Plus}
              label="Add files"
              onPress={fileImport.pickFiles}
            />
          </View>
        }
        renderRow={(item) => <ImportItemRow item={item} onEdit={() => setEditedId(item.id)} />}
        empty={
          <EmptyState
            icon={ListChecks}
            title={`Nothing ${filterName.toLowerCase()}`}
            hint="Choose “All” to see every file."
          />
        }
      />
      {editedItem && (
        <ImportItemSheet
          item={editedItem}
          isExcluded={edits.get(editedItem.id)?.isExcluded ?? false}
          tracks={sources.filter((source) => source.kind === 'track')}
          onEdit={(edit) => fileImport.editItem(editedItem.id, edit)}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.inner },
  count: { flex: 1 },
});
