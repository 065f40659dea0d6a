import type { Song } from '@shared/records';
import { useCallback, useMemo, type ReactNode } from 'react';

import { EditButton } from '@/components/ui/EditButton';

import { SongRow } from './SongRow';

interface SongListRowProps {
  song: Song;
  query: string;
  highlighted: boolean;
  onOpen: (song: Song) => void;
  onEdit: (songId: string) => void;
}

/** Passes stable props, so that a keystroke or a pedal step renders only the rows that change. */
export function SongListRow({ song, onOpen, onEdit, ...rowProps }: SongListRowProps): ReactNode {
  const openSong = useCallback(() => onOpen(song), [onOpen, song]);
  const editButton = useMemo(
    () => <EditButton name={song.title} onPress={() => onEdit(song.id)} />,
    [onEdit, song],
  );
  return <SongRow song={song} {...rowProps} onPress={openSong} actions={editButton} />;
}
