import { countOf } from '@/lib/format';
import type { Library } from '@/lib/library/library';

/**
 * A set's size and running time: "12 songs · 46 min". Only tracks have a length, so when some
 * songs have none it is "46+ min", and when all have none the time is left out.
 */
export function summariseSet(library: Library, songIds: readonly string[]): string {
  const songs = songIds.flatMap((id) => library.get('song', id) ?? []);
  const lengthsMs = songs.flatMap(
    (song) => library.get('audio', song.audioFileId)?.durationMs ?? [],
  );
  const count = countOf(songs.length, 'song');
  if (lengthsMs.length === 0) return count;

  const totalMs = lengthsMs.reduce((sum, lengthMs) => sum + lengthMs);
  const minutes = Math.max(1, Math.round(totalMs / 60_000));
  return `${count} · ${minutes}${lengthsMs.length < songs.length ? '+' : ''} min`;
}
