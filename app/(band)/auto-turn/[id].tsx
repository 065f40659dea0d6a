import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AutoTurnEditor } from '@/components/cues/AutoTurnEditor';
import { CueSongChoice } from '@/components/cues/CueSongChoice';
import { useRecord } from '@/hooks/useRecords';

export default function AutoTurnRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; song?: string }>();
  const isNew = params.id === 'new';
  const requested = useRecord('autoturn', params.id);
  const song = useRecord('song', isNew ? params.song : requested?.songId);
  const linked = useRecord('autoturn', song?.autoTurnId);

  return song ? (
    <AutoTurnEditor key={`${params.id}/${song.id}`} song={song} saved={requested ?? linked} />
  ) : (
    <CueSongChoice
      isSongGone={!isNew || params.song !== undefined}
      onChoose={({ id }) => router.setParams({ id: 'new', song: id })}
    />
  );
}
