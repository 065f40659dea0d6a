import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { Performance } from '@/components/stage/Performance';
import { DocumentTitle } from '@/components/ui/DocumentTitle';
import { DarkSurface } from '@/contexts/PaletteContext';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useToast } from '@/contexts/ToastContext';

export default function PerformRoute(): ReactNode {
  const { setlist, song, resume } = useLocalSearchParams<{
    setlist?: string;
    song?: string;
    resume?: string;
  }>();
  const setToast = useToast();

  // A toast from the previous screen would cover the lyrics.
  useEffect(() => setToast(undefined), [setToast]);

  return (
    <DarkSurface>
      <DocumentTitle title="Performance" />
      <StatusBar style="light" />
      <PedalArea>
        <Performance
          key={setlist ?? song}
          address={{ setlistId: setlist, songId: song }}
          isResumed={!!resume}
        />
      </PedalArea>
    </DarkSurface>
  );
}
