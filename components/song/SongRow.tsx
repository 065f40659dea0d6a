import type { Song } from '@shared/records';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';

import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import { useRecord } from '@/hooks/useRecords';
import { formatLength } from '@/lib/format';
import { findMatchedLine } from '@/lib/search/recordSearch';

interface SongRowProps extends Partial<MenuRowProps> {
  song: Song;
  /** A song that this search found by its lyrics shows the line in place of the artist. */
  query?: string;
}

// `query` changes on every keystroke, but the text of most rows does not.
const MemoizedMenuRow = memo(MenuRow);

/** A song's title and artist, with a track icon and the track's length when it has one. */
export function SongRow({ song, query = '', ...row }: SongRowProps): ReactNode {
  const audio = useRecord('audio', song.audioFileId);
  const lyrics = useRecord('lyrics', song.lyricsId);
  const foundLine = lyrics && findMatchedLine(song, lyrics, query);
  const length = audio?.durationMs ? formatLength(audio.durationMs) : 'Track';
  const withoutTrack = lyrics ? 'Lyrics only' : 'No lyrics';

  return (
    <MemoizedMenuRow
      icon={audio ? AudioLines : FileText}
      iconTone={audio ? 'accent' : 'second'}
      title={song.title}
      detail={foundLine ? `“${foundLine}”` : song.artist}
      detailLines={foundLine ? 2 : 1}
      trailing={audio ? length : withoutTrack}
      {...row}
    />
  );
}
