import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { SetlistEditor } from '@/components/setlist/SetlistEditor';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { useLibrary } from '@/contexts/LibraryContext';

export default function SetlistRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const library = useLibrary();
  // Not subscribed: a deletion in another tab must not unmount the editor with its unsaved changes.
  const setlist = useMemo(() => library.get('setlist', id), [library, id]);
  if (!setlist && id !== 'new') return <MissingRecord name="Setlist" />;
  return <SetlistEditor key={id} setlist={setlist} />;
}
