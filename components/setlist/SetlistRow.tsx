import type { Setlist } from '@shared/records';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLibrarySlice } from '@/hooks/useRecords';
import { formatGigDate } from '@/lib/format';
import { summariseSet } from '@/lib/setlist/summary';

interface SetlistRowProps extends Partial<MenuRowProps> {
  setlist: Setlist;
}

/** A setlist's name, over its song count, running time and date. */
export function SetlistRow({ setlist, ...row }: SetlistRowProps): ReactNode {
  const { name, songIds, gigDate } = setlist;
  const summary = useLibrarySlice((library) => summariseSet(library, songIds));
  const separator = useBreakpoint() === 'phone' ? '\n' : ' · ';
  const detail = gigDate ? `${summary}${separator}${formatGigDate(gigDate)}` : summary;
  return <MenuRow icon={ListMusic} title={name} detail={detail} {...row} />;
}
