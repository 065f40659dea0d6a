import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { PackageTaskSheet } from '@/components/package/PackageTaskSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import { useColumnStyle } from '@/components/ui/Screen';
import { useFileActions } from '@/hooks/useFileActions';
import { usePackageTask } from '@/hooks/usePackageTask';
import { useRecords } from '@/hooks/useRecords';
import { useRecordSearch } from '@/hooks/useRecordSearch';
import type { FileItem } from '@/lib/files/links';
import { countOf } from '@/lib/format';
import type { NamedKind } from '@/lib/library/nameRule';
import { nameOf } from '@/lib/library/names';

import type { FileAction } from './fileActions';
import { fileKinds, openEditor } from './fileKinds';
import { FileListHeader } from './FileListHeader';
import { FileRow } from './FileRow';
import { FileSheet } from './FileSheet';
import { RenameSheet } from './RenameSheet';

function EmptyFileList({ kind }: { kind: NamedKind }): ReactNode {
  const { icon, emptyTitle, emptyHint, createLabel } = fileKinds[kind];
  const hasRecords = useRecords(kind).length > 0;
  if (hasRecords) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        hint="Check the spelling, try fewer words, or look in another tab."
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={emptyTitle}
      hint={emptyHint}
      action={{ label: createLabel, icon: Plus, onPress: () => openEditor({ kind, id: 'new' }) }}
    />
  );
}

/** One tab of File Manager: the records of `kind` that match `query`, with their actions. */
export function FileList({ kind, query }: { kind: NamedKind; query: string }): ReactNode {
  const records = useRecordSearch(kind, query);
  const columnStyle = useColumnStyle(true);
  const { deleteItem } = useFileActions();
  const packageTask = usePackageTask();
  const [selectedItem, setSelectedItem] = useState<FileItem>();
  const [itemToRename, setItemToRename] = useState<FileItem>();

  const exportAction: FileAction = {
    label: 'Export',
    icon: Share,
    onPress: ({ id }) => packageTask.start({ type: 'exportSetlist', setlistId: id }),
  };
  const actions: FileAction[] = [
    { label: 'Rename', icon: TextCursorInput, onPress: setItemToRename },
    { label: 'Edit', icon: Pencil, onPress: openEditor },
    ...(kind === 'setlist' ? [exportAction] : []),
    { label: 'Delete', icon: Trash2, onPress: deleteItem },
  ];

  return (
    <>
      <RowList
        key={kind}
        testID="file-list"
        rows={records}
        query={query}
        columnStyle={columnStyle}
        header={
          <FileListHeader
            countLabel={countOf(records.length, fileKinds[kind].countNoun)}
            onImport={() => packageTask.start({ type: 'importFile' })}
            onExport={() => packageTask.start({ type: 'exportLibrary' })}
          />
        }
        renderRow={(record) => (
          <FileRow
            item={{ kind, id: record.id, name: nameOf(kind, record) }}
            query={query}
            actions={actions}
            onSelect={setSelectedItem}
          />
        )}
        empty={<EmptyFileList kind={kind} />}
      />
      {selectedItem && (
        <FileSheet
          item={selectedItem}
          actions={actions}
          onClose={() => setSelectedItem(undefined)}
        />
      )}
      {itemToRename && (
        <RenameSheet item={itemToRename} onClose={() => setItemToRename(undefined)} />
      )}
      <PackageTaskSheet task={packageTask} />
    </>
  );
}
