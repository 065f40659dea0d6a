import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ComponentType, type ReactNode, useState } from 'react';

import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { useBand } from '@/contexts/AccountContext';

import type { ClosableProps } from './AccountSheet';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NewCodeSheet } from './NewCodeSheet';
import { OrphanedLibrarySheet } from './OrphanedLibrarySheet';
import { SignOutOthersSheet } from './SignOutOthersSheet';
import { SignOutSheet } from './SignOutSheet';

export function BandMenu(): ReactNode {
  const sessionEndedProps = useBand().hasSessionEnded && {
    disabled: true,
    detail: 'Sign in again first',
  };
  return (
    <>
      <Section title="Login">
        <SheetRow
          icon={Lock}
          title="Change password"
          detail="Other devices must sign in again"
          sheet={ChangePasswordSheet}
          {...sessionEndedProps}
        />
        <SheetRow
          icon={KeyRound}
          title="New recovery code"
          detail="If the last one is lost or was seen"
          sheet={NewCodeSheet}
          {...sessionEndedProps}
        />
      </Section>
      <Section title="Devices">
        <SheetRow
          icon={MonitorSmartphone}
          title="Sign out other devices"
          detail="If a phone or tablet goes missing"
          sheet={SignOutOthersSheet}
          {...sessionEndedProps}
        />
        <SheetRow
          icon={LogOut}
          title="Sign out this device"
          detail="Your songs can stay on it"
          sheet={SignOutSheet}
        />
      </Section>
      <Section title="Account">
        <SheetRow
          icon={ArchiveRestore}
          title="Songs from a deleted account"
          detail="If this device kept a copy"
          sheet={OrphanedLibrarySheet}
          {...sessionEndedProps}
        />
        <SheetRow
          icon={Trash2}
          iconTone="error"
          title="Delete the account"
          detail="Removes everything from the server"
          detailTone="error"
          sheet={DeleteAccountSheet}
          {...sessionEndedProps}
        />
      </Section>
    </>
  );
}

function SheetRow({
  sheet: RowSheet,
  ...row
}: MenuRowProps & { sheet: ComponentType<ClosableProps> }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow {...row} chevron onPress={() => setIsOpen(true)} />
      {isOpen && <RowSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
