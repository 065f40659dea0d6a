import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';

import type { Tone } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { useLibrarySlice } from '@/hooks/useRecords';
import { describeResult } from '@/lib/sync/syncMessages';
import type { SyncOutcome, SyncResult } from '@/lib/sync/syncResult';

import { ConflictActions } from './ConflictActions';

const outcomeIcons: Record<SyncOutcome, { icon: LucideIcon; iconTone: Tone }> = {
  downloaded: { icon: Check, iconTone: 'success' },
  uploaded: { icon: Check, iconTone: 'success' },
  merged: { icon: Check, iconTone: 'success' },
  deletedLocally: { icon: Trash2, iconTone: 'second' },
  deletedRemotely: { icon: Trash2, iconTone: 'second' },
  conflict: { icon: TriangleAlert, iconTone: 'warning' },
  rejected: { icon: CircleAlert, iconTone: 'error' },
  failed: { icon: CircleAlert, iconTone: 'error' },
};

export const SyncResultRow = memo(function SyncResultRow({
  result,
}: {
  result: SyncResult;
}): ReactNode {
  const { kind, id, name, outcome } = result;
  const isConflictCopy = useLibrarySlice(
    (library) => !!kind && !!library.get(kind, id)?.conflictOf,
  );
  const isResolved = outcome === 'conflict' && !isConflictCopy;
  const copy = isConflictCopy && kind && kind !== 'audio' ? { kind, id, name } : undefined;

  return (
    <MenuRow
      testID="sync-result"
      {...outcomeIcons[isResolved ? 'merged' : outcome]}
      title={name}
      detail={isResolved ? 'Conflict settled' : describeResult(result)}
      detailLines={0}
      footer={copy && <ConflictActions copy={copy} />}
    />
  );
});
