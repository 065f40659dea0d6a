import type { Setlist } from '@shared/records';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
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
  // On a narrow screen the date moves to the next line whole.
  const date = gigDate && formatGigDate(gigDate).replaceAll(' ', '\u00A0');
  const detail = date ? `${summary} · ${date}` : summary;
  return <MenuRow icon={ListMusic} title={name} detail={detail} {...row} />;
}
