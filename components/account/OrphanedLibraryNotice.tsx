import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAccount } from '@/contexts/AccountContext';
import { dismissOrphanedLibraryNotice } from '@/lib/account/orphanedLibraries';

import { OrphanedLibrarySheet } from './OrphanedLibrarySheet';

export function OrphanedLibraryNotice(): ReactNode {
  const { accountStore, band } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {band?.hasOrphanedLibrary && (
        <MenuRow
          icon={ArchiveRestore}
          iconTone="warning"
          title="Had this username before?"
          detail="The old password brings back the songs kept here"
          onPress={() => setIsSheetOpen(true)}
          actions={
            <IconButton
              kind="bare"
              tone="second"
              icon={X}
              label="Dismiss this note"
              onPress={() => void dismissOrphanedLibraryNotice(accountStore)}
            />
          }
        />
      )}
      {isSheetOpen && <OrphanedLibrarySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
