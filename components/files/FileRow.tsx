import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ConflictActions } from '@/components/sync/ConflictActions';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLibrarySlice, useRecord } from '@/hooks/useRecords';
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
  const isConflictCopy = useRecord(item.kind, item.id)?.conflictOf !== undefined;
  const hasWarning = hasTimingProblem || isConflictCopy;
  const summary = hasTimingProblem ? `${contents} · Check timing` : contents;
  const isPhone = useBreakpoint() === 'phone';
  const buttons = isPhone ? [{ label: 'Actions for', icon: Ellipsis, onPress: onSelect }] : actions;

  return (
    <MenuRow
      testID="file-row"
      icon={hasWarning ? TriangleAlert : fileKinds[item.kind].icon}
      iconTone={hasWarning ? 'warning' : 'accent'}
      title={item.name}
      detail={usage ? `${summary}\n${usage}` : summary}
      detailTone={hasTimingProblem ? 'warning' : 'second'}
      onPress={() => onSelect(item)}
      footer={isConflictCopy && <ConflictActions copy={item} />}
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
