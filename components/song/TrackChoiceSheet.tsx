import AudioLines from 'lucide-react-native/icons/audio-lines';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { useLibrary } from '@/contexts/LibraryContext';
import { useRecordSearch } from '@/hooks/useRecordSearch';
import { useStoredHashes } from '@/hooks/useStoredHashes';
import { findSongsUsing } from '@/lib/library/references';
import { describeTrack } from '@/lib/media/describeTrack';

import { RecordChoiceSheet } from './RecordChoiceSheet';

interface TrackChoiceSheetProps {
  onChoose: (audioId: string) => void;
  onClose: () => void;
}

const noTracks = {
  icon: AudioLines,
  title: 'No tracks on this device',
  hint: 'Upload some in Manage Account Media, or sync to fetch the band’s.',
};
const noMatch = {
  icon: SearchX,
  title: 'No tracks match',
  hint: 'A track uploaded on another device appears here after a sync.',
};

export function TrackChoiceSheet({ onChoose, onClose }: TrackChoiceSheetProps): ReactNode {
  const library = useLibrary();
  const storedHashes = useStoredHashes();
  const [query, setQuery] = useState('');
  const matches = useRecordSearch('audio', query);

  return (
    <RecordChoiceSheet
      title="Choose a track"
      searchPlaceholder="File name"
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      rows={matches.filter(({ hash }) => storedHashes?.has(hash))}
      empty={storedHashes && <EmptyState {...(storedHashes.size > 0 ? noMatch : noTracks)} />}
      renderRow={(audio) => (
        <MenuRow
          icon={AudioLines}
          title={audio.fileName}
          detail={describeTrack({
            audio,
            sizeBytes: audio.sizeBytes,
            songs: findSongsUsing(library, 'audio', audio.id),
            deletedSongs: [],
          })}
          onPress={() => onChoose(audio.id)}
        />
      )}
    />
  );
}
