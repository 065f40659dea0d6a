import type { Song } from '@shared/records';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import { spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useSongSearch } from '@/hooks/useSongSearch';

import { SongRow } from './SongRow';
import { NoSongFound, SongSearchPill } from './SongSearch';

interface SongChooserProps {
  onChoose: (song: Song) => void;
  /** Makes each row a checkbox, ticked for these songs. */
  selectedIds?: readonly string[];
  /** The songs that get an "In set" badge. They can still be chosen. */
  setlistSongIds?: readonly string[];
}

function Tick({ isTicked }: { isTicked: boolean }): ReactNode {
  const { accent, control, outline } = usePalette();
  return isTicked ? (
    <CircleCheck color={control} fill={accent} size={28} />
  ) : (
    <Circle color={outline} size={28} strokeWidth={1.25} />
  );
}

/** The library's songs under a search field, for a tall sheet or a pane with a height. */
export function SongChooser({
  onChoose,
  selectedIds,
  setlistSongIds,
}: SongChooserProps): ReactNode {
  const [query, setQuery] = useState('');
  const songs = useSongSearch(query);

  function renderRow(song: Song): ReactNode {
    const row = { song, query, onPress: () => onChoose(song) };
    const badge = setlistSongIds?.includes(song.id) && <Badge label="In set" tone="success" />;
    if (!selectedIds) return badge ? <SongRow {...row} trailing={badge} /> : <SongRow {...row} />;
    const isTicked = selectedIds.includes(song.id);
    const trailing = (
      <View style={styles.trailing}>
        {badge}
        <Tick isTicked={isTicked} />
      </View>
    );
    return <SongRow {...row} role="checkbox" aria-checked={isTicked} trailing={trailing} />;
  }

  return (
    <View style={styles.chooser}>
      <SongSearchPill query={query} onChange={setQuery} />
      <View style={styles.list}>
        <RowList
          rows={songs}
          renderRow={renderRow}
          query={query}
          columnStyle={styles.column}
          empty={
            query.trim() ? (
              <NoSongFound />
            ) : (
              <EmptyState
                icon={Music}
                title="No songs yet"
                hint="Songs that you add or sync are listed here."
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1, gap: spacing.inner },
  // Wider than its rows, so that their shadows are not clipped.
  list: { flex: 1, marginHorizontal: -spacing.inner },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  column: { paddingHorizontal: spacing.inner },
});
