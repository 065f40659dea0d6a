import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useStageSlice } from '@/contexts/StageContext';
import { goBack } from '@/hooks/goBack';
import { countOf } from '@/lib/format';
import { exitAction } from '@/lib/stage/presses';

const exitHints = { next: ', or next to leave', playStop: ', or play to leave' };

export function EndCard(): ReactNode {
  const { setlist, songs } = useStageSlice(({ set }) => set);
  const exit = useStageSlice(exitAction);
  const played = setlist ? `${setlist.name} · ${countOf(songs.length, 'song')}` : songs[0].title;

  return (
    <ScrollView contentContainerStyle={styles.grow}>
      <EmptyState
        icon={Flag}
        title={setlist ? 'End of set' : 'End of song'}
        hint={`${played}\nPress previous to go back${exit ? exitHints[exit] : ''}.`}
        action={{ label: 'Done', onPress: goBack }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
