import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useStageSlice } from '@/contexts/StageContext';
import { goBack } from '@/hooks/goBack';
import { countOf } from '@/lib/format';
import { getExitInput } from '@/lib/stage/presses';

const exitInputLabels = { playStop: 'play', next: 'next', nextTwice: 'next twice' };

export function EndCard(): ReactNode {
  const { setlist, songs } = useStageSlice(({ set }) => set);
  const exitInput = useStageSlice(getExitInput);
  const played = setlist ? `${setlist.name} · ${countOf(songs.length, 'song')}` : songs[0].title;

  return (
    <ScrollView contentContainerStyle={styles.grow}>
      <EmptyState
        icon={Flag}
        title={setlist ? 'End of set' : 'End of song'}
        hint={`${played}\nPress previous to go back, or ${exitInputLabels[exitInput]} to leave.`}
        action={{ label: 'Done', onPress: goBack }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
