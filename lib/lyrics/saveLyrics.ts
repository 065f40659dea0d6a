import type { Change, Draft } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';

/** Saves the lyrics and, given a song, links them to it in the same write. */
export function saveLyrics(
  library: Library,
  lyrics: Draft<'lyrics'>,
  songId?: string,
): Promise<void> {
  const stored = library.get('lyrics', lyrics.id);
  const changes: Change[] = [{ kind: 'lyrics', record: { ...stored, ...lyrics } }];
  const song = library.get('song', songId);
  if (song) changes.push({ kind: 'song', record: { ...song, lyricsId: lyrics.id } });
  return library.save(changes);
}
