import type { Change } from '@/lib/library/change';
import type { AutoTurnConfig, Song } from '@shared/records';

/** What saving writes. New cues take their song's name, and the song is linked in the same write. */
export function cueChanges(
  song: Song,
  saved: AutoTurnConfig | undefined,
  cuesMs: number[],
  newId: () => string,
): Change[] {
  if (saved) return [{ kind: 'autoturn', record: { ...saved, cuesMs } }];
  const id = newId();
  return [
    { kind: 'autoturn', record: { id, name: song.title, songId: song.id, cuesMs } },
    { kind: 'song', record: { ...song, autoTurnId: id } },
  ];
}
