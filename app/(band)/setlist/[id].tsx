import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SetlistEditor } from '@/components/setlist/SetlistEditor';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { useRecord } from '@/hooks/useRecords';

export default function SetlistRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const setlist = useRecord('setlist', id);
  if (!setlist && id !== 'new') return <MissingRecord name="Setlist" />;
  return <SetlistEditor key={id} setlist={setlist} />;
}
