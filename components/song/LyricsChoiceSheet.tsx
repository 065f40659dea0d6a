import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { useRecords } from '@/hooks/useRecords';
import { useRecordSearch } from '@/hooks/useRecordSearch';
import { summariseLyrics } from '@/lib/song/summariseLyrics';

import { RecordChoiceSheet } from './RecordChoiceSheet';

interface LyricsChoiceSheetProps {
  onChoose: (lyricsId: string) => void;
  onClose: () => void;
}

const noLyrics = {
  icon: FileText,
  title: 'No lyrics to choose from',
  hint: 'Close this and choose “Write lyrics”.',
};
const noMatch = {
  icon: SearchX,
  title: 'No lyrics match',
  hint: 'Check the spelling, or try fewer words.',
};

export function LyricsChoiceSheet({ onChoose, onClose }: LyricsChoiceSheetProps): ReactNode {
  const all = useRecords('lyrics');
  const [query, setQuery] = useState('');
  const matches = useRecordSearch('lyrics', query);

  return (
    <RecordChoiceSheet
      title="Choose lyrics"
      searchPlaceholder="Title or a line"
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      rows={matches}
      empty={<EmptyState {...(all.length > 0 ? noMatch : noLyrics)} />}
      renderRow={(lyrics) => (
        <MenuRow
          icon={FileText}
          title={lyrics.title}
          detail={summariseLyrics(lyrics)}
          onPress={() => onChoose(lyrics.id)}
        />
      )}
    />
  );
}
