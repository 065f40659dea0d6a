import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowList } from '@/components/ui/RowList';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';

interface RecordChoiceSheetProps<Row> {
  title: string;
  searchPlaceholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  empty: ReactNode;
  onClose: () => void;
}

/** A searchable list of the records that a song can link to. */
export function RecordChoiceSheet<Row extends { id: string }>({
  title,
  searchPlaceholder,
  query,
  onChangeQuery,
  onClose,
  ...listProps
}: RecordChoiceSheetProps<Row>): ReactNode {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchPill value={query} onChangeText={onChangeQuery} placeholder={searchPlaceholder} />
      <View style={styles.list}>
        <RowList {...listProps} query={query} columnStyle={styles.column} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 4, marginHorizontal: -spacing.section },
  column: { paddingHorizontal: spacing.section },
});
