import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LyricsScreen } from '@/components/lyrics/LyricsScreen';

export default function LyricsRoute(): ReactNode {
  const { id, song } = useLocalSearchParams<{ id: string; song?: string }>();
  return <LyricsScreen key={`${id}/${song}`} id={id} songId={id === 'new' ? song : undefined} />;
}
