import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowList } from '@/components/ui/RowList';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useRecords } from '@/hooks/useRecords';
import { useRecordSearch } from '@/hooks/useRecordSearch';
import { summariseLyrics } from '@/lib/song/summariseLyrics';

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
    <Sheet tall title="Choose lyrics" onClose={onClose}>
      <SearchPill value={query} onChangeText={setQuery} placeholder="Title or a line" />
      <View style={styles.list}>
        <RowList
          rows={matches}
          query={query}
          columnStyle={styles.column}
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
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 4, marginHorizontal: -spacing.section },
  column: { paddingHorizontal: spacing.section },
});
