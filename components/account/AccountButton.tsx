import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { AccountSheet } from './AccountSheet';

export function AccountButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Users} label="Band account" onPress={() => setIsOpen(true)} />
      {isOpen && <AccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
