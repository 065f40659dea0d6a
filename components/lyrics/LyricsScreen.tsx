import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { useLyricsDraft } from '@/hooks/useLyricsDraft';

import { LyricsEditor } from './LyricsEditor';

interface LyricsScreenProps {
  /** `new` starts empty lyrics. */
  id: string;
  songId?: string;
}

export function LyricsScreen({ id, songId }: LyricsScreenProps): ReactNode {
  const draft = useLyricsDraft(id, songId);
  if (!draft) return <MissingRecord name={id === 'new' ? 'Song' : 'Lyrics'} />;

  // The editor would open such a body as an empty page, and Save would then overwrite it.
  const problem = lyricsBodyProblem(draft.body);
  if (problem) {
    return (
      <Screen title={draft.title}>
        <EmptyState icon={FileX} title="These lyrics can’t be opened" hint={problem} />
      </Screen>
    );
  }
  return <LyricsEditor draft={draft} songId={songId} />;
}
