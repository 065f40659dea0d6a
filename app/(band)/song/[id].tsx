import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SongEditor } from '@/components/song/SongEditor';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { useEditedRecord } from '@/hooks/useEditedRecord';

export default function SongRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const song = useEditedRecord('song', id);
  if (!song && id !== 'new') return <MissingRecord name="Song" />;
  return <SongEditor id={id} />;
}
