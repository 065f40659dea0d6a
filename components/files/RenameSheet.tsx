import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NameField } from '@/components/ui/NameField';
import { Sheet } from '@/components/ui/Sheet';
import { useRenameForm } from '@/hooks/useRenameForm';
import type { FileItem } from '@/lib/files/links';

import { fileKinds } from './fileKinds';

export function RenameSheet({ item, onClose }: { item: FileItem; onClose: () => void }): ReactNode {
  const { control, getSuggestion, submit, isSubmitting } = useRenameForm(item, onClose);
  const { itemLabel, nameLabel } = fileKinds[item.kind];

  return (
    <Sheet
      title={`Rename ${itemLabel.toLowerCase()}`}
      onClose={onClose}
      footer={<Button label="Save" busy={isSubmitting} onPress={() => void submit()} />}
    >
      <NameField
        control={control}
        name="name"
        label={nameLabel}
        getSuggestion={getSuggestion}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
