import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { DeletedRow } from '@/components/files/DeletedRow';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { useDeletedItems } from '@/hooks/useDeletedItems';
import { useFileActions } from '@/hooks/useFileActions';
import { RETENTION_DAYS } from '@/lib/library/retention';

const HINT = `Whatever the band deletes stays here for ${RETENTION_DAYS} days. A song comes back with its cues and track, in the setlists it was in.`;

export default function RecentlyDeletedScreen(): ReactNode {
  // Records of different kinds can share an id.
  const rows = useDeletedItems().map((item) => ({ id: `${item.kind}/${item.id}`, item }));
  const { restoreItem } = useFileActions();
  const columnStyle = useColumnStyle();

  return (
    <Screen
      title="Recently deleted"
      scroll={false}
      pinned={
        rows.length > 0 && (
          <AppText variant="note" tone="second">
            {HINT}
          </AppText>
        )
      }
    >
      <RowList
        rows={rows}
        columnStyle={columnStyle}
        renderRow={({ item }) => <DeletedRow item={item} onRestore={restoreItem} />}
        empty={<EmptyState icon={ArchiveRestore} title="Nothing deleted lately" hint={HINT} />}
      />
    </Screen>
  );
}
