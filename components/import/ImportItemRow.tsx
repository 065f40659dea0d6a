import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Tone } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeAction, getCueWarning, listFileNames } from '@/lib/import/describeImport';
import { isPaired, isRejected, type ImportItem } from '@/lib/import/importItem';

function getIcon(item: ImportItem): { icon: LucideIcon; iconTone: Tone } {
  if (isRejected(item) || getCueWarning(item)) return { icon: TriangleAlert, iconTone: 'warning' };
  if (item.action.type === 'skip') return { icon: CircleSlash, iconTone: 'second' };
  if (isPaired(item)) return { icon: Link, iconTone: 'accent' };
  return { icon: item.lyrics ? FileText : AudioLines, iconTone: 'accent' };
}

export function ImportItemRow({
  item,
  onEdit,
}: {
  item: ImportItem;
  onEdit: () => void;
}): ReactNode {
  const cueWarning = getCueWarning(item);
  const isEditable = !isRejected(item);
  return (
    <MenuRow
      testID="import-row"
      {...getIcon(item)}
      title={item.title}
      detail={`${cueWarning ?? describeAction(item)}\n${listFileNames(item)}`.trim()}
      detailTone={cueWarning ? 'warning' : 'second'}
      chevron={isEditable}
      onPress={isEditable ? onEdit : undefined}
    />
  );
}
