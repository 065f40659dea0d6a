import { useState, type ReactNode } from 'react';

import { SongChooser } from '@/components/song/SongChooser';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { countOf } from '@/lib/format';

interface AddSongsSheetProps {
  setlistSongIds: readonly string[];
  /** Gets the songs in the order they were ticked. */
  onAdd: (songIds: readonly string[]) => void;
  onClose: () => void;
}

export function AddSongsSheet({ setlistSongIds, onAdd, onClose }: AddSongsSheetProps): ReactNode {
  const [tickedIds, setTickedIds] = useState<readonly string[]>([]);

  function toggle(id: string): void {
    setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  function add(): void {
    onAdd(tickedIds);
    onClose();
  }

  const isEmpty = tickedIds.length === 0;
  const label = isEmpty ? 'Tick the songs to add' : `Add ${countOf(tickedIds.length, 'song')}`;
  return (
    <Sheet
      tall
      title="Add songs"
      onClose={onClose}
      footer={<Button label={label} disabled={isEmpty} onPress={add} />}
    >
      <SongChooser
        setlistSongIds={setlistSongIds}
        selectedIds={tickedIds}
        onChoose={(song) => toggle(song.id)}
      />
    </Sheet>
  );
}
