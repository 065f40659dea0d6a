import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { RecordChoiceSheet } from '@/components/song/RecordChoiceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { formatLength } from '@/lib/format';
import { getStemKey } from '@/lib/import/candidateNames';
import type { TrackFileSource } from '@/lib/import/importSource';
import { getNameKey } from '@/lib/import/nameKey';

interface TrackSourceSheetProps {
  tracks: readonly TrackFileSource[];
  /** Receives null for "No track". */
  onChoose: (trackId: string | null) => void;
  onClose: () => void;
}

export function TrackSourceSheet({ tracks, onChoose, onClose }: TrackSourceSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const queryKey = getNameKey(query);
  const noTrackRow = {
    id: 'none',
    icon: CircleSlash,
    title: 'No track',
    onPress: (): void => onChoose(null),
  };
  const trackRows = tracks
    .filter((track) => getStemKey(track).includes(queryKey))
    .map(({ id, fileName, file }) => ({
      id,
      icon: AudioLines,
      title: fileName,
      trailing: formatLength(file.facts.durationMs ?? 0),
      onPress: () => onChoose(id),
    }));

  return (
    <RecordChoiceSheet
      title="Choose a track"
      searchPlaceholder="File name"
      query={query}
      onChangeQuery={setQuery}
      rows={queryKey ? trackRows : [noTrackRow, ...trackRows]}
      renderRow={({ id, ...row }) => <MenuRow {...row} />}
      empty={
        <EmptyState
          icon={SearchX}
          title="No tracks match"
          hint="Only the files that you chose are listed."
        />
      }
      onClose={onClose}
    />
  );
}
