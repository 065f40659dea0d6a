import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';

import { DismissButton } from '@/components/ui/DismissButton';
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
            <DismissButton onPress={() => void dismissOrphanedLibraryNotice(accountStore)} />
          }
        />
      )}
      {isSheetOpen && <OrphanedLibrarySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
