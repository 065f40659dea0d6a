import { useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import type { Draft } from '@/lib/library/change';
import { createUniqueName } from '@/lib/library/nameRule';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';
import { newId } from '@/services/newId';

/**
 * What the editor starts from; undefined when the lyrics, or the song they are for, are gone.
 * Read once, so that a later change in the library cannot take away what is being typed.
 */
export function useLyricsDraft(id: string, songId?: string): Draft<'lyrics'> | undefined {
  const library = useLibrary();
  const [draft] = useState(() => {
    if (id !== 'new') return library.get('lyrics', id);
    const song = library.get('song', songId);
    if (songId !== undefined && !song) return undefined;
    const title = song
      ? createUniqueName(library, 'lyrics', { name: song.title, artist: song.artist })
      : '';
    return { id: newId(), title, body: bodyFromPlainText('') };
  });
  return draft;
}
