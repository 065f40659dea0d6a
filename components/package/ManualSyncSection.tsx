import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { usePackageTask, type PackageAction } from '@/hooks/usePackageTask';

import { PackageTaskSheet } from './PackageTaskSheet';

export function ManualSyncSection({ disabled }: { disabled: boolean }): ReactNode {
  const task = usePackageTask();
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);

  function startAction(action: PackageAction): void {
    setIsChoiceOpen(false);
    task.start(action);
  }

  return (
    <Section title="Manual sync">
      <MenuRow
        icon={Package}
        title="Download package (.zip)"
        chevron
        disabled={disabled}
        onPress={() => setIsChoiceOpen(true)}
      />
      {isChoiceOpen && (
        <Sheet title="Download package" onClose={() => setIsChoiceOpen(false)}>
          <AppText tone="second">
            Everything in the band’s account, tracks included. Nothing is uploaded.
          </AppText>
          <MenuRow
            icon={PackageOpen}
            title="Extract into the app"
            detail="Your unsynced changes are kept"
            chevron
            onPress={() => startAction({ type: 'importFromAccount' })}
          />
          <MenuRow
            icon={Download}
            title="Save the zip"
            detail="A backup, in parts of up to 100 MB"
            chevron
            onPress={() => startAction({ type: 'saveFromAccount' })}
          />
        </Sheet>
      )}
      <PackageTaskSheet task={task} />
    </Section>
  );
}
