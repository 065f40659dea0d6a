import type { Song } from '@shared/records';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SongRow } from '@/components/song/SongRow';
import { NoSongFound, SongSearchPill } from '@/components/song/SongSearch';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowList } from '@/components/ui/RowList';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useStage, useStageSlice } from '@/contexts/StageContext';
import { useSearchTimeout } from '@/hooks/useSearchTimeout';
import { useSongSearch } from '@/hooks/useSongSearch';
import type { StageAction } from '@/lib/stage/stageState';

interface RequestListProps {
  query: string;
  onChoose: (song: Song) => void;
}

/** Mounted only once something is typed, so that a plain jump never reads the whole library. */
function RequestList({ query, onChoose }: RequestListProps): ReactNode {
  return (
    <RowList
      rows={useSongSearch(query)}
      query={query}
      renderRow={(song) => <SongRow song={song} query={query} onPress={() => onChoose(song)} />}
      empty={<NoSongFound />}
      columnStyle={styles.column}
    />
  );
}

/** Goes to any song of the set, or finds a request in the library. */
export function JumpSheet({ onClose }: { onClose: () => void }): ReactNode {
  const stage = useStage();
  const { setlist, songs } = useStageSlice(({ set }) => set);
  const current = useStageSlice(({ index }) => index);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const items = useMemo(
    () => songs.map((song, index) => ({ id: `${index}`, song, index })),
    [songs],
  );
  useSearchTimeout(query);

  function close(): void {
    // A search field that kept the focus would keep the pedal's keys.
    Keyboard.dismiss();
    onClose();
  }

  function choose(action: StageAction): void {
    stage.dispatch(action);
    close();
  }

  return (
    <Sheet tall title={setlist?.name ?? 'Jump list'} onClose={close}>
      <SongSearchPill query={query} onChange={setQuery} />
      <AppText variant="detail" tone="second" style={styles.hint}>
        {isSearching
          ? 'After a request you come back to the same place.'
          : 'Tap a song, or search all your songs for a request.'}
      </AppText>
      {isSearching ? (
        <RequestList query={query} onChoose={(song) => choose({ type: 'request', song })} />
      ) : (
        <RowList
          rows={items}
          firstRowIndex={Math.max(current - 1, 0)}
          renderRow={({ song, index }) => (
            <SongRow
              song={song}
              icon={undefined}
              leading={
                <Badge
                  round
                  label={`${index + 1}`}
                  tone={index === current ? undefined : 'second'}
                />
              }
              highlighted={index === current}
              onPress={() => choose({ type: 'jump', index })}
            />
          )}
          empty={null}
          columnStyle={styles.column}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.row / 2 },
  column: { width: '100%' },
});
