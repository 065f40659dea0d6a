import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongChooser } from '@/components/song/SongChooser';
import { AppText } from '@/components/ui/AppText';
import { useCornerClearance } from '@/hooks/useCornerClearance';

interface LibraryPaneProps {
  setlistSongIds: readonly string[];
  onAdd: (songId: string) => void;
}

/** The wide screen's second pane: every song, one press from the end of the setlist. */
export function LibraryPane({ setlistSongIds, onAdd }: LibraryPaneProps): ReactNode {
  return (
    <View style={[styles.pane, { marginBottom: useCornerClearance() }]}>
      <AppText role="heading" aria-level={2} variant="note" tone="second">
        Library · choose a song to add it
      </AppText>
      <SongChooser setlistSongIds={setlistSongIds} onChoose={(song) => onAdd(song.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
});
