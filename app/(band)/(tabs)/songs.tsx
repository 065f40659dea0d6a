import type { Song } from '@shared/records';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { PedalList } from '@/components/pedal/PedalList';
import { SongListRow } from '@/components/song/SongListRow';
import { NoSongFound, SongSearchPill } from '@/components/song/SongSearch';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useRecords } from '@/hooks/useRecords';
import { useSongSearch } from '@/hooks/useSongSearch';
import { countOf } from '@/lib/format';

function performSong({ id }: Song): void {
  router.navigate({ pathname: '/perform', params: { song: id } });
}

function editSong(id: string): void {
  router.navigate({ pathname: '/song/[id]', params: { id } });
}

export default function SongListScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const songs = useSongSearch(query);
  const hasSongs = useRecords('song').length > 0;

  return (
    <PedalArea>
      <Screen
        title="Songs"
        tab
        scroll={false}
        action={
          hasSongs && (
            <AppText variant="detail" tone="second" aria-live="polite">
              {countOf(songs.length, 'song')}
            </AppText>
          )
        }
        pinned={hasSongs && <SongSearchPill query={query} onChange={setQuery} />}
      >
        <PedalList
          testID="song-list"
          rows={songs}
          query={query}
          onOpen={performSong}
          renderRow={(song, state) => (
            <SongListRow song={song} query={query} {...state} onEdit={editSong} />
          )}
          empty={
            hasSongs ? (
              <NoSongFound />
            ) : (
              <EmptyState
                icon={Music}
                title="No songs yet – add one in File Manager or sync."
                action={{ label: 'New song', icon: Plus, onPress: () => editSong('new') }}
              />
            )
          }
        />
      </Screen>
    </PedalArea>
  );
}
