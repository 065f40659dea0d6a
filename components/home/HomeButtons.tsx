import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import Footprints from 'lucide-react-native/icons/footprints';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePedalDevice } from '@/contexts/PedalContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLibrarySlice } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';
import { describePedal } from '@/lib/pedal/pedalWords';

import { HomeTile } from './HomeTile';

export function HomeButtons(): ReactNode {
  const isPhone = useBreakpoint() === 'phone';
  const setlistCount = useLibrarySlice((library) => library.list('setlist').length);
  const pendingCount = useLibrarySlice((library) => library.pending().length);
  const { map } = usePedalDevice();

  return (
    <View style={styles.tiles}>
      <HomeTile
        icon={ListMusic}
        title="Execute Setlist"
        detail={countOf(setlistCount, 'setlist')}
        href="/setlists"
      />
      <HomeTile
        icon={ListPlus}
        title="Create/Edit Setlist"
        detail="Plan a gig"
        href="/edit-setlists"
      />
      <HomeTile icon={Folder} title="File Manager" detail="Songs, lyrics, cues" href="/files" />
      <HomeTile
        icon={RefreshCw}
        title="Sync"
        detail={
          pendingCount > 0 ? `${pendingCount.toLocaleString('en-GB')} to upload` : 'Get the latest'
        }
        href="/sync"
      />
      <HomeTile
        icon={Cloud}
        title="Manage Account Media"
        // On a phone the title takes both lines.
        detail={isPhone ? undefined : 'Backing tracks'}
        href="/media"
      />
      <HomeTile icon={Footprints} title="Pedal Setup" detail={describePedal(map)} href="/pedal" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
