import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLibrarySlice } from '@/hooks/useRecords';
import { findTimingProblem } from '@/lib/cues/timingProblem';
import { describeContents, describeMatch, describeUsage } from '@/lib/files/describeItem';
import type { FileItem } from '@/lib/files/links';

import type { FileAction } from './fileActions';
import { fileKinds } from './fileKinds';

interface FileRowProps {
  item: FileItem;
  /** A row that this search found by its lyrics shows the matching line. */
  query: string;
  actions: readonly FileAction[];
  onSelect: (item: FileItem) => void;
}

export function FileRow({ item, query, actions, onSelect }: FileRowProps): ReactNode {
  const contents = useLibrarySlice(
    (library) => describeMatch(library, item, query) ?? describeContents(library, item),
  );
  const usage = useLibrarySlice((library) => describeUsage(library, item));
  const hasTimingProblem = useLibrarySlice((library) => {
    const autoTurn = item.kind === 'autoturn' && library.get(item.kind, item.id);
    return !!autoTurn && findTimingProblem(library, autoTurn) !== undefined;
  });
  const summary = hasTimingProblem ? `${contents} · Check timing` : contents;
  const isPhone = useBreakpoint() === 'phone';
  const buttons = isPhone ? [{ label: 'Actions for', icon: Ellipsis, onPress: onSelect }] : actions;

  return (
    <MenuRow
      testID="file-row"
      icon={hasTimingProblem ? TriangleAlert : fileKinds[item.kind].icon}
      iconTone={hasTimingProblem ? 'warning' : 'accent'}
      title={item.name}
      detail={usage ? `${summary}\n${usage}` : summary}
      detailTone={hasTimingProblem ? 'warning' : 'second'}
      onPress={() => onSelect(item)}
      actions={buttons.map(({ label, icon, onPress }) => (
        <IconButton
          key={label}
          kind="bare"
          tone="second"
          icon={icon}
          label={`${label} ${item.name}`}
          onPress={() => onPress(item)}
        />
      ))}
    />
  );
}
