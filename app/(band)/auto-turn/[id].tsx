import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AutoTurnEditor } from '@/components/cues/AutoTurnEditor';
import { CueSongChoice } from '@/components/cues/CueSongChoice';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { useEditedRecord } from '@/hooks/useEditedRecord';

export default function AutoTurnRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; song?: string }>();
  const isNew = params.id === 'new';
  const requested = useEditedRecord('autoturn', params.id);
  const song = useEditedRecord('song', isNew ? params.song : requested?.songId);
  const linked = useEditedRecord('autoturn', song?.autoTurnId);

  if (song) {
    return (
      <AutoTurnEditor key={`${params.id}/${song.id}`} song={song} saved={requested ?? linked} />
    );
  }
  if (isNew && params.song === undefined) {
    return <CueSongChoice onChoose={({ id }) => router.setParams({ song: id })} />;
  }
  return <MissingRecord name={isNew || requested ? 'Song' : 'Auto-turn'} />;
}
