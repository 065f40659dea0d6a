import { router, useIsFocused } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { DismissButton } from '@/components/ui/DismissButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useResume } from '@/contexts/ResumeContext';
import { useLibrarySlice } from '@/hooks/useRecords';
import { describePoint, type ResumePoint } from '@/lib/stage/resumePoint';

function resume({ setlistId, songId }: ResumePoint): void {
  const address = setlistId ? { setlist: setlistId } : { song: songId };
  router.navigate({ pathname: '/perform', params: { ...address, resume: '1' } });
}

/** Offers the song and page at which a performance was cut short. */
export function ResumeRow(): ReactNode {
  const { point, save } = useResume();
  // Home stays mounted under Performance, where it has no business following the turns.
  const isInFront = useIsFocused();
  const detail = useLibrarySlice((library) => isInFront && point && describePoint(library, point));
  if (!point || !detail) return null;

  return (
    <MenuRow
      icon={RotateCcw}
      title="Resume"
      detail={detail}
      detailLines={2}
      onPress={() => resume(point)}
      actions={<DismissButton label="Forget this place" onPress={() => save(undefined)} />}
    />
  );
}
