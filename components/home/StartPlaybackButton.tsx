import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { HeroButton } from '@/components/ui/HeroButton';
import { useLibrarySlice } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';

export function StartPlaybackButton(): ReactNode {
  const songCount = useLibrarySlice((library) => library.list('song').length);
  return (
    <HeroButton
      icon={Play}
      title="Start Playback"
      detail={songCount > 0 ? `${countOf(songCount, 'song')}, A to Z` : 'Add your first song'}
      onPress={() => router.navigate('/songs')}
    />
  );
}
