import { router } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/goBack';
import { usePedal } from '@/hooks/usePedal';
import { useRecord } from '@/hooks/useRecords';
import type { SetProblem } from '@/lib/stage/stageSet';

interface NothingToPerformProps {
  problem: SetProblem;
  setlistId: string | undefined;
}

export function NothingToPerform({ problem, setlistId }: NothingToPerformProps): ReactNode {
  const setlist = useRecord('setlist', setlistId);
  // Whoever came here by foot can go back by foot.
  usePedal((action) => action === 'prev' && goBack());

  if (problem === 'unknownSong') return <MissingRecord name="Song" />;
  if (!setlist) return <MissingRecord name="Setlist" />;
  return (
    <Screen title={setlist.name}>
      <EmptyState
        icon={ListMusic}
        title="This setlist has no songs yet"
        hint="Add the songs in the order you will play them, then open it again."
        action={{
          label: 'Add songs',
          icon: Plus,
          onPress: () => router.replace({ pathname: '/setlist/[id]', params: { id: setlist.id } }),
        }}
      />
    </Screen>
  );
}
