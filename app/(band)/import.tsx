import type { ReactNode } from 'react';

import { ImportStep } from '@/components/import/ImportStep';
import { DropZone } from '@/components/ui/DropZone';
import { useFileImport } from '@/hooks/useFileImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const stopQuestion = {
  title: 'Stop importing?',
  message: 'The songs imported so far stay in your library.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep importing',
};
const discardQuestion = {
  title: 'Leave without importing?',
  message: 'Your changes to these titles and pairings will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export default function ImportFilesScreen(): ReactNode {
  const fileImport = useFileImport();
  const { isImporting, edits, outcomes } = fileImport;
  useLeaveGuard(
    isImporting || (edits.size > 0 && !outcomes),
    isImporting ? stopQuestion : discardQuestion,
  );

  return (
    <DropZone
      title="Drop to add"
      hint="Lyrics files, tracks or a whole folder"
      onDrop={fileImport.addFiles}
    >
      <ImportStep fileImport={fileImport} />
    </DropZone>
  );
}
