import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import type { DeletedItem } from '@/lib/files/deletedItems';
import { countOf } from '@/lib/format';

import { fileKinds } from './fileKinds';

const WARNING_DAYS = 3;
const trackKind = { icon: AudioLines, itemLabel: 'Track' };

interface DeletedRowProps {
  item: DeletedItem;
  onRestore: (item: DeletedItem) => void;
}

export function DeletedRow({ item, onRestore }: DeletedRowProps): ReactNode {
  const { icon, itemLabel } = item.kind === 'audio' ? trackKind : fileKinds[item.kind];
  return (
    <MenuRow
      testID="deleted-row"
      icon={icon}
      iconTone="second"
      title={item.name}
      detail={`${itemLabel} · ${countOf(item.remainingDays, 'day')} left`}
      detailTone={item.remainingDays <= WARNING_DAYS ? 'warning' : 'second'}
      trailing={
        <Button
          kind="tinted"
          size="pill"
          label="Restore"
          aria-label={`Restore ${item.name}`}
          onPress={() => onRestore(item)}
        />
      }
    />
  );
}
